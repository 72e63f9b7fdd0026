import { createAnimations } from "@tamagui/animations-css";

export const animations = createAnimations({ "200ms": "ease 200ms", "400ms": "ease 400ms" });
