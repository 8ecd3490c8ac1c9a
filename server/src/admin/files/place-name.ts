import { textSchema } from "@townmend/core";
import { z } from "zod";

export const MAX_NAME_LENGTH = 150;

/** A file's text on one line, without control characters, and in Unicode's composed form. */
export const tidy = (text: string): string =>
  text
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim()
    .normalize();

/** A municipality's name or code, or a street's name. */
export const placeNameSchema = z
  .string()
  .overwrite(tidy)
  .pipe(textSchema({ min: 1, max: MAX_NAME_LENGTH }));
