import { z } from "zod";
import type { TextLimit } from "./limits";

/** The length that every limit refers to: Unicode code points after trimming. */
export function textLength(text: string): number {
  return Array.from(text.trim()).length;
}

/** Two category names with the same key differ only by letter case or spaces. */
export function nameKey(name: string): string {
  return name.normalize("NFKC").replace(/\s+/g, "").toUpperCase().toLowerCase();
}

// PostgreSQL stores no NUL, and UTF-8 would turn half a surrogate pair into another character.
function isStorable(text: string): boolean {
  return !text.includes("\0") && !/[\uD800-\uDFFF]/u.test(text);
}

/** Trimmed user text within a limit. The messages are fit to show beside a form's field. */
export function textSchema({ min, max }: TextLimit): z.ZodString {
  const tooShort = min === 1 ? "Enter some text." : `Use at least ${min} characters.`;
  return z
    .string()
    .trim()
    .refine(isStorable, "Remove the characters that are not text.")
    .refine((text) => textLength(text) >= min, tooShort)
    .refine((text) => textLength(text) <= max, `Use at most ${max} characters.`)
    .meta({ minLength: min, maxLength: max });
}
