import { type GetProps, styled, Text as TamaguiText } from "@tamagui/core";
import type {} from "./tamagui-config";

export const Text = styled(TamaguiText, {
  color: "$color",
  fontFamily: "$body",
  fontSize: 14,
  lineHeight: 21,

  variants: {
    variant: {
      hero: { fontFamily: "$bold", fontSize: 30, lineHeight: 38 },
      heading: { fontFamily: "$bold", fontSize: 20, lineHeight: 27 },
      title: { fontFamily: "$semibold", fontSize: 16, lineHeight: 22 },
      label: { fontFamily: "$semibold", fontSize: 14, lineHeight: 20 },
      body: {},
      small: { fontSize: 13, lineHeight: 19 },
      caption: { fontSize: 12, lineHeight: 17 },
      micro: { fontSize: 11, lineHeight: 14 },
    },
    weight: {
      regular: { fontFamily: "$body" },
      semibold: { fontFamily: "$semibold" },
      bold: { fontFamily: "$bold" },
    },
    muted: { true: { color: "$muted" } },
    centered: { true: { textAlign: "center" } },
    /** Digits of equal width, for scores and tables. */
    tabular: { true: { fontVariant: ["tabular-nums"] as ["tabular-nums"] } },
  } as const,
});

export type TextProps = GetProps<typeof Text>;
