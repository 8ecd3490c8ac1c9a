import { roleSchema, type Session } from "@townmend/core";
import { z } from "zod";
import { create } from "zustand";
import { savedValues } from "@/storage/saved-values";
import { secrets } from "@/storage/secrets";

// One value, so that no crash can leave one account's token beside another's id.
const identitySchema = z.object({ token: z.string(), userId: z.string(), role: roleSchema });
export type Identity = z.infer<typeof identitySchema>;

const KEY = "session";
const saved = savedValues(secrets, identitySchema);

type Ending = "signedOut" | "refused";

interface SessionState {
  restored: boolean;
  identity?: Identity;
  /** Why the last session of this run of the app ended. */
  ending?: Ending;
  /** The app path that a visitor was heading for when asked to sign in. */
  destination?: string;
}

export const useSession = create<SessionState>(() => ({ restored: false }));

export async function restoreSession(): Promise<void> {
  useSession.setState({ identity: await saved.read(KEY), restored: true });
}

export async function beginSession({ token, user }: Session): Promise<void> {
  const identity = { token, userId: user.id, role: user.role };
  await saved.write(KEY, identity).catch(() => "with storage full, it lasts until the app closes");
  useSession.setState({ identity, ending: undefined });
}

/** Ends the session of this token only: a late refusal must not sign a newer account out. */
export async function endSession(token: string, ending: Ending): Promise<void> {
  if (useSession.getState().identity?.token === token) {
    useSession.setState({ identity: undefined, destination: undefined, ending });
  }
  if ((await saved.read(KEY))?.token === token) await secrets.removeItem(KEY);
}

export function setDestination(destination: string | undefined): void {
  useSession.setState({ destination });
}
