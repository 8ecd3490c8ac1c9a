import { newSuggestionSchema, TEXT_LIMITS, type NewSuggestion } from "@townmend/core";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { CATEGORY } from "@/constants/wording/new-report";
import { useCheckedText } from "@/hooks/use-checked-text";

interface Props {
  /** Held by the screen, so that closing the sheet loses nothing. */
  typed: NewSuggestion;
  onType: (typed: NewSuggestion) => void;
  onDone: (suggestion: NewSuggestion) => void;
  onClose: () => void;
}

export function SuggestionSheet({ typed, onType, onDone, onClose }: Props): ReactNode {
  const { shape } = newSuggestionSchema;
  const nameText = useCheckedText(shape.name, [typed.name, (name) => onType({ ...typed, name })]);
  const reasonText = useCheckedText(shape.reason, [
    typed.reason,
    (reason) => onType({ ...typed, reason }),
  ]);

  function submit(): void {
    const [name, reason] = [nameText.check(), reasonText.check()];
    if (name !== undefined && reason !== undefined) onDone({ name, reason });
  }

  return (
    <Sheet
      title={CATEGORY.suggest}
      onClose={onClose}
      footer={<Button label={CATEGORY.useSuggestion} onPress={submit} />}
    >
      <Text color="muted">{CATEGORY.suggestHint}</Text>
      <Field label={CATEGORY.name} limit={TEXT_LIMITS.categoryName} autoFocus {...nameText.field} />
      <Field
        label={CATEGORY.reason}
        limit={TEXT_LIMITS.suggestionReason}
        multiline
        {...reasonText.field}
      />
    </Sheet>
  );
}
