import { useCompetitionMatches } from "@football/client/matches";
import { serverNow } from "@football/client/server-clock";
import type { Match } from "@football/domain/api/matches";
import { currentRound, roundsOf } from "@football/domain/rounds";
import { IconButton } from "@football/ui/icon-button";
import { ScrollBody } from "@football/ui/screen";
import { Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { useNames } from "../../i18n/use-names";
import { MatchListCard } from "../matches/match-list-card";
import { NoMatchData } from "../matches/no-match-data";

function Rounds({ matches }: { matches: Match[] }): ReactNode {
  const { t } = useTranslation("competitions");
  const names = useNames();
  const [round = "", setRound] = useState(() => currentRound(matches, serverNow()));
  const rounds = roundsOf(matches);
  const previous = rounds[rounds.indexOf(round) - 1];
  const next = rounds[rounds.indexOf(round) + 1];
  const several = rounds.length > 1;
  return (
    <>
      <Row paddingHorizontal="$sm" paddingTop="$xs">
        {several && (
          <IconButton
            icon={ChevronLeft}
            label={t("previousRound")}
            disabled={!previous}
            onPress={() => setRound(previous)}
          />
        )}
        <Text role="heading" aria-level={2} variant="title" centered flex={1}>
          {names.round(round)}
        </Text>
        {several && (
          <IconButton
            icon={ChevronRight}
            label={t("nextRound")}
            disabled={!next}
            onPress={() => setRound(next)}
          />
        )}
      </Row>
      <ScrollBody key={round}>
        <MatchListCard matches={matches.filter((match) => match.round === round)} />
      </ScrollBody>
    </>
  );
}

export function Fixtures({ competitionId }: { competitionId: string }): ReactNode {
  const { t } = useTranslation("competitions");
  return (
    <QueryView query={useCompetitionMatches(competitionId)}>
      {({ items }) =>
        items.length > 0 ? (
          <Rounds matches={items} />
        ) : (
          <NoMatchData
            icon={CalendarOff}
            title={t("noFixtures.title")}
            hint={t("noFixtures.hint")}
          />
        )
      }
    </QueryView>
  );
}
