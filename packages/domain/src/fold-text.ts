// Letters that Unicode does not split into a base letter and an accent.
const plainLetters: Record<string, string> = {
  ø: "o",
  ı: "i",
  ł: "l",
  đ: "d",
  ð: "d",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
};

/** Lower case without accents, for comparing names as people type them. */
export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/[øıłđðßæœþ]/g, (letter) => plainLetters[letter] ?? letter);
}

export function foldedWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}
