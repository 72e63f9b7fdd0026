import type { MatchDetail } from "@football/domain/api/matches";
import { TeamBadge } from "@football/ui/avatar";
import { Card } from "@football/ui/card";
import { ListRow } from "@football/ui/list-row";
import { SectionTitle } from "@football/ui/section-title";
import { Divider } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNames } from "../../i18n/use-names";
import { openPlayer } from "../../navigation/links";
import { MatchListCard } from "../matches/match-list-card";
import { OutcomeShares } from "../matches/outcome-shares";
import { MatchNews } from "./match-news";
import { RecentForm } from "./recent-form";

const MEETINGS_SHOWN = 5;

function HeadToHead({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation("matches");
  const { homeWins: home, draws: draw, awayWins: away, matches } = match.facts.headToHead;
  const count = home + draw + away;
  return (
    <>
      <SectionTitle title={t("facts.headToHead")} />
      <Card gap="$md">
        {count > 0 && (
          <OutcomeShares
            match={match}
            shares={{ home: home / count, draw: draw / count, away: away / count }}
            counts={{ home, draw, away }}
          />
        )}
        <Text variant="caption" muted>
          {count > 0 ? t("facts.meetings", { count }) : t("facts.noMeetings")}
        </Text>
      </Card>
      {matches.length > 0 && <MatchListCard matches={matches.slice(0, MEETINGS_SHOWN)} mixed />}
    </>
  );
}

function TopScorers({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation("matches");
  const names = useNames();
  return (
    <>
      <SectionTitle title={t("facts.scorers")} />
      <Card flush>
        {match.facts.scorers.map(({ teamId, playerId, name, goals, listed }, index) => {
          const team = teamId === match.homeTeamId ? match.homeTeam : match.awayTeam;
          return (
            <ListRow
              key={`${teamId} ${playerId}`}
              title={name}
              subtitle={names.team(team)}
              leading={<TeamBadge name={team.name} imageUrl={team.badgeUrl} size={26} />}
              trailing={<Text variant="label">{t("facts.goals", { count: goals })}</Text>}
              divided={index > 0}
              onPress={listed ? () => openPlayer(playerId) : undefined}
            />
          );
        })}
      </Card>
      {match.facts.scorersPartial && (
        <Text variant="caption" muted>
          {t("facts.scorersPartial")}
        </Text>
      )}
    </>
  );
}

function Occasion({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation("matches");
  const known = (["referee", "venue"] as const).filter((fact) => match[fact]);
  if (known.length === 0) return null;
  return (
    <>
      <SectionTitle title={t("facts.occasion")} />
      <Card flush>
        {known.map((fact, index) => (
          <ListRow
            key={fact}
            title={match[fact] ?? ""}
            subtitle={t(`facts.${fact}`)}
            divided={index > 0}
          />
        ))}
      </Card>
    </>
  );
}

export function FactsTab({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation("matches");
  const { probabilities, facts } = match;
  const question = match.leg ? "facts.probabilitiesOfLeg" : "facts.probabilities";
  return (
    <>
      {probabilities && match.status !== "cancelled" && (
        <>
          <SectionTitle
            title={t(match.playSeen ? "facts.probabilitiesBefore" : question)}
            paddingTop={0}
          />
          <Card gap="$md">
            <OutcomeShares match={match} shares={probabilities} />
            <Text variant="caption" muted>
              {t("facts.probabilitiesNote")}
            </Text>
          </Card>
        </>
      )}
      <MatchNews matchId={match.id} />
      <SectionTitle title={t("facts.form")} />
      <Card gap="$md" padding="$md">
        <RecentForm team={match.homeTeam} matches={facts.homeForm} />
        <Divider />
        <RecentForm team={match.awayTeam} matches={facts.awayForm} />
      </Card>
      <HeadToHead match={match} />
      {facts.scorers.length > 0 && <TopScorers match={match} />}
      <Occasion match={match} />
    </>
  );
}
