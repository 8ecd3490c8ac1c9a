import { SECOND_MS } from "@townmend/core";
import { createTransport } from "nodemailer";
import { unavailable } from "../refusal";

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const TIMEOUT_MS = 8 * SECOND_MS;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport(
    { url, connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS },
    { from },
  );
  return {
    async send(mail) {
      await transport.sendMail(mail).catch((error: Error) => {
        // A mail server's complaint may quote the address, which stays out of the log.
        throw unavailable("E-mail", new Error(error.message.replaceAll(mail.to, "the recipient")));
      });
    },
  };
}
