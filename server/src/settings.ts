import { z } from "zod";

const url = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `give an address such as ${example}` });

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal("loopback")]);

const isProxyList = (list: string): boolean =>
  list.split(",").every((proxy) => proxySchema.safeParse(proxy.trim()).success);

const isTileAddress = (address: string): boolean =>
  /^(https?:\/)?\//.test(address) && ["{z}", "{x}", "y}"].every((part) => address.includes(part));

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "give an address such as postgres://user@host/townmend"),
  PUBLIC_URL: url(/^https?$/, "https://reports.example.org"),
  SMTP_URL: url(/^smtps?$/, "smtps://user:password@mail.example.org"),
  MAIL_FROM: z.string().includes("@", "give the sender's e-mail address"),
  MEDIA_DIR: z.string().default(""),
  S3_URL: z
    .string()
    .regex(
      /^https?:\/\/[^/@]+\/[^/]/,
      "give an address with the bucket, such as https://s3.example.org/photos",
    )
    .optional(),
  S3_ACCESS_KEY: z.string().default(""),
  S3_SECRET_KEY: z.string().default(""),
  S3_REGION: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .refine(isProxyList, "give the proxies' addresses or ranges, such as 127.0.0.1,10.1.0.0/24")
    .optional(),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number("give a port number").int().min(0).max(65535).default(3000),
  MAP_TILE_URL: z
    .string()
    .refine(isTileAddress, "give an address such as https://tiles.example.org/{z}/{x}/{y}.png")
    .optional(),
  MAP_TILE_CREDIT: z.string().default(""),
});

export type Settings = z.infer<typeof settingsSchema>;

const S3_SETTINGS = ["S3_URL", "S3_ACCESS_KEY", "S3_SECRET_KEY"];
const PHOTO_STORE_CHOICE = "give either MEDIA_DIR, or S3_URL, S3_ACCESS_KEY and S3_SECRET_KEY";

function photoStoreProblems(given: NodeJS.ProcessEnv): string[] {
  if (!S3_SETTINGS.some((name) => given[name])) {
    return given.MEDIA_DIR ? [] : [`MEDIA_DIR is missing: ${PHOTO_STORE_CHOICE}`];
  }
  if (given.MEDIA_DIR) return [`MEDIA_DIR: ${PHOTO_STORE_CHOICE}, not both`];
  return S3_SETTINGS.filter((name) => !given[name]).map((name) => `${name} is missing`);
}

/** Reads the settings, or throws one error that names every missing or wrong one. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = settingsSchema.safeParse(given);

  const problems = (error?.issues ?? []).map(({ path, message }) => {
    const name = String(path[0]);
    return name in given ? `${name}: ${message}` : `${name} is missing`;
  });
  problems.push(...photoStoreProblems(given));
  if (/^https:/i.test(given.PUBLIC_URL ?? "") && !given.TRUST_PROXY) {
    problems.push("TRUST_PROXY is missing: with an https PUBLIC_URL, give the proxies' addresses");
  }

  if (!data || problems.length > 0)
    throw new Error(`Check the settings:\n  ${problems.join("\n  ")}`);
  return data;
}
