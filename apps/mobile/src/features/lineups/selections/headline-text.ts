import type { Headline, Selection } from "@football/domain/api/lineups";
import { knownAs } from "@football/domain/pitch-names";
import type { TFunction } from "i18next";

/** More are counted and not named. */
const MOST_NAMED = 2;
const MOST_HEADLINES = 3;

function clauseOf(t: TFunction<"lineups">, { subject, place, players }: Headline): string {
  if (place === "starting") return t("headline.fullStrength");
  const [name = "", other = ""] = players.map((player) => knownAs(player.name));
  if (subject !== "regulars") return t(`headline.${subject}.${place}`, { name });
  if (players.length > MOST_NAMED)
    return t(`headline.several.${place}`, { regulars: players.length });
  return t(`headline.${players.length === 1 ? "one" : "two"}.${place}`, { name, other });
}

/** "Top scorer Varzosa is on the bench; 3 regulars are missing". Null with nothing to say. */
export function headlineText(
  t: TFunction<"lineups">,
  { headlines, changes }: Selection,
): string | null {
  if (headlines.length === 0) {
    if (changes === null) return null;
    return changes === 0 ? t("changes.none") : t("changes.title", { count: changes });
  }
  const text = headlines
    .slice(0, MOST_HEADLINES)
    .map((headline) => clauseOf(t, headline))
    .join(t("headline.separator"));
  // A surname such as "de Jong" may open it too.
  return text.charAt(0).toUpperCase() + text.slice(1);
}
