import type { SignInStore } from "@townmend/server/accounts/sign-in-store";
import type { AccountStore } from "@townmend/server/accounts/store";
import { unreadOn } from "./report-views";
import { byId, find, remove, select, update } from "./rows";
import type { MemoryTables } from "./tables";

export function memoryAccounts(tables: MemoryTables): AccountStore {
  const { users } = tables;
  return {
    async addOrFind(account) {
      const existing = find(users, { authSubject: account.authSubject });
      if (!existing) users.push({ ...account });
      return existing ?? account;
    },
    lock: async (id) => find(users, { id }),
    update: async (id, changes) => update(users, { id }, changes),
    overview: async ({ id, municipalityId }) => ({
      municipality: municipalityId ? byId(tables.municipalities, municipalityId) : null,
      ...unreadOn(tables, select(tables.reports, { userId: id })),
    }),
    releasePushToken: async (pushToken) => update(users, { pushToken }, { pushToken: null }),
    async erase(userId) {
      update(tables.reports, { userId }, { userId: null, deviceModel: "" });
      update(tables.submissions, { userId }, { userId: null });
      update(tables.suggestions, { userId }, { userId: null });
      update(tables.statusEvents, { byUserId: userId }, { byUserId: null });
      update(tables.handovers, { byUserId: userId }, { byUserId: null });
      update(tables.messages, { authorId: userId }, { authorId: null });
      update(tables.loosePhotos, { ownerId: userId }, { ownerId: null });
      remove(tables.sessions, { userId });
      remove(tables.unsettledEvents, { userId });
      remove(tables.scoreEvents, { userId });
      remove(tables.notifications, { userId });
      remove(users, { id: userId });
    },
  };
}

export function memorySignIn(tables: MemoryTables): SignInStore {
  return {
    lockCodes: async (by, hash) => select(tables.signInCodes, { [by]: hash }),
    addCode: async (code) => void tables.signInCodes.push(code),
    setTriesLeft: async (id, triesLeft) => update(tables.signInCodes, { id }, { triesLeft }),
    removeCode: async (id) => void remove(tables.signInCodes, { id }),
    anonymizeCodes: async (emailHash) =>
      update(tables.signInCodes, { emailHash }, { emailHash: "" }),
    addSession: async (session) => void tables.sessions.push(session),
    async findSession(tokenHash) {
      const session = find(tables.sessions, { tokenHash });
      return session && { ...byId(tables.users, session.userId), lastUsedAt: session.lastUsedAt };
    },
    touchSession: async (tokenHash, lastUsedAt) =>
      update(tables.sessions, { tokenHash }, { lastUsedAt }),
    removeSession: async (tokenHash) => void remove(tables.sessions, { tokenHash }),
    async removeOlderThan({ codes, sessions }) {
      tables.signInCodes = tables.signInCodes.filter(({ createdAt }) => createdAt >= codes);
      tables.sessions = tables.sessions.filter(({ lastUsedAt }) => lastUsedAt >= sessions);
    },
  };
}
