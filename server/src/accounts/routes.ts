import {
  codeRequestSchema,
  credentialsSchema,
  MINUTE_MS,
  sessionSchema,
  userChangesSchema,
  userSchema,
} from "@townmend/core";
import { bearerToken, callerOf } from "../http/access";
import { NO_CONTENT, type Api } from "../http/api";
import { clientAddress } from "../http/client-address";
import { repeatWhileListening } from "../http/jobs";
import type { Parts } from "../parts";
import { sendCode } from "./codes";
import { changeUser, deleteAccount, describeUser } from "./service";
import { forgetExpired, signIn, signOut } from "./sessions";

export function accountRoutes(api: Api, parts: Parts): void {
  const { store } = parts;
  repeatWhileListening(api, 10 * MINUTE_MS, () => forgetExpired(parts));

  api.post(
    "/auth/code",
    {
      config: { access: "anyone" },
      schema: { summary: "Mail a sign-in code", body: codeRequestSchema, response: NO_CONTENT },
    },
    async (request, reply) => {
      await sendCode(parts, request.body.email, clientAddress(request));
      return reply.code(204).send();
    },
  );

  api.post(
    "/auth/session",
    {
      config: { access: "anyone" },
      schema: {
        summary: "Sign in with a mailed code",
        body: credentialsSchema,
        response: { 201: sessionSchema },
      },
    },
    async (request, reply) => reply.code(201).send(await signIn(parts, request.body)),
  );

  api.delete(
    "/auth/session",
    {
      config: { access: "signedIn", evenIfBlocked: true },
      schema: { summary: "Sign out", response: NO_CONTENT },
    },
    async (request, reply) => {
      await signOut(parts, callerOf(request), bearerToken(request) ?? "");
      return reply.code(204).send();
    },
  );

  api.get(
    "/me",
    {
      config: { access: "signedIn" },
      schema: { summary: "The signed-in user", response: { 200: userSchema } },
    },
    (request) => describeUser(store, callerOf(request)),
  );

  api.patch(
    "/me",
    {
      config: { access: "signedIn" },
      schema: {
        summary: "Change the profile",
        body: userChangesSchema,
        response: { 200: userSchema },
      },
    },
    (request) => changeUser(store, callerOf(request), request.body),
  );

  api.delete(
    "/me",
    {
      config: { access: "signedIn", evenIfBlocked: true },
      schema: {
        summary: "Delete the account; its reports stay without author",
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await deleteAccount(store, callerOf(request));
      return reply.code(204).send();
    },
  );
}
