import { SECOND } from "@football/domain/time";
import { createTransport } from "nodemailer";

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export type SendMail = (mail: Mail) => Promise<void>;

// Shorter than the app's own timeout, so that the user hears why no mail is coming.
const SMTP_TIMEOUT = 4 * SECOND;

async function printMail({ to, subject, text }: Mail): Promise<void> {
  process.stdout.write(`\n--- Mail to ${to}: ${subject}\n\n${text}\n---\n`);
}

export function createMailer(smtpUrl: string, from: string): SendMail {
  if (smtpUrl === "console") return printMail;
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT,
    connectionTimeout: SMTP_TIMEOUT,
    greetingTimeout: SMTP_TIMEOUT,
    socketTimeout: 1.5 * SMTP_TIMEOUT,
  });
  return async (mail) => {
    await transport.sendMail({ ...mail, from });
  };
}
