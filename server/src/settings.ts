import { z } from "zod";

const url = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `give an address such as ${example}` });

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "give an address such as postgres://user@host/townmend"),
  PUBLIC_URL: url(/^https?$/, "https://reports.example.org"),
  SMTP_URL: url(/^smtps?$/, "smtps://user:password@mail.example.org"),
  MAIL_FROM: z.string().includes("@", "give the sender's e-mail address"),
  MEDIA_DIR: z.string(),
  TRUST_PROXY: z.string().optional(),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number("give a port number").int().min(0).max(65535).default(3000),
  MAP_TILE_URL: z.string().includes("{z}", "give a tile address with {z}, {x} and {y}").optional(),
  MAP_TILE_CREDIT: z.string().default(""),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Reads the settings, or throws one error that names every missing or wrong one. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = settingsSchema.safeParse(given);

  const problems = (error?.issues ?? []).map(({ path, message }) => {
    const name = String(path[0]);
    return name in given ? `${name}: ${message}` : `${name} is missing`;
  });
  if (/^https:/i.test(given.PUBLIC_URL ?? "") && !given.TRUST_PROXY) {
    problems.push("TRUST_PROXY is missing: with an https PUBLIC_URL, give the proxies' addresses");
  }

  if (!data || problems.length > 0)
    throw new Error(`Check the settings:\n  ${problems.join("\n  ")}`);
  return data;
}
