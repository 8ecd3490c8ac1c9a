import { randomUUID } from "node:crypto";
import { DEFAULT_DISPLAY_NAME, levelOf, type User, type UserChanges } from "@townmend/core";
import type { Account } from "../database/tables";
import { Refusal } from "../refusal";
import type { Records, Store } from "../store";
import { digest } from "./digest";

/** The account of a normalised address; a new citizen's if it has none. */
export function ensureAccount({ accounts }: Records, email: string, now: Date): Promise<Account> {
  return accounts.addOrFind({
    id: randomUUID(),
    authSubject: email,
    displayName: DEFAULT_DISPLAY_NAME,
    role: "citizen",
    municipalityId: null,
    score: 0,
    pushToken: null,
    notificationsOn: true,
    blocked: false,
    createdAt: now.toISOString(),
  });
}

/** Locks the caller's account, which may have been deleted since the request began. */
export async function lockCaller({ accounts }: Records, caller: Account): Promise<Account> {
  const account = await accounts.lock(caller.id);
  if (!account) throw new Refusal("unauthorized", "This account no longer exists.");
  return account;
}

export async function describeUser({ accounts }: Records, account: Account): Promise<User> {
  return {
    id: account.id,
    email: account.authSubject,
    displayName: account.displayName,
    role: account.role,
    municipalityId: account.municipalityId,
    score: account.score,
    level: levelOf(account.score),
    pushToken: account.pushToken,
    notificationsOn: account.notificationsOn,
    createdAt: account.createdAt,
    ...(await accounts.overview(account)),
  };
}

export function changeUser(store: Store, caller: Account, changes: UserChanges): Promise<User> {
  return store.transaction(async (records) => {
    const account = await lockCaller(records, caller);
    if (changes.pushToken) await records.accounts.releasePushToken(changes.pushToken);
    if (Object.keys(changes).length > 0) await records.accounts.update(account.id, changes);
    return describeUser(records, { ...account, ...changes });
  });
}

export function deleteAccount(store: Store, account: Account): Promise<void> {
  return store.transaction(async ({ accounts, signIn }) => {
    await accounts.erase(account.id);
    await signIn.anonymizeCodes(digest(account.authSubject));
  });
}
