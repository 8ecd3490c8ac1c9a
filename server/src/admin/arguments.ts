import { resolve } from "node:path";
import { emailSchema } from "@townmend/core";
import { Argument, InvalidArgumentError, Option } from "commander";
import { z } from "zod";

/** A parser for commander that checks a value with a schema. */
export function checkedBy<Value>(schema: z.ZodType<Value>): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text);
    if (!result.success) throw new InvalidArgumentError(result.error.issues[0]?.message ?? "");
    return result.data;
  };
}

// npm runs a script in the project's root, and says in INIT_CWD where it was called from.
export const FILE = new Argument("<file>").argParser((path) =>
  resolve(process.env.INIT_CWD ?? "", path),
);

export const EMAIL = new Argument("<email>").argParser(checkedBy(emailSchema));

export const MUNICIPALITY_HELP = "an id, a code or an unambiguous name";
export const MUNICIPALITY = new Option(
  "--municipality <m>",
  MUNICIPALITY_HELP,
).makeOptionMandatory();

export const SRID = new Option(
  "--srid <n>",
  "the EPSG code of the coordinates, in place of the file's crs",
).argParser(
  checkedBy(
    z
      .string()
      .regex(/^(EPSG:)?\d{1,6}$/i, "Give an EPSG code such as 28992.")
      .transform((code) => Number(code.replace(/\D/g, ""))),
  ),
);

export const SWAP_AXES = new Option("--swap-axes", "the file's positions have the latitude first");
