import type { MultiPolygon, Polygon } from "geojson";
import { feature } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";
import { coastRing, type Line } from "@/utils/map-shapes";

type Atlas = Topology<{ countries: GeometryCollection }>;

// Each is a download of its own, which a view of one town never needs.
const ATLASES = {
  coarse: () => import("world-atlas/countries-110m.json"),
  fine: () => import("world-atlas/countries-50m.json"),
};

/** The rings of each of the world's countries. */
export async function loadCountries(detail: keyof typeof ATLASES): Promise<Line[][]> {
  const atlas = (await ATLASES[detail]()).default as unknown as Atlas;
  return feature(atlas, atlas.objects.countries).features.map(({ geometry }) => {
    const { type, coordinates } = geometry as Polygon | MultiPolygon;
    return (type === "Polygon" ? coordinates : coordinates.flat()).map(coastRing);
  });
}
