import type { NodemailerError } from "nodemailer";

const ADDRESS = /[^\s<>"']+@[^\s<>"',:;]+/g;
// RFC 3463 and 6531: no such mailbox or domain, bad syntax, moved, and non-ASCII not taken.
const BAD_RECIPIENT = /^5\d\d[ -]5\.(1\.([0-36]|10)|6\.7)\b/;

/** Why a mail was not sent. Its message holds the mail server's reply, and is safe to log. */
export class MailError extends Error {
  override readonly name = "MailError";
  /** Nodemailer's kind of failure, such as `EAUTH`, `ETLS`, `EDNS` or `EENVELOPE`. */
  readonly code: string;
  /** The server answered 5xx, so the same mail would be refused again. */
  readonly permanent: boolean;
  /** Only the recipient's address is at fault: the server and the settings are well. */
  readonly badRecipient: boolean;
  /** The server went silent, perhaps with the whole mail in hand. */
  readonly mayArrive: boolean;

  constructor(failure: NodemailerError, sender: string) {
    // A reply quotes the recipient, who must stay out of the log.
    super(failure.message.replace(ADDRESS, (found) => (sender.includes(found) ? found : "…@…")));
    this.code = failure.code ?? "unknown";
    this.permanent = failure.permanent ?? false;
    this.badRecipient = failure.command === "RCPT TO" && BAD_RECIPIENT.test(failure.response ?? "");
    this.mayArrive = failure.timeoutType === "SOCKET_TIMEOUT";
  }
}
