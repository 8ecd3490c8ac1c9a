import { polygon, ring } from "./population";

export const square = (...bbox) => polygon(ring(...bbox));
export const islands = (...boxes) => ({
  type: "MultiPolygon",
  coordinates: boxes.map((box) => [ring(...box)]),
});
export const line = (...coordinates) => ({ type: "LineString", coordinates });
export const feature = (properties, geometry, id) => ({
  type: "Feature",
  id,
  properties,
  geometry,
});
export const collection = (...features) => ({ type: "FeatureCollection", features });
