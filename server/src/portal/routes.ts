import {
  cellsQuerySchema,
  cellsSchema,
  idParamsSchema,
  nearbyQuerySchema,
  nearbySchema,
  pageSchema,
  portalQuerySchema,
  publicReportSchema,
} from "@townmend/core";
import { callerOf } from "../http/access";
import type { Api } from "../http/api";
import type { Parts } from "../parts";
import { readCells } from "./cells";
import { listPublicReports, lookAround, readPublicReport } from "./service";

export function portalRoutes(api: Api, parts: Parts): void {
  const { store } = parts;

  api.get(
    "/portal/reports",
    {
      config: { access: "anyone" },
      schema: {
        summary: "Public reports, newest first",
        querystring: portalQuerySchema,
        response: { 200: pageSchema(publicReportSchema) },
      },
    },
    (request) => listPublicReports(store, request.query),
  );

  api.get(
    "/portal/reports/:id",
    {
      config: { access: "anyone" },
      schema: {
        summary: "One public report",
        params: idParamsSchema,
        response: { 200: publicReportSchema },
      },
    },
    (request) => readPublicReport(store, request.params.id),
  );

  api.get(
    "/portal/cells",
    {
      config: { access: "anyone" },
      schema: {
        summary: "Exact counts of public reports per map cell",
        querystring: cellsQuerySchema,
        response: { 200: cellsSchema },
      },
    },
    async (request) => ({ items: await readCells(store, request.query) }),
  );

  api.get(
    "/reports/nearby",
    {
      config: { access: "signedIn" },
      schema: {
        summary: "The duplicate warning, and other people's open reports near a point",
        querystring: nearbyQuerySchema,
        response: { 200: nearbySchema },
      },
    },
    (request) => lookAround(parts, callerOf(request), request.query),
  );
}
