import type { Geometry } from "geojson";
import { sql, type RawBuilder } from "kysely";
import type { Database } from "../../database/connect";
import { Refusal } from "../../refusal";

export const WGS84 = 4326;
const BATCH_SIZE = 500;

export interface NamedShape {
  name: string;
  geometry: Geometry;
}

export interface ShapeOptions {
  /** The EPSG code of the coordinates. */
  srid?: number;
  /** Positions have the latitude or northing first. */
  swapAxes?: boolean;
  onProgress?: (rowsRead: number) => void;
}

/** A shape that spans more than half the globe was meant to go the short way, on past 180°. */
export const unwrapped = (shape: RawBuilder<unknown>): RawBuilder<unknown> =>
  sql`CASE WHEN ST_XMax(${shape}) - ST_XMin(${shape}) > 180 THEN ST_ShiftLongitude(${shape}) ELSE ${shape} END`;

/** Brings what lies past 180° round to the other side. */
export const splitAt180 = (shape: RawBuilder<unknown>): RawBuilder<unknown> =>
  sql`ST_WrapX(ST_WrapX(${shape}, 180, -360), -180, 360)`;

async function requireKnownSystem(trx: Database, srid: number): Promise<{ inDegrees: boolean }> {
  const { rows } = await sql<{ inDegrees: boolean }>`
    SELECT proj4text LIKE '+proj=longlat%' AS in_degrees FROM spatial_ref_sys WHERE srid = ${srid}
  `.execute(trx);
  if (rows[0]) return rows[0];
  throw new Refusal(
    "invalid",
    `PostGIS knows no coordinate system ${srid}. Give the file's EPSG code with --srid.`,
  );
}

/** Refuses coordinates that cannot be in the unit of their system. */
async function requireFittingUnit(trx: Database, srid: number, inDegrees: boolean): Promise<void> {
  const { rows } = await sql<{ name: string; x: number; y: number }>`
    SELECT name, ST_X(geom) AS x, ST_Y(geom) AS y FROM incoming, ST_DumpPoints(shape)
    WHERE NOT shape @ ST_MakeEnvelope(-360, -90, 360, 90, ${srid})
      AND (abs(ST_X(geom)) > 360 OR abs(ST_Y(geom)) > 90)
    LIMIT 1
  `.execute(trx);
  const [offGlobe] = rows;

  if (offGlobe && inDegrees) {
    const { name, x, y } = offGlobe;
    const remedy =
      Math.abs(x) <= 90 && Math.abs(y) <= 180
        ? "Latitude and longitude seem swapped. If they are throughout, add --swap-axes."
        : "If the file is in metres or feet, give its EPSG code with --srid.";
    throw new Refusal(
      "invalid",
      `“${name}” has the position ${x}, ${y}, which is no longitude and latitude. ${remedy}`,
    );
  }
  if (!offGlobe && !inDegrees) {
    throw new Refusal(
      "invalid",
      `The positions look like degrees, which system ${srid} does not use. Use --srid ${WGS84}.`,
    );
  }
}

/** Fills the table `incoming`, which lasts as long as the transaction, with flat shapes in degrees. */
export async function stageShapes(
  trx: Database,
  shapes: (NamedShape & { code?: string })[],
  { srid = WGS84, swapAxes, onProgress }: ShapeOptions,
): Promise<void> {
  const { inDegrees } = await requireKnownSystem(trx, srid);
  await sql`
    CREATE TEMP TABLE incoming (seq serial, code text, name text, shape geometry) ON COMMIT DROP
  `.execute(trx);

  const shape = sql`ST_SetSRID(ST_Force2D(ST_GeomFromGeoJSON(geometry)), ${srid})`;
  for (let start = 0; start < shapes.length; start += BATCH_SIZE) {
    const batch = shapes.slice(start, start + BATCH_SIZE);
    await sql`
      INSERT INTO incoming (code, name, shape)
      SELECT code, name, ${swapAxes ? sql`ST_FlipCoordinates(${shape})` : shape}
      FROM json_to_recordset(${JSON.stringify(batch)}) AS given (code text, name text, geometry json)
    `.execute(trx);
    onProgress?.(start + batch.length);
  }

  await requireFittingUnit(trx, srid, inDegrees);
  if (srid !== WGS84) await sql`UPDATE incoming SET shape = ST_Transform(shape, 4326)`.execute(trx);
}
