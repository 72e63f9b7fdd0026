import { useSelections } from "@football/client/lineups";
import { useRecentPick } from "@football/client/predictions";
import { useServerNow } from "@football/client/server-clock";
import type { MatchDetail } from "@football/domain/api/matches";
import { SECOND } from "@football/domain/time";
import { Button } from "@football/ui/button";
import { Card } from "@football/ui/card";
import { Text } from "@football/ui/text";
import { router } from "expo-router";
import Target from "lucide-react-native/icons/target";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSignedIn } from "../../accounts/use-profile";
import { Headlines } from "./headlines";
import { KeepOrChange } from "./keep-or-change";

const openPredict = (): void => router.setParams({ tab: "predict" });

/** What matters about the announced XIs, and the way to the pick while that is open. */
export function MatchHeadlines({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation("lineups");
  const signedIn = useSignedIn();
  const now = useServerNow(5 * SECOND);
  const open = match.status === "scheduled" && !match.playSeen && now < Date.parse(match.kickoff);
  const saved = useRecentPick(match, signedIn && open);
  const pick = signedIn && open && saved?.state !== "void" ? saved : undefined;
  const selections = (useSelections(match, match.lineups.length).data?.items ?? []).filter(
    ({ headlines, changes }) => headlines.length > 0 || (open && changes !== null),
  );
  const predict = open && <Button icon={Target} label={t("predict")} onPress={openPredict} />;
  if (match.lineups.length === 0) return predict;
  if (selections.length === 0 && !pick) return predict;
  return (
    <Card gap="$sm" padding="$md">
      <Text role="heading" aria-level={2} variant="label">
        {pick ? t("pick.question") : t(match.playSeen ? "headline.before" : "headline.title")}
      </Text>
      <Headlines match={match} selections={selections} />
      {pick ? <KeepOrChange pick={pick} onChange={openPredict} /> : predict}
    </Card>
  );
}
