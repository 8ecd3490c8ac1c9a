import type { ReactNode } from "react";
import { Text, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { Icon } from "@/components/ui/Icon";
import { PIN_PX, STATUS_ICONS } from "@/constants/map";
import { MARK } from "@/constants/mark";
import { FONT, RADIUS, SIZE, tint } from "@/constants/theme";
import { MAP } from "@/constants/wording/map";
import { themed, useColors } from "@/hooks/use-theme";
import type { MapMarker } from "./types";

const HALO_PX = 6;

/** Where the tip of the pin is, as shares of its width and height. */
export const PIN_TIP = { x: 0.5, y: 0.96 };
export const MIDDLE = { x: 0.5, y: 0.5 };

/** A marker's width and height. It grows with the digits that it has to hold. */
export function markerPx({ count = 1 }: MapMarker): number {
  return SIZE.touch + 4 * (MAP.shortCount(count).length - 1);
}

export function MarkerFace({ marker }: { marker: MapMarker }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { status, count = 1, selected } = marker;
  const fill = colors[status ?? "brand"];
  const size = markerPx(marker);
  return (
    <View
      collapsable={false}
      style={[
        styles.halo,
        { width: size, height: size },
        (selected || !status) && { backgroundColor: tint(fill, 0.32) },
        selected && styles.selected,
      ]}
    >
      <View style={[styles.disc, { backgroundColor: fill }]}>
        {status ? (
          <Icon name={STATUS_ICONS[status]} color="surface" size={17} />
        ) : (
          <Text allowFontScaling={false} style={styles.count}>
            {MAP.shortCount(count)}
          </Text>
        )}
      </View>
    </View>
  );
}

export function PinFace(): ReactNode {
  const { brand, onBrand } = useColors();
  return (
    <Svg aria-hidden width={PIN_PX} height={PIN_PX} viewBox={MARK.viewBox}>
      <Path d={MARK.pin} fill={brand} stroke={onBrand} strokeWidth={3} />
      <Circle cx={32} cy={26} r={8} fill={onBrand} />
    </Svg>
  );
}

const useStyles = themed((colors) => ({
  halo: { padding: HALO_PX, borderRadius: RADIUS.pill },
  selected: { padding: HALO_PX - 2, borderWidth: 2, borderColor: colors.ink },
  disc: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  count: { fontFamily: FONT.extraBold, fontSize: 14, color: colors.onBrand },
}));
