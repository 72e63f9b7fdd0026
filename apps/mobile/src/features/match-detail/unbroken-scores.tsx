import { Text, type TextProps } from "@football/ui/text";
import type { ReactNode } from "react";
import { Platform } from "react-native";

// Phones have no `whiteSpace`. A browser is spared the word joiner, which a reader would copy.
const DASH = Platform.OS === "web" ? "–" : "–\u2060";

interface UnbrokenScoresProps extends Pick<TextProps, "variant" | "weight"> {
  text: string;
}

/** A line of commentary. It might otherwise break after a dash, and split "2–1". */
export function UnbrokenScores({ text, ...type }: UnbrokenScoresProps): ReactNode {
  return (
    <Text {...type} flex={1}>
      {text.split(/(\d+–\d+)/).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} {...type} whiteSpace="nowrap">
            {part.replace("–", DASH)}
          </Text>
        ),
      )}
    </Text>
  );
}
