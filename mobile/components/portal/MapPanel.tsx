import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { DialogHeader } from "@/components/ui/Sheet";
import { RADIUS, SHADOW, SIZE } from "@/constants/theme";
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
        <DialogHeader title={title} onClose={onClose} />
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
  content: { gap: 14, padding: SIZE.pagePadding, paddingTop: 4 },
}));
