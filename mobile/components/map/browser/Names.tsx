import { svgOverlay } from "leaflet";
import { useLayoutEffect, useState, type ReactNode } from "react";
import { createPortal } from "react-dom";
import { MAP_COLORS } from "@/constants/map-colors";
import { FONT } from "@/constants/theme";
import { useScheme } from "@/hooks/use-theme";
import { placeNames, type NameKind, type NameSetting } from "@/utils/map-names";
import type { Scenery } from "@/utils/map-shapes";
import { useStage } from "./stage";

const FONTS: Record<NameKind, string> = {
  town: `15px ${FONT.extraBold}, sans-serif`,
  border: `12px ${FONT.extraBold}, sans-serif`,
  street: `11.5px ${FONT.semibold}, sans-serif`,
};

const ruler = document.createElement("canvas").getContext("2d") as CanvasRenderingContext2D;

function measure(text: string, kind: NameKind): number {
  ruler.font = FONTS[kind];
  return ruler.measureText(text).width;
}

interface Props extends Pick<NameSetting, "obstacles" | "interest"> {
  scenery: Scenery;
  /** The operator's tiles have no dark theme, so labels over them keep the light one. */
  isOverTiles: boolean;
}

/** The names of towns and streets, set anew for each view so that none is cut off at its edge. */
export function Names({ scenery, obstacles, interest, isOverTiles }: Props): ReactNode {
  const { map, view } = useStage();
  const scheme = useScheme();
  const colors = MAP_COLORS[isOverTiles ? "light" : scheme];
  const [sheet] = useState(() => document.createElementNS("http://www.w3.org/2000/svg", "svg"));

  useLayoutEffect(() => {
    sheet.setAttribute("viewBox", `0 0 ${view.width} ${view.height}`);
    sheet.setAttribute("aria-hidden", "true");
    const overlay = svgOverlay(sheet, map.getBounds()).addTo(map);
    return () => void overlay.remove();
  }, [map, view, sheet]);

  return createPortal(
    <g
      textAnchor="middle"
      stroke={colors.halo}
      strokeWidth={3}
      strokeLinejoin="round"
      paintOrder="stroke"
    >
      {placeNames(scenery, { view, obstacles, interest, measure }).map(
        ({ text, kind, x, y, angle }) => (
          <text
            key={`${x} ${y}`}
            transform={`translate(${x} ${y}) rotate(${(angle * 180) / Math.PI})`}
            dominantBaseline="central"
            fill={kind === "street" ? colors.streetName : colors.townName}
            style={{ font: FONTS[kind] }}
          >
            {text}
          </text>
        ),
      )}
    </g>,
    sheet,
  );
}
