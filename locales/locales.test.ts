import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { languageOf, languages, locales } from "@football/domain/languages";
import { describe, expect, it } from "vitest";

const here = fileURLToPath(new URL(".", import.meta.url));
const PLURAL = /_(zero|one|many|other)$/;

function flatten(value: unknown, key: string): [string, string][] {
  if (typeof value === "string") return [[key, value]];
  const separator = key.endsWith(":") ? "" : ".";
  return Object.entries(value as object).flatMap(([name, inner]) =>
    flatten(inner, key + separator + name),
  );
}

/** A locale's texts by `namespace:key`. */
function textsOf(locale: string): Map<string, string> {
  const files = readdirSync(join(here, locale)).filter((file) => file.endsWith(".json"));
  return new Map(
    files.flatMap((file) =>
      flatten(
        JSON.parse(readFileSync(join(here, locale, file), "utf8")),
        file.replace(".json", ":"),
      ),
    ),
  );
}

// A sentence for none or one may well spell the number out.
function placeholders(key: string, text: string): string[] {
  const names = [...text.matchAll(/{{\s*(\w+)/g)].map(([, name = ""]) => name);
  return [...new Set(names)].filter((name) => name !== "count" || !/_(zero|one)$/.test(key)).sort();
}

const english = textsOf("en");
const counterpart = (key: string) => english.get(key) ?? english.get(key.replace(PLURAL, "_other"));

describe.each(locales)("%s", (locale) => {
  const texts = [...textsOf(locale)];
  const keysWhere = (isWrong: (key: string, text: string) => boolean) =>
    texts.filter(([key, text]) => isWrong(key, text)).map(([key]) => key);

  it("has no empty text, and no key that English lacks", () => {
    expect(keysWhere((key, text) => text.trim() === "" || !counterpart(key))).toEqual([]);
  });

  it("loads each of its files", () => {
    const files = readdirSync(join(here, locale)).filter((file) => file.endsWith(".json"));
    const read = (file: string) => readFileSync(join(here, locale, file), "utf8");
    const imports = read("app.ts") + read("server.ts");
    expect(files.filter((file) => !imports.includes(`"./${file}"`))).toEqual([]);
  });

  it("has the same placeholders as English", () => {
    expect(
      keysWhere(
        (key, text) =>
          placeholders(key, text).join() !== placeholders(key, counterpart(key) ?? "").join(),
      ),
    ).toEqual([]);
  });

  it("uses no betting words", () => {
    const betting = /\b(bets?|betting|odds|apuestas?|cuotas?|apostas?|pari|parier|cotes?)\b/i;
    expect(keysWhere((_, text) => betting.test(text))).toEqual([]);
  });

  if (locale === languageOf(locale)) return;
  it("holds only what differs from its language", () => {
    const base = textsOf(languageOf(locale));
    expect(keysWhere((key, text) => base.get(key) === text)).toEqual([]);
  });
});

it.each(languages)("%s has every key", (language) => {
  const texts = textsOf(language);
  expect([...english.keys()].filter((key) => !texts.has(key) && !key.endsWith("_zero"))).toEqual(
    [],
  );
});

it("gives Brazilian Portuguese a form for zero, which its plural rule calls singular", () => {
  const texts = textsOf("pt");
  const singulars = [...texts].filter(([key]) => key.endsWith("_one"));
  const points = singulars.filter(([, text]) => /{{count.*}} (ponto|pt)\b/.test(text));
  expect(points.filter(([key]) => !texts.has(key.replace(PLURAL, "_zero")))).toEqual([]);
});

it("keeps French punctuation on the line of the word before it", () => {
  expect([...textsOf("fr")].filter(([, text]) => / [!?:;%»]|« /.test(text))).toEqual([]);
});

it("uses every key", () => {
  const sources = ["apps/mobile/src", "apps/server/src", "packages/domain/src"].flatMap((folder) =>
    readdirSync(join(here, "..", folder), { recursive: true, encoding: "utf8" })
      .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
      .map((file) => readFileSync(join(here, "..", folder, file), "utf8")),
  );
  const found = (pattern: RegExp) =>
    sources.flatMap((source) => [...source.matchAll(pattern)].map(([, text = ""]) => text));
  const written = new Set(found(/"([\w:.-]+)"/g));
  // `stage.${name}` stands for all keys of that shape.
  const built = found(/`(?=((?:[\w:.-]|\${[^}`]*})+)`)/g)
    .filter((template) => /^[a-z]\w*[:.]|}\.[a-z]/i.test(template))
    .map((template) => template.replace(/\${[^}]*}|\./g, (part) => (part === "." ? "\\." : ".+")))
    .map((pattern) => new RegExp(`^${pattern}$`));

  const unused = [...english.keys()].filter((key) => {
    const full = key.replace(PLURAL, "");
    const short = full.replace(/^[\w-]+:/, "");
    // A list of wordings is used by its own key.
    return [full, short, short.replace(/\.\d+$/, "")].every(
      (name) => !written.has(name) && !built.some((pattern) => pattern.test(name)),
    );
  });
  expect(unused).toEqual([]);
});
