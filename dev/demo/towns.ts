import { offsetPoint, type Point } from "@townmend/core";
import type { AddressPoint, NamedShape, Outline } from "@townmend/server/municipalities/importer";
import type { Position } from "geojson";
import { MARKET_CROSS } from "./position";

// Three invented towns, drawn in metres east and north of Alderwick's market cross.
type Metres = [east: number, north: number];

/** ISO 3166 leaves this code to private use, so no real municipality has it. */
export const DEMO_COUNTRY = "ZZ";

export const at = (east: number, north: number): Point => offsetPoint(MARKET_CROSS, north, east);

function positions(line: Metres[]): Position[] {
  return line.map((metres) => at(...metres)).map(({ lat, lng }) => [lng, lat]);
}

function town(name: string, ...rings: Metres[][]): Outline {
  const coordinates = rings.map((ring) => positions([...ring, ...ring.slice(0, 1)]));
  return { name, code: `demo ${name}`, geometry: { type: "Polygon", coordinates } };
}

// prettier-ignore
const [BORDER, WEST_EDGE, EAST_EDGE, ENCLAVE]: [Metres[], Metres[], Metres[], Metres[]] = [
  [[520, -1150], [640, -600], [600, -200], [600, 200], [500, 640], [580, 1150]],
  [[-150, 1260], [-950, 1180], [-1560, 1020], [-1680, 150], [-1580, -1000], [-650, -1240]],
  [[1350, 1240], [2080, 1040], [2220, 100], [2100, -1020], [1300, -1220]],
  [[-1180, 250], [-900, 170], [-620, 300], [-590, 620], [-860, 760], [-1160, 640]],
];

export const OUTLINES = [
  town("Alderwick", [...BORDER, ...WEST_EDGE], ENCLAVE),
  town("Brackenford", [...BORDER, ...EAST_EDGE]),
  town("Little Mere", ENCLAVE),
];

// prettier-ignore
const ACROSS = [
  "Ferry Road", "Tanner's Row", "Orchard Street", "Chapel Street", "Weaver Street", "Market Street",
  "School Street", "Foundry Street", "Mere Road", "Beacon Road", "Moor Road",
];
// prettier-ignore
const UP = [
  "Westgate", "Heron Lane", "Reed Lane", "Willow Walk", "Cooper Lane", "Mill Lane", "Alder Avenue",
  "Bell Lane", "Cross Lane", "Hazel Grove", "Bracken Way", "Station Approach", "Kiln Lane",
  "Linden Avenue", "Quarry Lane", "Eastgate",
];
const BLOCK: Metres = [220, 180];

/** The point at a column and row of the street grid, which is bent a little as old towns are. */
export function onGrid(column: number, row: number): Metres {
  const [east, north] = [(column - 6) * BLOCK[0], (row - 5) * BLOCK[1]];
  return [east + 55 * Math.sin(north / 420), north + 45 * Math.sin(east / 510)];
}

export const GRID = { columns: UP.length - 1, rows: ACROSS.length - 1 };

const quarters = (blocks: number): number[] =>
  Array.from({ length: blocks * 4 + 1 }, (_, step) => step / 4);

const ROADS = [
  ...ACROSS.map((name, row) => ({
    name,
    line: quarters(GRID.columns).map((column) => onGrid(column, row)),
  })),
  ...UP.map((name, column) => ({
    name,
    line: quarters(GRID.rows).map((row) => onGrid(column, row)),
  })),
];

export const STREETS: NamedShape[] = ROADS.map(({ name, line }) => ({
  name,
  geometry: { type: "LineString", coordinates: positions(line) },
}));

export const ADDRESSES: AddressPoint[] = ROADS.flatMap(({ name, line }) =>
  line.flatMap((metres, step) =>
    step % 4 === 0 ? [] : { ...at(...metres), label: `${step * 2} ${name}`, city: null },
  ),
);
