import {
  createdReportSchema,
  idParamsSchema,
  newReportSchema,
  ownReportsQuerySchema,
  ownReportsSchema,
  reportChangesSchema,
  reportSchema,
  SECOND_MS,
} from "@townmend/core";
import { callerOf } from "../http/access";
import { NO_CONTENT, type Api } from "../http/api";
import { repeatWhileListening } from "../http/jobs";
import type { Parts } from "../parts";
import { changeReport, deleteReport } from "./change";
import { createReport } from "./create";
import { listOwnReports, readReport } from "./read";

export function reportRoutes(api: Api, parts: Parts): void {
  const { store } = parts;
  repeatWhileListening(api, SECOND_MS, () => store.reports.foldCounts());

  api.post(
    "/reports",
    {
      config: { access: "citizen" },
      schema: {
        summary: "Send a report; the same id again gives the same report",
        body: newReportSchema,
        response: { 200: createdReportSchema, 201: createdReportSchema },
      },
    },
    async (request, reply) => {
      const { isNew, report } = await createReport(parts, callerOf(request), request.body);
      return reply.code(isNew ? 201 : 200).send(report);
    },
  );

  api.get(
    "/reports/mine",
    {
      config: { access: "citizen" },
      schema: {
        summary: "The citizen's own reports, newest first",
        querystring: ownReportsQuerySchema,
        response: { 200: ownReportsSchema },
      },
    },
    (request) => listOwnReports(store, callerOf(request), request.query),
  );

  api.get(
    "/reports/:id",
    {
      config: { access: "signedIn" },
      schema: {
        summary: "A report with its timeline and thread, for its owner or staff",
        params: idParamsSchema,
        response: { 200: reportSchema },
      },
    },
    (request) => readReport(store, callerOf(request), request.params.id),
  );

  api.patch(
    "/reports/:id",
    {
      config: { access: "signedIn", evenIfBlocked: true },
      schema: {
        summary: "Correct the category, or take the report off the portal",
        params: idParamsSchema,
        body: reportChangesSchema,
        response: { 200: reportSchema },
      },
    },
    (request) => changeReport(store, callerOf(request), request.params.id, request.body),
  );

  api.delete(
    "/reports/:id",
    {
      config: { access: "signedIn", evenIfBlocked: true },
      schema: {
        summary: "Delete one's own report while it is submitted",
        params: idParamsSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await deleteReport(parts, callerOf(request), request.params.id);
      return reply.code(204).send();
    },
  );
}
