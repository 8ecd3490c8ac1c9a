import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { TownMap } from "@/components/map/TownMap";
import { Banner, FailureBanner } from "@/components/ui/Banner";
import { RADIUS, SHADOW, SIZE } from "@/constants/theme";
import { COMMON } from "@/constants/wording/common";
import { PORTAL } from "@/constants/wording/portal";
import { useBottomClearance, useIsWide } from "@/hooks/use-layout";
import type { MapViewState } from "@/hooks/use-map-view";
import { usePortalMarkers } from "@/hooks/use-portal-markers";
import type { Portal } from "@/hooks/use-portal-state";
import { themed, useColors } from "@/hooks/use-theme";
import { noReports } from "./no-reports";
import { ACTIONS_COVER } from "./PortalActions";

interface Props {
  portal: Portal;
  map: MapViewState;
  /** Floats over the top of the map. */
  children: ReactNode;
}

function noticeFor(portal: Portal, query: UseQueryResult, isEmpty: boolean): ReactNode {
  if (query.isPaused && !query.data)
    return <Banner tone="waiting" title={COMMON.offlineTitle} text={COMMON.offlineHint} />;
  if (query.error) {
    const retry = { label: COMMON.retry, onPress: () => void query.refetch() };
    return <FailureBanner error={query.error} actions={[retry]} />;
  }
  if (!isEmpty || !query.data || query.isPlaceholderData) return null;
  const { title, hint, action } = noReports(portal);
  return <Banner tone="info" title={title} text={hint} actions={[action]} />;
}

export function PortalMap({ portal, map, children }: Props): ReactNode {
  const styles = useStyles();
  const { link } = useColors();
  const { markers, query } = usePortalMarkers(portal, map);
  const inset = useBottomClearance() + ACTIONS_COVER;
  // On a wide screen, the list beside the map already shows the empty and offline states.
  const showsNotice = !useIsWide() || query.isError;
  const notice = showsNotice && noticeFor(portal, query, markers.length === 0);
  return (
    <>
      <View style={styles.floating}>
        {children}
        <View style={styles.notices}>
          {notice && <View style={[styles.card, styles.notice]}>{notice}</View>}
          {!notice && (query.isPending || query.isPlaceholderData) && (
            <ActivityIndicator
              aria-label={PORTAL.loading}
              color={link}
              style={[styles.card, styles.loading]}
            />
          )}
        </View>
      </View>
      <TownMap
        label={PORTAL.map}
        markers={markers}
        inset={inset}
        style={StyleSheet.absoluteFill}
        {...map.mapProps}
      />
    </>
  );
}

const useStyles = themed((colors) => ({
  floating: { zIndex: 1, pointerEvents: "box-none" },
  notices: {
    alignItems: "center",
    paddingTop: 8,
    paddingHorizontal: SIZE.pagePadding,
    pointerEvents: "box-none",
  },
  card: { backgroundColor: colors.surface, boxShadow: SHADOW.floating },
  notice: { width: "100%", maxWidth: 420, borderRadius: RADIUS.control },
  loading: { padding: 8, borderRadius: RADIUS.pill },
}));
