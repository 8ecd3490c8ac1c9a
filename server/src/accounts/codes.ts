import { randomInt, randomUUID } from "node:crypto";
import { MINUTE_MS, QUOTAS, SIGN_IN, type Credentials } from "@townmend/core";
import type { Parts } from "../parts";
import { Refusal, requireQuota } from "../refusal";
import { digest } from "./digest";
import type { Mail } from "./mailer";

const CODE_QUOTAS = [
  ["clientHash", QUOTAS.codesPerClient],
  ["emailHash", QUOTAS.codesPerEmail],
] as const;

function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: "Your Townmend sign-in code",
    text: [
      `Your sign-in code is ${code}`,
      `It works once, for ${SIGN_IN.codeLifetimeMs / MINUTE_MS} minutes.`,
      "If you did not ask for it, you can ignore this e-mail.",
    ].join("\n\n"),
  };
}

/** Mails a code. Nothing here looks at accounts, so the outcome cannot tell whether one exists. */
export async function sendCode(
  { store, mailer, clock }: Parts,
  email: string,
  client: string,
): Promise<void> {
  const id = randomUUID();
  const code = String(randomInt(10 ** SIGN_IN.codeDigits)).padStart(SIGN_IN.codeDigits, "0");
  const now = clock();
  const row = {
    id,
    emailHash: digest(email),
    clientHash: digest(client),
    codeHash: digest(id + code),
    triesLeft: SIGN_IN.triesPerCode,
    createdAt: now.toISOString(),
  };

  await store.transaction(async ({ signIn }) => {
    for (const [by, quota] of CODE_QUOTAS) {
      const sentAt = (await signIn.lockCodes(by, row[by])).map(({ createdAt }) => createdAt);
      requireQuota(quota, sentAt, now, "Too many codes were requested. Try again later.");
    }
    await signIn.addCode(row);
  });

  try {
    await mailer.send(codeMail(email, code));
  } catch (error) {
    // An outage uses up none of the hour's codes. An address that takes no mail does.
    const wrongAddress = error instanceof Refusal && error.code === "invalid";
    if (!wrongAddress) await store.signIn.removeCode(id);
    throw error;
  }
}

/** Uses up the code if it is right. A wrong one costs each of the address's live codes a try. */
export function redeemCode(
  { store, clock }: Parts,
  { email, code }: Credentials,
): Promise<boolean> {
  return store.transaction(async ({ signIn }) => {
    const oldest = clock().getTime() - SIGN_IN.codeLifetimeMs;
    const live = (await signIn.lockCodes("emailHash", digest(email))).filter(
      ({ triesLeft, createdAt }) => triesLeft > 0 && Date.parse(createdAt) > oldest,
    );

    const match = live.find(({ id, codeHash }) => codeHash === digest(id + code));
    if (match) await signIn.setTriesLeft(match.id, 0);
    else for (const { id, triesLeft } of live) await signIn.setTriesLeft(id, triesLeft - 1);
    return match !== undefined;
  });
}
