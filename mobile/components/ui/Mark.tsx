import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { MARK } from "@/constants/mark";
import { useColors } from "@/hooks/use-theme";

export function Mark({ size, onBrand }: { size: number; onBrand?: boolean }): ReactNode {
  const colors = useColors();
  const [pin, seam] = onBrand ? [colors.onBrand, colors.brand] : [colors.brand, colors.onBrand];
  return (
    <Svg aria-hidden width={size} height={size} viewBox={MARK.viewBox}>
      <Path d={MARK.pin} fill={pin} />
      <Path
        d={MARK.seam}
        stroke={seam}
        strokeWidth={MARK.seamWidth}
        strokeLinecap="round"
        fill="none"
      />
    </Svg>
  );
}
