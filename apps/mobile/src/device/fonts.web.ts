import extendedRegular from "@fontsource/montserrat/files/montserrat-latin-ext-400-normal.woff2";
import extendedSemibold from "@fontsource/montserrat/files/montserrat-latin-ext-600-normal.woff2";
import extendedBold from "@fontsource/montserrat/files/montserrat-latin-ext-700-normal.woff2";
import regular from "@fontsource/montserrat/files/montserrat-latin-400-normal.woff2";
import semibold from "@fontsource/montserrat/files/montserrat-latin-600-normal.woff2";
import bold from "@fontsource/montserrat/files/montserrat-latin-700-normal.woff2";
import ranges from "@fontsource/montserrat/unicode.json";
import { fontFamilies } from "@football/ui/theme";

/** A browser fetches the extended letters, as in Modrić, only once a page shows one. */
const weights = [
  { family: fontFamilies.regular, latin: regular, extended: extendedRegular },
  { family: fontFamilies.semibold, latin: semibold, extended: extendedSemibold },
  { family: fontFamilies.bold, latin: bold, extended: extendedBold },
];

function face(family: string, url: string, range: string): string {
  return `@font-face{font-family:${family};src:url("${url}");unicode-range:${range};font-display:swap}`;
}

/** Waits for nothing: a browser draws text at once and swaps the font in. */
export function loadFonts(): Promise<void> {
  // A style sheet, unlike `document.fonts`, also reaches the copy that a share card is drawn from.
  const style = document.createElement("style");
  style.textContent = weights
    .flatMap(({ family, latin, extended }) => [
      face(family, extended, ranges["latin-ext"]),
      face(family, latin, ranges.latin),
    ])
    .join("");
  document.head.append(style);
  for (const { family } of weights) document.fonts.load(`1em ${family}`).catch(() => {});
  return Promise.resolve();
}
