import { z } from "zod";

/** `request` if only this request is refused, so that others are still worth making. */
export type FailureKind = "request" | "outage";

export class ProviderError extends Error {
  /** The provider's own word for what it refused: `token`, `requests`, `plan` and so on. */
  readonly refusal: string | undefined;

  constructor(
    readonly kind: FailureKind,
    message: string,
    options?: ErrorOptions & { refusal?: string },
  ) {
    super(message, options);
    this.refusal = options?.refusal;
  }
}

export interface Page {
  items: unknown[];
  pageCount: number;
}

const envelope = z.object({
  errors: z.union([z.array(z.unknown()), z.record(z.string(), z.unknown())]).default([]),
  paging: z.object({ total: z.int().positive() }).catch({ total: 1 }),
  // The account's status is the one reply that is not a list.
  response: z
    .array(z.unknown())
    .or(z.looseObject({}).transform((item) => [item]))
    .optional(),
});

function kindOf(errorKeys: string[]): FailureKind {
  return errorKeys.some((key) => /^(token|access|requests|rateLimit|bug|\d+)$/.test(key))
    ? "outage"
    : "request";
}

/** A refusal arrives as a success with no items, so it must not pass for a day without matches. */
export function openEnvelope(body: unknown): Page {
  const { data } = envelope.safeParse(body);
  const errorKeys = Object.keys(data?.errors ?? {});
  if (errorKeys.length > 0) {
    const reasons = JSON.stringify(data?.errors).slice(0, 300);
    throw new ProviderError(kindOf(errorKeys), `The provider refused: ${reasons}`, {
      refusal: errorKeys[0],
    });
  }
  if (!data?.response) throw new ProviderError("outage", "The provider's reply is unreadable.");
  return { items: data.response, pageCount: data.paging.total };
}
