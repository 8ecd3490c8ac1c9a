import type { Mailer } from "@townmend/server/accounts/mailer";
import { CITIZEN_LOGIN, STAFF_LOGINS } from "./demo/logins";

export const LOGIN_LIST = [CITIZEN_LOGIN, ...STAFF_LOGINS]
  .map(
    ({ email, town }) =>
      `  ${email.padEnd(28)}${town ? `staff of ${town}` : "a citizen (any other address makes a new one)"}`,
  )
  .join("\n");

/** Keeps the first line of each mail, which holds the code, and sends nothing. */
export function createMailbox(onMail: (line: string) => void): Mailer & { page: () => string } {
  const lines: string[] = [];
  return {
    async send({ to, text }) {
      const line = `Mail to ${to}: ${text.split("\n")[0]}`;
      lines.unshift(line);
      onMail(line);
    },
    page: () =>
      `Sign in as\n${LOGIN_LIST}\n\n${lines.join("\n") || "No mail yet. Reload after asking for a code."}\n`,
  };
}
