import { fontFiles } from "./font-files";

/** Waits for nothing: a browser draws text at once and swaps the font in. */
export function loadFonts(): Promise<void> {
  // A style sheet, unlike `document.fonts`, also reaches the copy that a share card is drawn from.
  const style = document.createElement("style");
  style.textContent = Object.entries(fontFiles)
    .map(([name, url]) => `@font-face{font-family:${name};src:url("${url}");font-display:swap}`)
    .join("");
  document.head.append(style);
  for (const name of Object.keys(fontFiles)) document.fonts.load(`1em ${name}`).catch(() => {});
  return Promise.resolve();
}
