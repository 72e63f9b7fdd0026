import { reasonOf } from "../../platform/error-reason";
import type { ProviderError } from "../../provider/wire/envelope";

const remedies: Partial<Record<string, string>> = {
  token:
    "Set PROVIDER_KEY to the key in the provider's own dashboard; a RapidAPI key does not work.",
  access: "The account is suspended or this address is not allowed: see the provider's dashboard.",
  requests: "The day's quota is spent. Wait until midnight UTC, or raise the plan.",
  rateLimit: "The minute's limit is reached. Stop other programs that use this key, and try again.",
  plan: "Take a paid plan: the free one refuses current seasons.",
};

export function adviceFor(error: ProviderError): string {
  if (error.refusal) return [error.message, remedies[error.refusal]].join(" ").trim();
  return `no usable reply (${reasonOf(error)}). Check PROVIDER_URL and this machine's connection.`;
}
