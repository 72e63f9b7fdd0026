import { useMatch } from "@football/client/matches";
import type { Match } from "@football/domain/api/matches";
import { Badge } from "@football/ui/badge";
import { Pressable } from "@football/ui/pressable";
import { spokenAs } from "@football/ui/spoken";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { TAP_SIZE } from "@football/ui/theme";
import type { ReactNode } from "react";
import { useFormat } from "../../i18n/use-format";
import { useLocale } from "../../i18n/use-locale";
import { useNames } from "../../i18n/use-names";
import { openMatch } from "../../navigation/links";
import { MatchCard } from "../matches/match-card";
import { useMatchWords } from "../matches/use-match-words";

function Score({ match }: { match: Match }): ReactNode {
  const names = useNames();
  const format = useFormat();
  const { score, shortStatus, tone, spoken } = useMatchWords(match);
  return (
    <Pressable
      role="link"
      {...spokenAs(spoken)}
      flexDirection="row"
      alignItems="center"
      gap="$sm"
      paddingHorizontal="$md"
      onPress={() => openMatch(match.id)}
    >
      <Column flex={1}>
        <Text variant="small" weight="semibold" tabular>
          {names.shortTeam(match.homeTeam)} {score ?? "–"} {names.shortTeam(match.awayTeam)}
        </Text>
        {match.status === "scheduled" && (
          <Text variant="micro" muted>
            {format.day(match.kickoff)}
          </Text>
        )}
      </Column>
      <Badge label={shortStatus} tone={tone} />
    </Pressable>
  );
}

/** How a headline's match stands now. It has its room before the score comes. */
export function ScoreLine({ matchId }: { matchId: string }): ReactNode {
  const { data } = useMatch(matchId, useLocale());
  return (
    <Column minHeight={TAP_SIZE + 1} borderBottomWidth={1} borderColor="$divider">
      {data && <Score match={data} />}
    </Column>
  );
}

export function ArticleMatch({ matchId }: { matchId: string }): ReactNode {
  const { data } = useMatch(matchId, useLocale());
  return data && <MatchCard match={data} />;
}
