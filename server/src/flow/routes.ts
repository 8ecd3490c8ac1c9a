import {
  bulkChangeSchema,
  bulkResultSchema,
  handoverTargetSchema,
  handoverTargetsQuerySchema,
  idParamsSchema,
  newHandoverSchema,
  pageSchema,
  reportSchema,
  statusChangeSchema,
} from "@townmend/core";
import { staffOf } from "../http/access";
import { NO_CONTENT, type Api } from "../http/api";
import { onlyPage } from "../paging";
import type { Parts } from "../parts";
import { handOver, listHandoverTargets } from "./handover";
import { changeStatus, changeStatuses } from "./status";

export function flowRoutes(api: Api, parts: Parts): void {
  api.post(
    "/reports/:id/status",
    {
      config: { access: "staff" },
      schema: {
        summary: "Acknowledge, resolve or mark false",
        params: idParamsSchema,
        body: statusChangeSchema,
        response: { 200: reportSchema },
      },
    },
    (request) => changeStatus(parts, staffOf(request), request.params.id, request.body),
  );

  api.post(
    "/staff/reports/status",
    {
      config: { access: "staff" },
      schema: {
        summary: "Acknowledge or resolve several reports",
        body: bulkChangeSchema,
        response: { 200: bulkResultSchema },
      },
    },
    (request) => changeStatuses(parts, staffOf(request), request.body),
  );

  api.get(
    "/reports/:id/handover-targets",
    {
      config: { access: "staff" },
      schema: {
        summary: "Municipalities that can take a report over, nearest first",
        params: idParamsSchema,
        querystring: handoverTargetsQuerySchema,
        response: { 200: pageSchema(handoverTargetSchema) },
      },
    },
    async (request) =>
      onlyPage(
        await listHandoverTargets(
          parts.store,
          staffOf(request),
          request.params.id,
          request.query.q,
        ),
      ),
  );

  api.post(
    "/reports/:id/handover",
    {
      config: { access: "staff" },
      schema: {
        summary: "Hand an open report over to another municipality",
        params: idParamsSchema,
        body: newHandoverSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await handOver(parts, staffOf(request), request.params.id, request.body);
      return reply.code(204).send();
    },
  );
}
