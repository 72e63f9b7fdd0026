import { isWeb } from "@tamagui/core";

interface Spoken {
  "aria-label"?: string;
  ref?: (element: unknown) => void;
}

/**
 * Props that give a pressable with visible text a fuller sentence for screen readers. On the web
 * its name must stay the visible text, which voice control listens for, so the sentence follows it
 * as a description, for which React Native for Web has no prop.
 */
export function spokenAs(sentence: string): Spoken {
  if (!isWeb) return { "aria-label": sentence };
  return {
    ref(element) {
      if (element instanceof Element) element.setAttribute("aria-description", sentence);
    },
  };
}
