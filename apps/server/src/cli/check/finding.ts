export interface Finding {
  /** A fault keeps the app from working. A warning does not, and deserves a look. */
  verdict: "ok" | "warning" | "fault";
  subject: string;
  /** What was seen and, unless all is well, what to change. */
  message: string;
}

type Say = (message: string) => Finding;

export function about(subject: string): Record<Finding["verdict"], Say> {
  return {
    ok: (message) => ({ verdict: "ok", subject, message }),
    warning: (message) => ({ verdict: "warning", subject, message }),
    fault: (message) => ({ verdict: "fault", subject, message }),
  };
}

const labels = { ok: "ok     ", warning: "warning", fault: "FAULT  " } as const;

export function printFinding({ verdict, subject, message }: Finding): string {
  // Other machines wrote parts of it, and a terminal obeys control characters.
  return `${labels[verdict]}  ${subject}: ${message}`.replace(/\p{Cc}+/gu, " ");
}
