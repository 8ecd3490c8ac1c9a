import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

export interface MailServer {
  url: string;
  /** The last sign-in code mailed to an address. */
  codeFor: (email: string) => string | undefined;
  close: () => Promise<void>;
}

/** A real SMTP server on loopback. */
export async function startMailServer(port = 0): Promise<MailServer> {
  const codes = new Map<string, string | undefined>();
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      text(stream).then((mail) => {
        for (const { address } of envelope.rcptTo)
          codes.set(address, /code is (\d+)/.exec(mail)?.[1]);
        done();
      }, done);
    },
  });
  const socket = smtp.listen(port, "127.0.0.1");
  await once(socket, "listening");
  return {
    url: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    codeFor: (email) => codes.get(email),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
