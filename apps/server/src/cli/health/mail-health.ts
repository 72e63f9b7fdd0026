import type { Health } from "@football/domain/api/health";
import { isoTime } from "@football/domain/time";
import type { Context } from "../../platform/context";

/** Follows this server's mails. An address that does not exist is no trouble of ours. */
export function watchMail({ mailer, metrics, now }: Context): () => Health["mail"] {
  let health: Health["mail"] = { problem: null, failingSince: null };
  mailer.onOutcome((outcome) => {
    const error = "error" in outcome ? outcome.error : undefined;
    metrics.mails.inc({ lane: outcome.lane, outcome: error?.code ?? "ok" });
    if (error?.badRecipient) return;
    health = error
      ? { problem: error.code, failingSince: health.failingSince ?? isoTime(now()) }
      : { problem: null, failingSince: null };
  });
  return () => health;
}
