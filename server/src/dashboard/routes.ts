import { dashboardSchema, periodSchema } from "@townmend/core";
import { staffOf } from "../http/access";
import type { Api } from "../http/api";
import type { Parts } from "../parts";
import { readDashboard } from "./service";

export function dashboardRoutes(api: Api, { store }: Parts): void {
  api.get(
    "/staff/dashboard",
    {
      config: { access: "staff" },
      schema: {
        summary: "The municipality's figures for a period",
        querystring: periodSchema,
        response: { 200: dashboardSchema },
      },
    },
    (request) => readDashboard(store, staffOf(request).municipalityId, request.query),
  );
}
