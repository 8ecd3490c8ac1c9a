import { randomBytes } from "node:crypto";
import {
  HOUR_MS,
  QUOTAS,
  quotaWindowStart,
  SIGN_IN,
  type Credentials,
  type Session,
} from "@townmend/core";
import type { Account } from "../database/tables";
import type { Parts } from "../parts";
import { Refusal } from "../refusal";
import { redeemCode } from "./codes";
import { digest } from "./digest";
import { describeUser, ensureAccount } from "./service";

/** Opens a session for an address whose owner is already proven. */
export async function openSession(
  { store, clock }: Pick<Parts, "store" | "clock">,
  email: string,
): Promise<Session> {
  const account = await ensureAccount(store, email, clock());
  const token = randomBytes(32).toString("base64url");
  await store.signIn.addSession({
    tokenHash: digest(token),
    userId: account.id,
    lastUsedAt: clock().toISOString(),
  });
  return { token, user: await describeUser(store, account) };
}

export async function signIn(parts: Parts, credentials: Credentials): Promise<Session> {
  if (!(await redeemCode(parts, credentials))) {
    throw new Refusal("unauthorized", "That code is wrong or has expired.");
  }
  return openSession(parts, credentials.email);
}

export async function accountOfSession(
  { store, clock }: Parts,
  token: string | undefined,
): Promise<Account | undefined> {
  if (!token) return undefined;
  const tokenHash = digest(token);
  const session = await store.signIn.findSession(tokenHash);
  if (!session) return undefined;

  const idleMs = clock().getTime() - Date.parse(session.lastUsedAt);
  if (idleMs >= SIGN_IN.sessionIdleMs) return undefined;
  // Noting the use once an hour keeps a write off nearly every request.
  if (idleMs >= HOUR_MS) await store.signIn.touchSession(tokenHash, clock().toISOString());
  return session;
}

export function signOut({ store }: Parts, account: Account, token: string): Promise<void> {
  return store.transaction(async ({ accounts, signIn }) => {
    await accounts.update(account.id, { pushToken: null });
    await signIn.removeSession(digest(token));
  });
}

export function forgetExpired({ store, clock }: Parts): Promise<void> {
  return store.signIn.removeOlderThan({
    codes: quotaWindowStart(QUOTAS.codesPerEmail, clock()),
    sessions: new Date(clock().getTime() - SIGN_IN.sessionIdleMs).toISOString(),
  });
}
