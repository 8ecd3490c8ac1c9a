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
import type { Records } from "../store";
import type { MunicipalityKey } from "./store";

const MAX_STREETS = 5000;

const BY_NAME: Order<Municipality, MunicipalityKey> = {
  key: z.tuple([textSchema({ min: 1, max: 500 }), idSchema]),
  keyOf: ({ name, id }) => [name, id],
};

/** Routes a point to its municipality by boundary alone, and names the address nearest to it. */
export async function describePlace(
  { municipalities }: Records,
  { accuracyM, ...point }: PlaceQuery,
): Promise<Place> {
  const { municipality, address, street } = await municipalities.surroundings(point);
  const nearest = address?.label ?? street;
  const neighbour =
    accuracyM === undefined
      ? undefined
      : await municipalities.neighbour(
          point,
          Math.max(accuracyM, PLACE.minBorderMarginM),
          municipality?.id ?? null,
        );
  return {
    address: nearest ? `Near ${nearest}` : UNKNOWN_ADDRESS,
    locality: address?.city ?? municipality?.name ?? null,
    countryCode: municipality?.countryCode ?? null,
    municipality,
    neighbour: neighbour ?? null,
  };
}

export function listMunicipalities(
  { municipalities }: Records,
  query: MunicipalitiesQuery,
): Promise<Page<Municipality>> {
  const { bbox, q } = query;
  const tolerance = bbox ? (bbox[3] - bbox[1]) / 1000 : 0.001;
  return readPage(query, BY_NAME, (slice) => municipalities.list({ bbox, q, tolerance }, slice));
}

export async function listStreets({ municipalities }: Records, bbox: Bbox): Promise<Page<Street>> {
  return onlyPage(await municipalities.streets(bbox, MAX_STREETS));
}
