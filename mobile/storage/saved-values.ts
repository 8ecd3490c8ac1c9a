import { z } from "zod";

/** The part of AsyncStorage's interface that saving a value needs. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export const STORAGE_VERSION = 1;

export interface SavedValues<Value> {
  /** What is unreadable, or from a newer version, reads as missing and is kept aside. */
  read(key: string): Promise<Value | undefined>;
  write(key: string, value: Value): Promise<void>;
}

/** Values of one shape, stored with a version and read back through their schema. */
export function savedValues<Value>(
  storage: KeyValueStorage,
  schema: z.ZodType<Value>,
): SavedValues<Value> {
  const envelope = z.object({ version: z.literal(STORAGE_VERSION), value: schema });
  return {
    async read(key) {
      const text = await storage.getItem(key).catch(() => null);
      if (text === null) return undefined;
      try {
        return envelope.parse(JSON.parse(text)).value;
      } catch {
        // The original stays for the version that can read it. The copy outlives a later write.
        await storage.setItem(`aside.${key}`, text).catch(() => "no room for a copy");
        return undefined;
      }
    },
    write: (key, value) =>
      storage.setItem(key, JSON.stringify({ version: STORAGE_VERSION, value })),
  };
}

/** Everything stored for an account has a key that starts like this. */
export function accountKey(userId: string, name = ""): string {
  return `account.${userId}.${name}`;
}
