import type { ReactNode } from "react";

/** Keeps "2–1" on one line without a hidden character, which a reader would copy with the text. */
export function UnbrokenScores({ text }: { text: string }): ReactNode {
  return text.split(/(\d+–\d+)/).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <span key={index} style={{ whiteSpace: "nowrap" }}>
        {part}
      </span>
    ),
  );
}
