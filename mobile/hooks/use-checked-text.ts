import { useState } from "react";
import type { z } from "zod";

export interface CheckedText {
  /** Props for a `Field`. The error shows from the first check on, and follows the typing. */
  field: { value: string; onChangeText: (text: string) => void; error: string | undefined };
  /** The cleaned text, or undefined if the schema refuses it. */
  check: () => string | undefined;
  clear: () => void;
}

/** Puts a field's text under the schema that the server applies to it. */
export function useCheckedText(
  schema: z.ZodType<string>,
  [value, onChangeText]: [string, (text: string) => void],
): CheckedText {
  const [checked, setChecked] = useState(false);
  const { data, error } = schema.safeParse(value);
  return {
    field: { value, onChangeText, error: checked ? error?.issues[0]?.message : undefined },
    check() {
      setChecked(true);
      return data;
    },
    clear() {
      setChecked(false);
      onChangeText("");
    },
  };
}
