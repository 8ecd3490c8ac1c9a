import { Readable } from "node:stream";
import {
  idParamsSchema,
  pageSchema,
  queueFilterSchema,
  queuePageSchema,
  queueQuerySchema,
  queueRowSchema,
} from "@townmend/core";
import { staffOf } from "../http/access";
import { fileReply, type Api } from "../http/api";
import { onlyPage } from "../paging";
import type { Parts } from "../parts";
import { queueCsv } from "./csv";
import { listOpenNearby, readQueue, searchOf } from "./service";

export function queueRoutes(api: Api, { store }: Parts): void {
  api.get(
    "/staff/reports",
    {
      config: { access: "staff" },
      schema: {
        summary: "The municipality's reports, with its totals by status",
        querystring: queueQuerySchema,
        response: { 200: queuePageSchema },
      },
    },
    (request) => readQueue(store, staffOf(request), request.query),
  );

  api.get(
    "/staff/reports.csv",
    {
      config: { access: "staff" },
      schema: {
        summary: "Every report under the queue's filters, for a spreadsheet",
        querystring: queueFilterSchema,
        response: { 200: fileReply("text/csv") },
      },
    },
    (request, reply) => {
      const csv = queueCsv(store, searchOf(staffOf(request), request.query));
      return reply
        .type("text/csv; charset=utf-8")
        .header("content-disposition", 'attachment; filename="reports.csv"')
        .send(Readable.from(csv, { objectMode: false }));
    },
  );

  api.get(
    "/staff/reports/:id/nearby",
    {
      config: { access: "staff" },
      schema: {
        summary: "The municipality's other open reports near this one, nearest first",
        params: idParamsSchema,
        response: { 200: pageSchema(queueRowSchema) },
      },
    },
    async (request) => onlyPage(await listOpenNearby(store, staffOf(request), request.params.id)),
  );
}
