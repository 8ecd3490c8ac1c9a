import {
  idSchema,
  PLACE,
  textSchema,
  UNKNOWN_ADDRESS,
  type Bbox,
  type MunicipalitiesQuery,
  type Municipality,
  type Page,
  type Place,
  type PlaceQuery,
  type Street,
} from "@townmend/core";
import { z } from "zod";
import { onlyPage, readPage, type Order } from "../paging";
import { Refusal } from "../refusal";
import type { Records } from "../store";
import { spanOf } from "./geometry";
import type { MunicipalityKey } from "./store";

/** A degree is what a 4K screen shows at town zoom, with room to pan. */
const STREET_VIEW = { maxDegrees: 1, maxLines: 100_000 };

/** Half the way round the globe, which reaches every point. */
const MAX_MARGIN_M = 20_016_000;

const BY_NAME: Order<Municipality, MunicipalityKey> = {
  key: z.tuple([textSchema({ min: 1, max: 500 }), idSchema]),
  keyOf: ({ name, id }) => [name, id],
};

/** Routes a point to its municipality by boundary alone, and names the address nearest to it. */
export async function describePlace(
  { municipalities }: Records,
  { accuracyM, ...point }: PlaceQuery,
): Promise<Place> {
  const marginM =
    accuracyM === undefined
      ? undefined
      : Math.min(Math.max(accuracyM, PLACE.minBorderMarginM), MAX_MARGIN_M);
  const { municipality, address, neighbour } = await municipalities.surroundings(point, marginM);
  return {
    address: address ? `Near ${address.label}` : UNKNOWN_ADDRESS,
    locality: address?.city ?? municipality?.name ?? null,
    countryCode: municipality?.countryCode ?? null,
    municipality,
    neighbour,
  };
}

export function listMunicipalities(
  { municipalities }: Records,
  query: MunicipalitiesQuery,
): Promise<Page<Municipality>> {
  return readPage(query, BY_NAME, (slice) => municipalities.list(query, slice));
}

export async function listStreets({ municipalities }: Records, bbox: Bbox): Promise<Page<Street>> {
  const { maxDegrees, maxLines } = STREET_VIEW;
  const streets = spanOf(bbox) <= maxDegrees && (await municipalities.streets(bbox, maxLines));
  if (!streets) {
    throw new Refusal(
      "invalid",
      `bbox: Zoom in. A view of streets spans at most ${maxDegrees}° and ${maxLines} lines.`,
    );
  }
  return onlyPage(streets);
}
