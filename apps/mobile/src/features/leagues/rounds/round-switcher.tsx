import { type SeasonKey, useLeagueTable } from "@football/client/league-tables";
import type { LeagueRound } from "@football/domain/api/league-tables";
import { Icon } from "@football/ui/icon";
import { IconButton } from "@football/ui/icon-button";
import { OptionSheet } from "@football/ui/option-sheet";
import { Pressable } from "@football/ui/pressable";
import { Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { showInLeague } from "../league-view";
import { useRoundWords } from "../round-words";

interface RoundSwitcherProps {
  rounds: LeagueRound[];
  round: LeagueRound;
  shown: SeasonKey;
}

const showRound = (round: string): void => showInLeague({ tab: "rounds", round });

/** Every round of the season, with its winners. */
function RoundList(props: RoundSwitcherProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation(["leagues", "common"]);
  const { title, people } = useRoundWords();
  const members = useLeagueTable(props.shown).data?.items ?? [];
  const options = props.rounds.map((round) => ({
    value: round.id,
    label: title(round),
    note:
      people(members.filter(({ userId }) => round.winnerIds.includes(userId))) ||
      t(`round.state.${round.state}`),
  }));
  return (
    <OptionSheet
      open
      label={t("tabs.rounds")}
      closeLabel={t("common:close")}
      options={options}
      value={props.round.id}
      onChange={showRound}
      onClose={props.onClose}
    />
  );
}

export function RoundSwitcher(props: RoundSwitcherProps): ReactNode {
  const { rounds, round } = props;
  const { t } = useTranslation(["leagues", "predictions"]);
  const { title, dates } = useRoundWords();
  const [listing, setListing] = useState(false);
  const state = t(`round.state.${round.state}`);
  const arrow = (side: "previous" | "following"): ReactNode => {
    const target = rounds[rounds.indexOf(round) + (side === "previous" ? -1 : 1)];
    return (
      <IconButton
        icon={side === "previous" ? ChevronLeft : ChevronRight}
        label={t(`predictions:round.${side}`)}
        disabled={!target}
        onPress={() => target && showRound(target.id)}
      />
    );
  };
  return (
    <Row>
      {arrow("previous")}
      <Pressable
        flex={1}
        alignItems="center"
        aria-expanded={listing}
        onPress={() => setListing(true)}
      >
        <Row gap="$xs" maxWidth="100%">
          <Text variant="title" centered flexShrink={1}>
            {title(round)}
          </Text>
          <Icon icon={ChevronDown} size={16} color="muted" />
        </Row>
        <Text variant="caption" muted centered>
          {round.name === null ? state : `${dates(round)} · ${state}`}
        </Text>
      </Pressable>
      {arrow("following")}
      {listing && <RoundList {...props} onClose={() => setListing(false)} />}
    </Row>
  );
}
