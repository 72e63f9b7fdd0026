import { createAnimations } from "@tamagui/animations-react-native";
import { createFont, createTamagui, createTokens, type GenericFont, isWeb } from "@tamagui/core";
import { fontFamilies, radius, space, TAP_SIZE, themes } from "./theme";

/** Phones cannot pick a weight within one family, so each weight is a font of its own. */
export function fontStack(weight: keyof typeof fontFamilies): string {
  return isWeb ? `${fontFamilies[weight]}, system-ui, sans-serif` : fontFamilies[weight];
}

function font(weight: keyof typeof fontFamilies): GenericFont {
  return createFont({ family: fontStack(weight), size: { true: 14 } });
}

export const tamaguiConfig = createTamagui({
  themes,
  tokens: createTokens({
    space: { ...space, true: space.md },
    radius: { ...radius, true: radius.box },
    size: { tap: TAP_SIZE, true: TAP_SIZE },
    zIndex: { true: 0 },
  }),
  fonts: { body: font("regular"), semibold: font("semibold"), bold: font("bold") },
  // The two that Tamagui's toast asks for.
  animations: createAnimations({
    "200ms": { type: "timing", duration: 200 },
    "400ms": { type: "timing", duration: 400 },
  }),
  settings: { defaultFont: "body", disableSSR: true, styleCompat: "react-native" },
});

type Config = typeof tamaguiConfig;

declare module "@tamagui/core" {
  interface TamaguiCustomConfig extends Config {}
}
