import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { MapFocus } from "@/components/map/types";
import { RADIUS, SIZE } from "@/constants/theme";
import { useIsWide } from "@/hooks/use-layout";
import type { Portal } from "@/hooks/use-portal-state";
import { usePortalView } from "@/hooks/use-portal-view";
import { themed } from "@/hooks/use-theme";
import { ACTIONS_COVER, PortalActions } from "./PortalActions";
import { PortalFilters } from "./PortalFilters";
import { PortalList } from "./PortalList";
import { PortalMap } from "./PortalMap";
import { PortalSheet } from "./PortalSheet";

/** The map or the list, or on a wide screen both. */
export function PortalBody({ portal, start }: { portal: Portal; start: MapFocus }): ReactNode {
  const styles = useStyles();
  const wide = useIsWide();
  const [showsMap, showsList] = [wide || !portal.listed, wide || portal.listed];
  const map = usePortalView(portal, start, showsMap);
  const hasSelection = useIsFocused() && Boolean(portal.reportId ?? portal.spot);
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
          <PortalMap portal={portal} map={map}>
            {!showsList && filters}
          </PortalMap>
          {hasSelection && wide && <PortalSheet portal={portal} />}
        </View>
      )}
      {hasSelection && !wide && <PortalSheet portal={portal} />}
    </View>
  );
}

const useStyles = themed((colors) => ({
  body: { flex: 1, flexDirection: "row" },
  whole: { flex: 1 },
  side: { width: 406 },
  filters: { paddingHorizontal: SIZE.pagePadding, paddingVertical: 6 },
  map: { borderTopWidth: 1, borderColor: colors.line, overflow: "hidden" },
  beside: { borderLeftWidth: 1, borderTopLeftRadius: RADIUS.hero },
}));
