import { SECOND_MS } from "@townmend/core";
import { createTransport } from "nodemailer";
import { Refusal, unavailable } from "../refusal";

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const TIMEOUT_MS = 8 * SECOND_MS;

/** RFC 3463's statuses for a mailbox or a domain that does not exist. */
const NO_SUCH_ADDRESS = /^5\d\d[ -]5\.1\.(1|2|3|10)\b/;

function refuse(error: Error & { response?: string }): never {
  if (NO_SUCH_ADDRESS.test(error.response ?? "")) {
    throw new Refusal("invalid", "email: That address takes no mail. Check its spelling.");
  }
  // A mail server's complaint may quote the address, which stays out of the log.
  throw unavailable("E-mail", new Error(error.message.replace(/\S+@\S+/g, "(an address)")));
}

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport(
    {
      url,
      dnsTimeout: TIMEOUT_MS,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from },
  );
  return {
    async send(mail) {
      await transport.sendMail(mail).catch(refuse);
    },
  };
}
