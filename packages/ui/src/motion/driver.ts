import { createAnimations } from "@tamagui/animations-react-native";

/** The two that Tamagui's toast asks for. */
export const animations = createAnimations({
  "200ms": { type: "timing", duration: 200 },
  "400ms": { type: "timing", duration: 400 },
});
