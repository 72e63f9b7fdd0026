import { createLog } from "../../platform/log";
import { MailError } from "../../platform/mail-error";
import { createMailer } from "../../platform/mailer";
import type { Settings } from "../../platform/settings";
import { about, type Finding } from "./finding";

const { ok, warning, fault } = about("Mail");
const CONNECTION_REMEDY =
  "Check the host and port in SMTP_URL: smtps:// for 465, smtp:// for 587. Many hosts block port 25.";

const remedies: Partial<Record<string, string>> = {
  EAUTH: "Check the user and password in SMTP_URL, percent-encoded.",
  ETLS: "A password is sent only over TLS. Use smtps://, or a port that offers STARTTLS.",
  EENVELOPE: "Check the recipient, and that this mail server may send as MAIL_FROM.",
  EMESSAGE: "It refused the mail itself. Check that MAIL_FROM's domain is verified with it.",
};

const text = "Football News Scores can send mail with these settings.";
const testMail = { subject: "Test mail", text, html: `<p>${text}</p>` };

export async function checkMail(settings: Settings, to: string | undefined): Promise<Finding[]> {
  if (settings.mail.smtpUrl === "console") {
    return [fault("SMTP_URL names no mail server, so no fan could sign in. Set it to smtps://….")];
  }
  const publicUrl = settings.publicUrl ?? "http://localhost";
  const mailer = createMailer({ settings, publicUrl, log: createLog("silent") });
  try {
    if (to)
      return [
        ok(`a test mail to ${to} was taken: ${await mailer.send({ ...testMail, to }, "urgent")}`),
      ];
    await mailer.verify();
    return [ok("the server lets us in. Add --mail-to ADDRESS to see that it takes our mails too.")];
  } catch (error) {
    if (!(error instanceof MailError)) throw error;
    if (error.badRecipient) return [warning(`${error.message}. Try another address.`)];
    return [fault(`${error.message}. ${remedies[error.code] ?? CONNECTION_REMEDY}`)];
  } finally {
    mailer.close();
  }
}
