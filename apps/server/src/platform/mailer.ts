import { MINUTE, SECOND } from "@football/domain/time";
import { createTransport, type NodemailerError } from "nodemailer";
import type { Log } from "./log";
import { MailError } from "./mail-error";
import type { Settings } from "./settings";

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
}

/** Somebody is waiting for an urgent mail. Bulk mails queue among themselves and never delay one. */
export type MailLane = "urgent" | "bulk";

export type MailOutcome = { lane: MailLane } & ({ reply: string } | { error: MailError });

export interface Mailer {
  /** Gives the mail server's reply once it has taken the mail, or fails with a `MailError`. */
  send: (mail: Mail, lane: MailLane) => Promise<string>;
  /** Connects and logs in without sending anything, or fails with a `MailError`. */
  verify: () => Promise<void>;
  /** Tells of every mail sent or failed from now on. */
  onOutcome: (listener: (outcome: MailOutcome) => void) => void;
  close: () => void;
}

/** Takes a mail in place of a mail server. */
export type SendMail = (mail: Mail) => Promise<void>;

type Relay = Omit<Mailer, "onOutcome">;

/** As many bulk mails are under way at once. */
export const BULK_CONNECTIONS = 8;

async function printMail({ to, subject, text }: Mail): Promise<void> {
  process.stdout.write(`\n--- Mail to ${to}: ${subject}\n\n${text}\n---\n`);
}

function localRelay(sendMail: SendMail): Relay {
  return {
    send: (mail) => sendMail(mail).then(() => "Not sent to a mail server"),
    verify: () => Promise.resolve(),
    close() {},
  };
}

function smtpRelay(url: string, from: string): Relay {
  const { password, searchParams } = new URL(url);
  const options = {
    url,
    ...(password && searchParams.get("requireTLS") !== "false" && { requireTLS: true }),
    dnsTimeout: 10 * SECOND,
    connectionTimeout: 15 * SECOND,
    // Servers hold back their greeting to catch spammers, and scan a mail before they take it.
    greetingTimeout: 30 * SECOND,
    socketTimeout: MINUTE,
  };
  const lanes = {
    urgent: createTransport(options),
    bulk: createTransport({ ...options, pool: true, maxConnections: BULK_CONNECTIONS }),
  };
  return {
    // As an object, the address is not searched for a list of several.
    send: async ({ to, ...mail }, lane) =>
      (await lanes[lane].sendMail({ ...mail, from, to: { name: "", address: to } })).response,
    async verify() {
      await lanes.urgent.verify();
    },
    close: () => lanes.bulk.close(),
  };
}

interface MailerOptions {
  settings: Settings;
  publicUrl: string;
  log: Log;
}

export function createMailer(
  { settings, publicUrl, log }: MailerOptions,
  sendMail?: SendMail,
): Mailer {
  const { smtpUrl } = settings.mail;
  const from =
    settings.mail.from ?? `Football News Scores <no-reply@${new URL(publicUrl).hostname}>`;
  const relay =
    sendMail || smtpUrl === "console"
      ? localRelay(sendMail ?? printMail)
      : smtpRelay(smtpUrl, from);
  const listeners: ((outcome: MailOutcome) => void)[] = [];
  const report = (outcome: MailOutcome): void => listeners.forEach((tell) => tell(outcome));

  return {
    send: (mail, lane) =>
      relay.send(mail, lane).then(
        (reply) => {
          report({ lane, reply });
          return reply;
        },
        (failure: NodemailerError) => {
          const error = new MailError(failure, from);
          const details = { lane, code: error.code, reason: error.message };
          log[error.badRecipient ? "warn" : "error"](details, "could not send a mail");
          report({ lane, error });
          throw error;
        },
      ),
    verify: () =>
      relay.verify().catch((failure: NodemailerError) => {
        throw new MailError(failure, from);
      }),
    onOutcome: (listener) => void listeners.push(listener),
    close: relay.close,
  };
}
