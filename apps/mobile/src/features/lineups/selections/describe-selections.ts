import { call } from "@football/client/call";
import type { Alert } from "@football/domain/api/alerts";
import { i18n } from "../../../i18n/i18n";
import { createNames } from "../../../i18n/names";
import { headlineText } from "./headline-text";

/** A line for each team whose XI is worth a word. None on failure, so that the alert still comes. */
export async function describeSelections({
  matchId,
  homeTeam,
  awayTeam,
}: Alert): Promise<string[]> {
  const t = i18n.getFixedT(null, "lineups");
  const names = createNames(i18n.getFixedT(null, "names"));
  const { items } = await call("GET /matches/:id/selections", { params: { id: matchId } }).catch(
    () => ({ items: [] }),
  );
  return items.flatMap((selection) => {
    const text = headlineText(t, selection);
    const team = names.shortTeam(selection.teamId === homeTeam.id ? homeTeam : awayTeam);
    return text === null ? [] : t("headline.ofTeam", { team, text });
  });
}
