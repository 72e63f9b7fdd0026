import { serverNow } from "@football/client/server-clock";
import type { Match } from "@football/domain/api/matches";
import { currentRound, roundsOf } from "@football/domain/rounds";
import { IconButton } from "@football/ui/icon-button";
import { ScrollBody } from "@football/ui/screen";
import { Select } from "@football/ui/select";
import { Column, Row } from "@football/ui/stack";
import { router, useLocalSearchParams } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useNames } from "../../i18n/use-names";
import { MatchListCard } from "../matches/match-list-card";

/** One round's matches. The choice is kept in the address, so it outlasts a change of tab. */
export function Rounds({ matches }: { matches: Match[] }): ReactNode {
  const { t } = useTranslation(["competitions", "common"]);
  const names = useNames();
  const asked = useLocalSearchParams<{ round?: string }>().round;
  const [current = ""] = useState(() => currentRound(matches, serverNow()));
  const rounds = roundsOf(matches);
  const round = rounds.find((each) => each === asked) ?? current;
  const previous = rounds[rounds.indexOf(round) - 1];
  const next = rounds[rounds.indexOf(round) + 1];
  const choose = (chosen: string | undefined): void => router.setParams({ round: chosen });
  return (
    <>
      {rounds.length > 1 && (
        <Row paddingHorizontal="$sm" paddingTop="$xs">
          <IconButton
            icon={ChevronLeft}
            label={t("previousRound")}
            disabled={!previous}
            onPress={() => choose(previous)}
          />
          <Column flex={1}>
            <Select
              label={t("round")}
              closeLabel={t("common:close")}
              options={rounds.map((value) => ({
                value,
                label: names.round(value),
                note: value === current ? t("currentRound") : undefined,
              }))}
              value={round}
              onChange={choose}
            />
          </Column>
          <IconButton
            icon={ChevronRight}
            label={t("nextRound")}
            disabled={!next}
            onPress={() => choose(next)}
          />
        </Row>
      )}
      <ScrollBody key={round}>
        <MatchListCard matches={matches.filter((match) => match.round === round)} />
      </ScrollBody>
    </>
  );
}
