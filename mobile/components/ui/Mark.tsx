import type { ReactNode } from "react";
import Svg, { G, Path } from "react-native-svg";
import { MARK } from "@/constants/mark";
import { useColors } from "@/hooks/use-theme";

export function Mark({ size, onBrand }: { size: number; onBrand?: boolean }): ReactNode {
  const colors = useColors();
  const [pin, plaster] = onBrand ? [colors.onBrand, colors.brand] : [colors.brand, colors.onBrand];
  return (
    <Svg aria-hidden width={size} height={size} viewBox={MARK.viewBox}>
      <Path d={MARK.pin} fill={pin} />
      <G transform={MARK.placing}>
        <Path d={MARK.plaster} fill={plaster} />
        <Path d={MARK.holes} stroke={pin} strokeWidth={MARK.holeWidth} strokeLinecap="round" />
      </G>
    </Svg>
  );
}
