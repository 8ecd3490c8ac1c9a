import { staffNoteSchema, TEXT_LIMITS } from "@townmend/core";
import { useRef, type ReactNode } from "react";
import type { TextInput } from "react-native";
import { FailureBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { Field } from "@/components/ui/Field";
import { SheetContent } from "@/components/ui/Sheet";
import type { ColorName } from "@/constants/theme";
import { STAFF } from "@/constants/wording/queue";
import { useCheckedText } from "@/hooks/use-checked-text";
import { useIsWide } from "@/hooks/use-layout";

interface Props {
  words: { title: string; confirm: string; phrases: string[] };
  color?: ColorName;
  /** Held outside the sheet, so that closing it loses nothing. */
  text: [string, (text: string) => void];
  progress: { isPending: boolean; error: unknown };
  onConfirm: (note: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** The note form for closing or handing over a report. Render it inside a `SheetModal`. */
export function NoteForm({
  words,
  color,
  text,
  progress,
  onConfirm,
  onClose,
  children,
}: Props): ReactNode {
  const note = useCheckedText(staffNoteSchema, text);
  const input = useRef<TextInput>(null);

  function confirm(): void {
    const checked = note.check();
    if (checked) onConfirm(checked);
  }

  function addPhrase(phrase: string): void {
    const own = words.phrases.includes(note.field.value) ? "" : note.field.value;
    note.field.onChangeText(`${own.trim()} ${phrase.replace("…", "")}`.trimStart());
    if (phrase.endsWith("…")) input.current?.focus();
  }

  return (
    <SheetContent
      title={words.title}
      onClose={onClose}
      footer={
        <>
          <FailureBanner error={progress.error} />
          <Button color={color} label={words.confirm} busy={progress.isPending} onPress={confirm} />
        </>
      }
    >
      {children}
      <ChipGroup label={STAFF.phrases}>
        {words.phrases.map((phrase) => (
          <Chip key={phrase} label={phrase} onPress={() => addPhrase(phrase)} />
        ))}
      </ChipGroup>
      <Field
        ref={input}
        multiline
        autoFocus={useIsWide()}
        label={STAFF.note}
        limit={TEXT_LIMITS.staffNote}
        {...note.field}
      />
    </SheetContent>
  );
}
