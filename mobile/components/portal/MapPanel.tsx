import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { IconButton } from "@/components/ui/Button";
import { Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { RADIUS, SHADOW } from "@/constants/theme";
import { COMMON } from "@/constants/wording/common";
import { usePanelFocus } from "@/hooks/use-panel-focus";
import { useShortcuts } from "@/hooks/use-shortcuts";
import { themed } from "@/hooks/use-theme";

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A non-modal dialog over the map's left edge. The list and the map stay interactive. */
export function MapPanel({ title, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const panelRef = usePanelFocus();
  useShortcuts({ escape: onClose });
  return (
    <View style={styles.bounds}>
      <View ref={panelRef} role="dialog" aria-label={title} tabIndex={-1} style={styles.panel}>
        <Row spread style={styles.header}>
          <Text variant="title" role="heading" aria-level={2} numberOfLines={3}>
            {title}
          </Text>
          <IconButton icon="close" label={COMMON.close} onPress={onClose} />
        </Row>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  bounds: {
    position: "absolute",
    zIndex: 2,
    top: 12,
    bottom: 12,
    left: 12,
    width: 380,
    pointerEvents: "box-none",
  },
  panel: {
    flexShrink: 1,
    overflow: "hidden",
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
    boxShadow: SHADOW.floating,
  },
  header: { paddingTop: 8, paddingLeft: 16, paddingRight: 6 },
  content: { gap: 14, padding: 16, paddingTop: 4 },
}));
