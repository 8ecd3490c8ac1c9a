import { textSchema } from "@townmend/core";

/** Puts a text from a file on one line, with each letter spelled the one way that Unicode prefers. */
export const tidy = (text: string): string => text.replace(/\s+/g, " ").trim().normalize();

/** A municipality's name or code, or a street's name. */
export const placeNameSchema = textSchema({ min: 1, max: 150 }).transform(tidy);
