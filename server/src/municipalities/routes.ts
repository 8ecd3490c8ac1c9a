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

  api.get(
    "/geo/map",
    {
      config: { access: "anyone" },
      schema: { summary: "How the browser draws its map", response: { 200: mapSettingsSchema } },
    },
    () => map,
  );
}
