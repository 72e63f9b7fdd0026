import { useRecentPick } from "@football/client/predictions";
import type { Match } from "@football/domain/api/matches";
import { Badge } from "@football/ui/badge";
import Target from "lucide-react-native/icons/target";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSignedIn } from "../accounts/use-profile";
import { standingOf, toneOf } from "./points-badge";
import { pickText } from "./score-text";

/** The user's pick and its points, for a match row. Nothing without a pick. */
export function PickBadge({ match, onNavy }: { match: Match; onNavy?: boolean }): ReactNode {
  const { t } = useTranslation("predictions");
  const signedIn = useSignedIn();
  const pick = useRecentPick(match, signedIn);
  if (!signedIn || !pick) return null;

  const standing = standingOf(pick, match);
  const parts = [t("yourPick", { score: pickText(pick) })];
  if (standing.kind === "void") parts.push(t("state.void"));
  if (standing.kind === "final") parts.push(t("pts", { count: standing.points }));
  if (standing.kind === "provisional") parts.push(t("ptsNow", { count: standing.points }));
  return (
    <Badge icon={Target} label={parts.join(" · ")} tone={onNavy ? "onNavy" : toneOf(standing)} />
  );
}
