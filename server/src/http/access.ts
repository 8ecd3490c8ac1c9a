import type { Role } from "@townmend/core";
import type { FastifyRequest } from "fastify";
import { accountOfSession } from "../accounts/sessions";
import type { Account } from "../database/tables";
import type { Parts } from "../parts";
import { Refusal } from "../refusal";
import type { Api } from "./api";

declare module "fastify" {
  interface FastifyContextConfig {
    /** Who may call the route. One that does not say is for signed-in users. */
    access?: "anyone" | "signedIn" | Role;
    /** The route changes something but sends nothing to anyone, so a blocked account may call it. */
    evenIfBlocked?: boolean;
  }
}

export type StaffAccount = Account & { municipalityId: string };

export function bearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
}

/** The caller of a route that is not open to anyone. */
export function callerOf(request: FastifyRequest): Account {
  return request.getDecorator<Account>("account");
}

/** The caller of a staff route. */
export function staffOf(request: FastifyRequest): StaffAccount {
  return request.getDecorator<StaffAccount>("account");
}

/** Checks each route's `access` before its body is read. */
export function guardRoutes(api: Api, parts: Parts): void {
  api.decorateRequest("account", null);

  api.addHook("onRequest", async (request, reply) => {
    reply.header("cache-control", "no-store");
    const { access = "signedIn", evenIfBlocked } = request.routeOptions.config;
    if (access === "anyone") return;

    const account = await accountOfSession(parts, bearerToken(request));
    if (!account) throw new Refusal("unauthorized", "Sign in to continue.");
    if (access !== "signedIn" && access !== account.role) {
      throw new Refusal("forbidden", `This is for ${access} accounts only.`);
    }
    const harmless = access !== "staff" && (request.method === "GET" || evenIfBlocked);
    if (account.blocked && !harmless) {
      throw new Refusal("forbidden", "This account is blocked and cannot send anything.");
    }
    request.setDecorator("account", account);
  });
}
