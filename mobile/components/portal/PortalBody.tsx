import type { ReactNode } from "react";
import { View } from "react-native";
import type { MapFocus } from "@/components/map/types";
import { RADIUS, SIZE } from "@/constants/theme";
import { useBottomClearance, useIsWide } from "@/hooks/use-layout";
import type { Portal } from "@/hooks/use-portal-state";
import { usePortalView } from "@/hooks/use-portal-view";
import { themed } from "@/hooks/use-theme";
import { ACTIONS_COVER, PortalActions } from "./PortalActions";
import { PortalFilters } from "./PortalFilters";
import { PortalList } from "./PortalList";
import { PortalMap } from "./PortalMap";

/** The map or the list, or on a wide screen both. */
export function PortalBody({ portal, start }: { portal: Portal; start: MapFocus }): ReactNode {
  const styles = useStyles();
  const wide = useIsWide();
  const [showsMap, showsList] = [wide || !portal.listed, wide || portal.listed];
  const map = usePortalView(portal, start, showsMap);
  const inset = useBottomClearance() + ACTIONS_COVER;
  const filters = (
    <View style={styles.filters}>
      <PortalFilters portal={portal} view={map.view} />
    </View>
  );

  return (
    <View style={styles.body}>
      <PortalActions portal={portal} />
      {showsList && (
        <View style={wide ? styles.side : styles.whole}>
          {filters}
          <PortalList portal={portal} bbox={map.view?.bbox} cover={wide ? 0 : ACTIONS_COVER} />
        </View>
      )}
      {showsMap && (
        <View style={[styles.whole, styles.map, wide && styles.beside]}>
          <PortalMap portal={portal} map={map} inset={inset}>
            {!showsList && filters}
          </PortalMap>
        </View>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  body: { flex: 1, flexDirection: "row" },
  whole: { flex: 1 },
  side: { width: 440 },
  filters: { paddingHorizontal: SIZE.pagePadding, paddingVertical: 6 },
  map: { borderTopWidth: 1, borderColor: colors.line, overflow: "hidden" },
  beside: { borderLeftWidth: 1, borderTopLeftRadius: RADIUS.hero },
}));
