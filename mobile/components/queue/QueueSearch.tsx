import { useEffect, useRef, useState, type ReactNode } from "react";
import type { TextInput } from "react-native";
import { useGo } from "@/app/navigation/routes";
import { SearchField } from "@/components/ui/SearchField";
import { QUEUE } from "@/constants/wording/queue";
import { useSettled } from "@/hooks/use-settled";
import { useShortcuts } from "@/hooks/use-shortcuts";

/** `q` is the search in the address. Typing changes it at each pause; a link changes the field. */
export function QueueSearch({ q }: { q: string }): ReactNode {
  const go = useGo();
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState({ text: q, since: q });
  const settled = useSettled(typed.text);
  if (q !== typed.since) setTyped({ text: q === settled ? typed.text : q, since: q });

  useEffect(() => go.setParams({ q: settled || undefined }), [settled, go]);
  useShortcuts({ "/": () => input.current?.focus() });

  return (
    <SearchField
      ref={input}
      label={QUEUE.search}
      value={typed.text}
      onChange={(text) => setTyped({ text, since: q })}
    />
  );
}
