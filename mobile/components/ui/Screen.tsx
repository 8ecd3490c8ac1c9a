import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZE, tint } from "@/constants/theme";
import { COMMON } from "@/constants/wording/common";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useBottomClearance } from "@/hooks/use-layout";
import { useOnline } from "@/hooks/use-online";
import { themed } from "@/hooks/use-theme";
import { IconButton } from "./Button";
import { Icon } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

export interface PaneProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Controls at the end of the title's line. */
  tools?: ReactNode;
  /** Stays in reach of the thumb while the content scrolls. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a list or a map. */
  scrolls?: boolean;
  maxWidth?: number | "100%";
  children?: ReactNode;
}

/** A title, content and a footer. A wide screen may have two side by side. */
export function Pane({
  title,
  subtitle,
  onBack,
  tools,
  footer,
  scrolls = true,
  maxWidth = SIZE.column,
  children,
}: PaneProps): ReactNode {
  const styles = useStyles();
  const clearance = useBottomClearance();
  const column = [styles.column, { maxWidth }];
  return (
    <View style={styles.pane}>
      <Row gap={4} style={[column, styles.header, onBack && styles.headerWithBack]}>
        {onBack && <IconButton icon="arrow-back" label={COMMON.back} onPress={onBack} />}
        <Column fill gap={0}>
          <Text variant="title" role="heading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="small" color="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </Column>
        {tools}
      </Row>
      {scrolls ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            column,
            styles.content,
            { paddingBottom: SIZE.pagePadding + (footer ? 0 : clearance) },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.pane}>{children}</View>
      )}
      {footer && (
        <View style={styles.footer}>
          <Column gap={8} style={[column, { paddingBottom: 12 + clearance }]}>
            {footer}
          </Column>
        </View>
      )}
    </View>
  );
}

/** What every screen stands in: clear of the status bar and the keyboard, with the offline notice. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const online = useOnline();
  useAnnouncement(online ? undefined : COMMON.offlineStrip);
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {!online && (
        <Row role="status" style={styles.offline}>
          <Icon name="cloud-off" color="queued" size={16} />
          <Text variant="caption" color="queued">
            {COMMON.offlineStrip}
          </Text>
        </Row>
      )}
      {children}
    </KeyboardAvoidingView>
  );
}

export function Screen(props: PaneProps): ReactNode {
  return (
    <ScreenFrame>
      <Pane {...props} />
    </ScreenFrame>
  );
}

const useStyles = themed((colors) => ({
  frame: { flex: 1, backgroundColor: colors.page },
  pane: { flex: 1 },
  column: { width: "100%", alignSelf: "center", paddingHorizontal: SIZE.pagePadding },
  header: { minHeight: 68, paddingTop: 12, paddingBottom: 8, paddingRight: 12 },
  headerWithBack: { paddingLeft: 8 },
  content: { flexGrow: 1, gap: 18, paddingTop: 4 },
  footer: { paddingTop: 12, borderTopWidth: 1, borderColor: colors.line },
  offline: { justifyContent: "center", padding: 6, backgroundColor: tint(colors.queued) },
}));
