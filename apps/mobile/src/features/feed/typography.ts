/** French sets a space before : ; ! ? and inside « », where a line must not break. */
export function keepPunctuationAttached(text: string): string {
  return text.replace(/ (?=[:;!?»])/g, "\u00a0").replaceAll("« ", "«\u00a0");
}
