import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { type ParsedMail, simpleParser } from "mailparser";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";

/** The link and the code in a sign-in mail's text. */
export function readSignInMail(text = "") {
  const link = text.match(/^http\S+$/m)?.[0] ?? "";
  return {
    link,
    token: new URL(link).searchParams.get("token") ?? "",
    code: text.match(/^\d{6}$/m)?.[0] ?? "",
  };
}

/** A real SMTP server on loopback that keeps what it receives. `options` can make it misbehave. */
export async function startSmtpInbox(options: SMTPServerOptions = {}) {
  const inbox = {
    mails: [] as ParsedMail[],
    refusing: false,
    /** A mail is in `mails` at once, but its sender hears so only when this has settled. */
    accepting: Promise.resolve(),
  };
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) =>
      done(inbox.refusing ? new Error(`<${address}> is refused`) : undefined),
    onData(stream, _session, done) {
      void simpleParser(stream).then((mail) => {
        inbox.mails.push(mail);
        void inbox.accepting.then(() => done());
      });
    },
    ...options,
  });
  const socket = smtp.listen(0, "127.0.0.1");
  await once(socket, "listening");
  return Object.assign(inbox, {
    url: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  });
}
