import type { Coords } from "leaflet";
import { TILE_PX, ZOOM } from "@/constants/map";
import type { MapColors } from "@/constants/map-colors";
import { overlap, type Line, type Scenery } from "@/utils/map-shapes";
import { worldPx } from "@/utils/mercator";

/** A line this far outside a tile may still reach into it with its width. */
const BLEED_PX = 20;

const streetPx = (zoom: number): number => 1.5 * 1.7 ** (zoom - ZOOM.streets);

/** Those of the lines that touch a tile, in the tile's own pixels. */
function pathOn(tile: Coords, lines: Line[]): Path2D {
  const path = new Path2D();
  const scale = worldPx(tile.z);
  // A coast that runs past longitude 180 comes in from the next copy of the world.
  for (const copy of [-1, 0, 1]) {
    const [left, top] = [tile.x * TILE_PX + copy * scale, tile.y * TILE_PX];
    const reach = {
      left: (left - BLEED_PX) / scale,
      top: (top - BLEED_PX) / scale,
      right: (left + TILE_PX + BLEED_PX) / scale,
      bottom: (top + TILE_PX + BLEED_PX) / scale,
    };
    for (const line of lines) {
      if (!overlap(line, reach)) continue;
      line.points.forEach(({ x, y }, index) =>
        path[index === 0 ? "moveTo" : "lineTo"](x * scale - left, y * scale - top),
      );
    }
  }
  return path;
}

export function paintTile(
  canvas: HTMLCanvasElement,
  tile: Coords,
  { countries, towns, streets }: Scenery,
  colors: MapColors,
): void {
  const pen = canvas.getContext("2d") as CanvasRenderingContext2D;
  const density = canvas.width / TILE_PX;
  pen.setTransform(density, 0, 0, density, 0, 0);
  pen.clearRect(0, 0, TILE_PX, TILE_PX);
  pen.lineCap = pen.lineJoin = "round";

  function fill(paths: Path2D[], color: string): void {
    pen.fillStyle = color;
    for (const path of paths) pen.fill(path, "evenodd");
  }
  function stroke(paths: Path2D[], color: string, width: number): void {
    pen.strokeStyle = color;
    pen.lineWidth = width;
    for (const path of paths) pen.stroke(path);
  }

  const areas = towns.map(({ lines }) => pathOn(tile, lines));
  if (countries) {
    pen.fillStyle = colors.sea;
    pen.fillRect(0, 0, TILE_PX, TILE_PX);
    const land = countries.map((rings) => pathOn(tile, rings));
    fill(land, colors.land);
    stroke(land, colors.frontier, 0.8);
    // A town is land, whatever the atlas says.
    fill(areas, colors.land);
  }
  fill(areas, colors.covered);

  const roads = pathOn(
    tile,
    streets.flatMap(({ lines }) => lines),
  );
  stroke([roads], colors.kerb, streetPx(tile.z) + 1.5);
  stroke([roads], colors.street, streetPx(tile.z));
  stroke(areas, colors.boundary, tile.z < ZOOM.streets ? 1.2 : 2);
}
