import { useOnline } from "@football/client/connection";
import type { MatchDetail } from "@football/domain/api/matches";
import type { Prediction } from "@football/domain/api/predictions";
import type { PickWindow } from "@football/domain/pick-lock";
import type { PickedGoals } from "@football/domain/points";
import { TeamBadge } from "@football/ui/avatar";
import { Button } from "@football/ui/button";
import { Card } from "@football/ui/card";
import { SectionTitle } from "@football/ui/section-title";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../i18n/use-format";
import { useNames } from "../../../i18n/use-names";
import { useOpenSignIn } from "../../accounts/sign-in-gate";
import { useSignedIn } from "../../accounts/use-profile";
import { GoalStepper } from "../goal-stepper";
import { RulesButton } from "../rules-sheet";
import { pickText } from "../../picks/pick-text";
import { pickInForce, toSave } from "../../picks/unsent-pick";
import { ShareButton } from "../share/share-button";
import { usePickDraft } from "../use-pick-draft";
import { useSubmitPicks } from "../use-submit-picks";
import { LockLine } from "./lock-line";

const goalless: PickedGoals = { homeGoals: 0, awayGoals: 0 };
const sides = [
  { team: "homeTeam", goals: "homeGoals" },
  { team: "awayTeam", goals: "awayGoals" },
] as const;

interface SubmitAreaProps {
  match: MatchDetail;
  pick: PickedGoals;
  saved: Prediction | undefined;
  unsaved: boolean;
}

function SubmitArea({ match, pick, saved: stored, unsaved }: SubmitAreaProps): ReactNode {
  const { t } = useTranslation("predictions");
  const format = useFormat();
  const online = useOnline();
  const { submit, busy } = useSubmitPicks();
  const saved = pickInForce(stored);
  return (
    <>
      <Row gap="$sm">
        <Button
          label={t("submit")}
          flexGrow={2}
          busy={busy}
          disabled={!online || (saved !== undefined && !unsaved)}
          onPress={() => submit([toSave(match, pick, stored)])}
        />
        {saved && <ShareButton match={match} pick={saved} />}
      </Row>
      {saved && (
        <Text variant="small" weight="semibold" color={unsaved ? "$warning" : "$success"} centered>
          {unsaved
            ? t("stillSaved", { score: pickText(saved) })
            : t("savedAt", { score: pickText(saved), time: format.dayAndTime(saved.submittedAt) })}
        </Text>
      )}
      {!online && (
        <Text variant="small" color="$warning" centered>
          {t("offline")}
        </Text>
      )}
    </>
  );
}

function GuestArea(): ReactNode {
  const { t } = useTranslation("predictions");
  return (
    <>
      <Button label={t("guest.action")} onPress={useOpenSignIn()} />
      <Text variant="small" centered>
        {t("guest.hint")}
      </Text>
    </>
  );
}

interface PickCardProps {
  match: MatchDetail;
  saved: Prediction | undefined;
  window: PickWindow;
}

export function PickCard({ match, saved, window }: PickCardProps): ReactNode {
  const { t } = useTranslation("predictions");
  const names = useNames();
  const signedIn = useSignedIn();
  const open = window === "open";
  const { shown, unsaved, change } = usePickDraft(match, saved, open);
  const pick = shown ?? (open ? goalless : undefined);
  return (
    <Card gap="$md" padding="$md" paddingTop="$xs">
      <SectionTitle
        title={t("yourPrediction")}
        action={<RulesButton />}
        paddingTop={0}
        marginRight={-8}
      />
      <Row alignItems="stretch" marginHorizontal={-4}>
        {sides.map(({ team, goals }) => (
          <Column key={team} flex={1} flexBasis={0} gap="$xs" alignItems="center">
            <TeamBadge name={names.team(match[team])} imageUrl={match[team].badgeUrl} size={36} />
            <Text variant="label" flexGrow={1} paddingHorizontal="$xs" centered>
              {names.shortTeam(match[team])}
            </Text>
            <GoalStepper
              team={names.team(match[team])}
              goals={pick?.[goals]}
              disabled={!open}
              large
              onChange={(value) => change({ [goals]: value })}
            />
          </Column>
        ))}
      </Row>
      <LockLine match={match} window={window} />
      {!signedIn && <GuestArea />}
      {signedIn && open && pick && (
        <SubmitArea match={match} pick={pick} saved={saved} unsaved={unsaved} />
      )}
      {signedIn && !open && !saved && (
        <Text variant="small" centered>
          {t("notPicked")}
        </Text>
      )}
      <Text variant="caption" muted centered>
        {t("regularTimeNote")}
      </Text>
    </Card>
  );
}
