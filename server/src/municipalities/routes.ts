import compress from "@fastify/compress";
import {
  mapSettingsSchema,
  municipalitiesQuerySchema,
  municipalitySchema,
  pageSchema,
  placeQuerySchema,
  placeSchema,
  streetSchema,
  streetsQuerySchema,
  type MapSettings,
} from "@townmend/core";
import type { Api } from "../http/api";
import type { Parts } from "../parts";
import { describePlace, listMunicipalities, listStreets } from "./service";

/** The replies that are long lists of coordinates, in a scope of their own so that only they are compressed. */
async function shapeRoutes(api: Api, { store }: Pick<Parts, "store">): Promise<void> {
  await api.register(compress, { encodings: ["br", "gzip"], globalDecompression: false });

  api.get(
    "/municipalities",
    {
      config: { access: "anyone" },
      schema: {
        summary: "Active municipalities with their outlines",
        querystring: municipalitiesQuerySchema,
        response: { 200: pageSchema(municipalitySchema) },
      },
    },
    (request) => listMunicipalities(store, request.query),
  );

  api.get(
    "/geo/streets",
    {
      config: { access: "anyone" },
      schema: {
        summary: "Imported streets in a close view",
        querystring: streetsQuerySchema,
        response: { 200: pageSchema(streetSchema) },
      },
    },
    (request) => listStreets(store, request.query.bbox),
  );
}

export function municipalityRoutes(api: Api, { store }: Parts, map: MapSettings): void {
  api.get(
    "/geo/reverse",
    {
      config: { access: "signedIn" },
      schema: {
        summary: "The municipality and address at a point",
        querystring: placeQuerySchema,
        response: { 200: placeSchema },
      },
    },
    (request) => describePlace(store, request.query),
  );

  api.register(shapeRoutes, { store });

  api.get(
    "/geo/map",
    {
      config: { access: "anyone" },
      schema: { summary: "How the browser draws its map", response: { 200: mapSettingsSchema } },
    },
    () => map,
  );
}
