import { useLeagueChange } from "@football/client/leagues";
import type { RoundGrid } from "@football/domain/api/league-tables";
import type { League } from "@football/domain/api/leagues";
import { Badge } from "@football/ui/badge";
import { Button } from "@football/ui/button";
import { Card } from "@football/ui/card";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { showToast } from "@football/ui/toast";
import Mail from "lucide-react-native/icons/mail";
import Megaphone from "lucide-react-native/icons/megaphone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { shareMessage } from "../../../device/links";
import { useFormat } from "../../../i18n/use-format";
import { leaguePath } from "../../../navigation/links";
import { useProfile } from "../../accounts/use-profile";
import { ChangeError } from "../change-error";
import { useRoundWords } from "../round-words";

const NAMES_SHOWN = 6;
const NAMES_IN_MESSAGE = 20;

interface ChaseProps {
  league: League;
  grid: RoundGrid;
}

function MailButton({ league, grid }: ChaseProps): ReactNode {
  const { t } = useTranslation("leagues");
  const nudge = useLeagueChange("POST /leagues/:id/rounds/:roundId/nudge");
  const count = grid.mailable;
  const used = grid.nudged || nudge.isSuccess;
  if (used || count === 0) {
    return (
      <Text variant="caption" muted>
        {used ? t("chase.used") : t("chase.nobodyMailed")}
      </Text>
    );
  }
  return (
    <>
      <ChangeError error={nudge.error} />
      <Button
        label={t("chase.mail", { count })}
        variant="outline"
        icon={Mail}
        busy={nudge.isPending}
        onPress={() => nudge.mutate({ params: { id: league.id, roundId: grid.round.id } })}
      />
    </>
  );
}

/** Who has still to pick, and the ways to remind them. */
export function ChaseCard({ league, grid }: ChaseProps): ReactNode {
  const { t } = useTranslation("leagues");
  const format = useFormat();
  const { people, title } = useRoundWords();
  const ownId = useProfile()?.id;
  const { missing, deadline, round } = grid;
  const others = missing.filter(({ userId }) => userId !== ownId);
  if (others.length === 0) return null;

  function nudge(): void {
    const lines = [
      t("chase.message", {
        league: league.name,
        round: title(round),
        names: people(others, NAMES_IN_MESSAGE),
      }),
      // "Today" would be untrue by the time that some read it.
      deadline &&
        t("toPick.deadline", { time: `${format.shortDate(deadline)}, ${format.time(deadline)}` }),
      league.inviteUrl.replace(/\/join\/\w+$/, `${leaguePath(league.id)}?tab=picks`),
    ];
    shareMessage(lines.filter(Boolean).join("\n")).then(
      (outcome) => outcome === "copied" && showToast(t("chase.copied")),
      () => showToast(t("chase.failed"), { tone: "warning" }),
    );
  }

  return (
    <Card
      gap="$md"
      padding="$md"
      role="group"
      aria-label={t("chase.title", { count: missing.length })}
    >
      <Column>
        <Text variant="title">{t("chase.title", { count: missing.length })}</Text>
        {deadline && (
          <Text variant="caption" muted>
            {t("toPick.deadline", { time: format.dayAndTime(deadline) })}
          </Text>
        )}
      </Column>
      <Row gap="$xs" flexWrap="wrap">
        {missing.slice(0, NAMES_SHOWN).map(({ userId, displayName: name, unpicked }) => (
          <Badge
            key={userId}
            tone="warning"
            maxWidth="100%"
            label={t("chase.member", { name, count: unpicked })}
          />
        ))}
        {missing.length > NAMES_SHOWN && (
          <Badge label={t("list.more", { count: missing.length - NAMES_SHOWN })} />
        )}
      </Row>
      <Button label={t("chase.nudge")} variant="outline" icon={Megaphone} onPress={nudge} />
      {league.ownerId === ownId && <MailButton league={league} grid={grid} />}
    </Card>
  );
}
