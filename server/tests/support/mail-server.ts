import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

export interface MailServer {
  url: string;
  /** The last sign-in code mailed to an address. */
  codeFor: (email: string) => string | undefined;
  /** From now on, answers mail for an address with this complaint. */
  reject: (email: string, complaint: string) => void;
  close: () => Promise<void>;
}

/** A real SMTP server on loopback. */
export async function startMailServer(port = 0): Promise<MailServer> {
  const codes = new Map<string, string | undefined>();
  const complaints = new Map<string, Error>();
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) => done(complaints.get(address)),
    onData(stream, { envelope }, done) {
      text(stream).then((mail) => {
        for (const { address } of envelope.rcptTo)
          codes.set(address, /code is (\d+)/.exec(mail)?.[1]);
        done();
      }, done);
    },
  });
  // A sender that is killed resets its connection, which is no failure of the test.
  smtp.on("error", () => {});
  const socket = smtp.listen(port, "127.0.0.1");
  await once(socket, "listening");
  return {
    url: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    codeFor: (email) => codes.get(email),
    reject: (email, complaint) => void complaints.set(email, new Error(complaint)),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
