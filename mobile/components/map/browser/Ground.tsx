import { GridLayer, type Coords } from "leaflet";
import { useEffect, useState } from "react";
import { TILE_PX } from "@/constants/map";
import { MAP_COLORS } from "@/constants/map-colors";
import { useScheme } from "@/hooks/use-theme";
import type { Scenery } from "@/utils/map-shapes";
import { paintTile } from "./paint-tile";
import { useStage } from "./stage";

type Painter = (canvas: HTMLCanvasElement, tile: Coords) => void;

/** Canvas tiles, which Leaflet repeats round the globe. New scenery is painted without a flash. */
class PaintedLayer extends GridLayer {
  private readonly shown = new Map<HTMLCanvasElement, Coords>();
  private painter?: Painter;

  constructor() {
    super({ updateWhenIdle: false, updateWhenZooming: false });
    this.on("tileunload", ({ tile }) => this.shown.delete(tile as Element as HTMLCanvasElement));
  }

  paintWith(painter: Painter): void {
    this.painter = painter;
    this.shown.forEach((tile, canvas) => painter(canvas, tile));
  }

  protected override createTile(tile: Coords): HTMLElement {
    const canvas = document.createElement("canvas");
    canvas.width = canvas.height = Math.round(TILE_PX * window.devicePixelRatio);
    this.shown.set(canvas, tile);
    this.painter?.(canvas, tile);
    return canvas;
  }
}

export function Ground({ scenery }: { scenery: Scenery }): null {
  const { map } = useStage();
  const colors = MAP_COLORS[useScheme()];
  const [layer] = useState(() => new PaintedLayer());

  useEffect(() => {
    layer.paintWith((canvas, tile) => paintTile(canvas, tile, scenery, colors));
  }, [layer, scenery, colors]);

  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, layer]);
  return null;
}
