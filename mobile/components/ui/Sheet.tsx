import { useEffect, type ReactNode } from "react";
import { Keyboard, KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SHADOW, SIZE } from "@/constants/theme";
import { COMMON } from "@/constants/wording/common";
import { useIsWide } from "@/hooks/use-layout";
import { themed } from "@/hooks/use-theme";
import { IconButton } from "./Button";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

interface ModalProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

interface SheetProps extends ModalProps {
  footer?: ReactNode;
}

/**
 * The native modal and backdrop. A sheet with several steps swaps its `SheetContent` inside one of
 * these, because iOS may refuse to present a modal while another is being dismissed.
 */
export function SheetModal({ title, onClose, children }: ModalProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const { top } = useSafeAreaInsets();

  // KeyboardAvoidingView ignores a keyboard that was visible before it mounted.
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  function handleBackdropPress(): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, isWide && styles.centred, { paddingTop: top + 24 }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={handleBackdropPress}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

export function DialogHeader({ title, onClose }: Omit<ModalProps, "children">): ReactNode {
  const styles = useStyles();
  return (
    <Row spread style={styles.header}>
      <Text variant="title" role="heading" aria-level={2} numberOfLines={3}>
        {title}
      </Text>
      <IconButton icon="close" label={COMMON.close} onPress={onClose} />
    </Row>
  );
}

export function SheetContent({ title, onClose, footer, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.sheet, isWide ? styles.dialog : { paddingBottom: bottom }]}>
      <DialogHeader title={title} onClose={onClose} />
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <Column style={styles.content}>{footer}</Column>}
    </View>
  );
}

/** A bottom sheet on a phone and a dialog on a wide screen. It is open while it is rendered. */
export function Sheet(props: SheetProps): ReactNode {
  return (
    <SheetModal title={props.title} onClose={props.onClose}>
      <SheetContent {...props} />
    </SheetModal>
  );
}

const useStyles = themed((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    backgroundColor: colors.scrim,
  },
  centred: { justifyContent: "center" },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 560,
    backgroundColor: colors.page,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: SHADOW.floating,
  },
  dialog: { borderRadius: RADIUS.sheet, marginBottom: 24 },
  header: { paddingTop: 12, paddingBottom: 4, paddingLeft: SIZE.pagePadding, paddingRight: 10 },
  content: { gap: 14, paddingHorizontal: SIZE.pagePadding, paddingTop: 4, paddingBottom: 16 },
}));
