import {
  noticeSchema,
  pageQuerySchema,
  pageSchema,
  scoreEventSchema,
  SECOND_MS,
} from "@townmend/core";
import { callerOf } from "../http/access";
import type { Api } from "../http/api";
import { repeatWhileListening } from "../http/jobs";
import { BY_SEQUENCE, readPage } from "../paging";
import type { Parts } from "../parts";
import { settleOutsideEvents } from "./engine";

export function gameRoutes(api: Api, { store }: Parts): void {
  repeatWhileListening(api, SECOND_MS, () => settleOutsideEvents(store));

  api.get(
    "/me/score-events",
    {
      config: { access: "citizen" },
      schema: {
        summary: "The ledger of points, newest first",
        querystring: pageQuerySchema,
        response: { 200: pageSchema(scoreEventSchema) },
      },
    },
    (request) =>
      readPage(request.query, BY_SEQUENCE, (slice) =>
        store.game.ledger(callerOf(request).id, slice),
      ),
  );

  api.get(
    "/me/notifications",
    {
      config: { access: "citizen" },
      schema: {
        summary: "Status changes, handovers and staff messages, newest first",
        querystring: pageQuerySchema,
        response: { 200: pageSchema(noticeSchema) },
      },
    },
    (request) =>
      readPage(request.query, BY_SEQUENCE, (slice) =>
        store.game.notifications(callerOf(request).id, slice),
      ),
  );
}
