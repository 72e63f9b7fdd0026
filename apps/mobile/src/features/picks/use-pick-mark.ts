import { useRecentPick } from "@football/client/predictions";
import type { Match } from "@football/domain/api/matches";
import type { Tone } from "@football/ui/theme";
import { useTranslation } from "react-i18next";
import { useSignedIn } from "../accounts/use-profile";
import { standingLabel, standingOf, toneOf } from "./pick-standing";
import { pickText } from "./pick-text";

export interface PickMark {
  label: string;
  tone: Tone;
}

/** The user's pick and its points, for a match row. All rows share one request. */
export function usePickMark(match: Match): PickMark | undefined {
  const { t } = useTranslation("predictions");
  const signedIn = useSignedIn();
  const pick = useRecentPick(match, signedIn);
  if (!signedIn || !pick) return undefined;
  const standing = standingOf(pick, match);
  const parts = [t("yourPick", { score: pickText(pick) }), standingLabel(t, standing)];
  return { label: parts.filter(Boolean).join(" · "), tone: toneOf(standing) };
}
