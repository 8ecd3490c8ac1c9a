import { create } from "zustand";
import { newId } from "@/utils/new-id";
import { useSession } from "./session";

interface Typed {
  text: string;
  /** Changes only with the text, so sending the same text again is known to be a repeat. */
  id: string;
}

const NOTHING: Typed = { text: "", id: "" };
const useTexts = create<Record<string, Typed>>(() => ({}));

// Text outlives a 401, so that the same account finds it after signing in again.
useSession.subscribe(({ ending }) => {
  if (ending === "signedOut") useTexts.setState({}, true);
});

/** Like useState, but what was typed is still there after a sheet closes or another report opens. */
export function useTypedText(
  kind: "reply" | "resolved" | "false" | "handover",
  reportId: string,
): [text: string, setText: (text: string) => void, id: string] {
  const userId = useSession(({ identity }) => identity?.userId);
  const key = `${userId} ${kind} ${reportId}`;
  const { text, id } = useTexts((texts) => texts[key] ?? NOTHING);
  return [text, (next) => useTexts.setState({ [key]: { text: next, id: newId() } }), id];
}
