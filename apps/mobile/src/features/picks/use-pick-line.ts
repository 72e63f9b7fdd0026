import { call } from "@football/client/call";
import { recentPicksQuery } from "@football/client/predictions";
import { countingScore, pointsFor, scoreOfPick } from "@football/domain/points";
import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useSignedIn } from "../accounts/use-profile";
import { pickText } from "./pick-text";

/** A line for an alert, such as "Your pick 2–1 · 3 points". Null without a pick, or on failure. */
export function usePickLine(): (matchId: string) => Promise<string | null> {
  const { t } = useTranslation("predictions");
  const queryClient = useQueryClient();
  const signedIn = useSignedIn();

  async function describe(matchId: string): Promise<string | null> {
    const { items } = await queryClient.fetchQuery({ ...recentPicksQuery, retry: false });
    const pick = items.find((item) => item.matchId === matchId);
    if (!pick || pick.state === "void") return null;
    const line = t("yourPick", { score: pickText(pick) });
    // An alert's own score may include extra time, which earns nothing.
    const match = await call("GET /matches/:id", { params: { id: matchId }, query: {} });
    const score = countingScore(match);
    if (!score) return line;
    const count = pointsFor(scoreOfPick(pick), score);
    const points =
      match.status === "finished" ? t("points", { count }) : t("asItStands", { count });
    return `${line} · ${points}`;
  }

  return async (matchId) => (signedIn ? describe(matchId).catch(() => null) : null);
}
