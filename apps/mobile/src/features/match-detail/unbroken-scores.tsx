import type { ReactNode } from "react";

/** A line may break after a dash, which would split "2–1". A word joiner forbids that. */
export function UnbrokenScores({ text }: { text: string }): ReactNode {
  return text.replace(/(\d–)(?=\d)/g, "$1\u2060");
}
