import type { ReactNode } from "react";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { Touchable, type Action } from "@/components/ui/Touchable";
import { RADIUS, SHADOW, SIZE } from "@/constants/theme";
import { PORTAL } from "@/constants/wording/portal";
import { useBottomClearance, useIsWide } from "@/hooks/use-layout";
import type { Portal } from "@/hooks/use-portal-state";
import { useStartReport } from "@/hooks/use-start-report";
import { themed } from "@/hooks/use-theme";
import { useSession } from "@/stores/session";

const MARGIN = 12;

/** How much the floating buttons cover, above the tab bar. */
export const ACTIONS_COVER = SIZE.button + MARGIN;

function FloatingButton({
  icon,
  main,
  ...action
}: Action & { icon: IconName; main?: boolean }): ReactNode {
  const styles = useStyles();
  const color = main ? "onBrand" : "ink";
  return (
    <Touchable {...action} style={[styles.button, main && styles.main]}>
      <Icon name={icon} color={color} />
      <Text variant="strong" color={color}>
        {action.label}
      </Text>
    </Touchable>
  );
}

export function PortalActions({ portal: { listed, change } }: { portal: Portal }): ReactNode {
  const styles = useStyles();
  const wide = useIsWide();
  const isStaff = useSession(({ identity }) => identity?.role === "staff");
  const startReport = useStartReport();
  return (
    <Row style={[styles.row, { bottom: useBottomClearance() + MARGIN }]}>
      {!wide && (
        <FloatingButton
          icon={listed ? "map" : "format-list-bulleted"}
          label={listed ? PORTAL.showMap : PORTAL.showList}
          onPress={() => change({ listed: !listed })}
        />
      )}
      {!isStaff && (
        <FloatingButton main icon="photo-camera" label={PORTAL.report} onPress={startReport} />
      )}
    </Row>
  );
}

const useStyles = themed((colors) => ({
  // It comes before the endless list and the markers, where the keyboard can reach it.
  row: { position: "absolute", zIndex: 1, left: MARGIN, right: MARGIN, pointerEvents: "box-none" },
  button: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: 8,
    minHeight: SIZE.button,
    paddingHorizontal: 18,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.floating,
  },
  main: { marginLeft: "auto", borderColor: colors.brand, backgroundColor: colors.brand },
}));
