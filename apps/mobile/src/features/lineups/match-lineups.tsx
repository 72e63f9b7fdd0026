import { useTeamNews } from "@football/client/lineups";
import type { MatchDetail } from "@football/domain/api/matches";
import { cameOn } from "@football/domain/lineup-on-pitch";
import { useWideColumn } from "@football/ui/centred-column";
import { Chips } from "@football/ui/chips";
import { IconButton } from "@football/ui/icon-button";
import { SegmentedTabs } from "@football/ui/segmented-tabs";
import { Skeleton } from "@football/ui/skeleton";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { space } from "@football/ui/theme";
import List from "lucide-react-native/icons/list";
import Shirt from "lucide-react-native/icons/shirt";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { QueryView } from "../../components/query-view";
import { canDraw, Elevens } from "./elevens";
import { type Layer, layersOf } from "./layers";
import { NotAnnounced } from "./not-announced";
import { OwnXiCard } from "./own-xi/own-xi-card";
import { OwnXiResult } from "./own-xi/own-xi-result";
import { usePlayerSheet } from "./player-sheet";
import { MatchHeadlines } from "./selections/match-headlines";
import { ShareLineup } from "./share/share-lineup";
import { asNow, type Side, sidesOf } from "./sides";
import { TeamDetails } from "./team-details";
import { usePrefersList } from "./use-prefers-list";

/** From this width both elevens stand side by side. */
const WIDE_SCREEN = 768;

type Moment = "start" | "latest";

function hasChanged({ lineup }: Side): boolean {
  const left = lineup?.starters.some((p) => p.offMinute !== null || p.sentOffMinute !== null);
  return Boolean(left || lineup?.subs.some(cameOn));
}

interface HeadingProps {
  sides: Side[];
  over: boolean;
  moment: Moment;
  onChange: (moment: Moment) => void;
}

function Heading({ sides, over, moment, onChange }: HeadingProps): ReactNode {
  const { t } = useTranslation("lineups");
  const guessed = sides.some(({ probable }) => probable);
  return (
    <Column flex={1}>
      {sides.some(hasChanged) ? (
        <SegmentedTabs
          label={t("view.label")}
          value={moment}
          onChange={onChange}
          options={[
            { value: "start", label: t("view.start") },
            { value: "latest", label: over ? t("view.end") : t("view.now") },
          ]}
        />
      ) : (
        <Text role="heading" aria-level={2} variant="title">
          {sides.some(({ lineup }) => lineup) ? t("view.start") : t("probable.title")}
        </Text>
      )}
      {guessed && (
        <Text variant="caption" muted>
          {t("probable.hint")}
        </Text>
      )}
    </Column>
  );
}

/** The chosen layer, or the usual one while that has nothing to show, and the chips that choose. */
function useLayer(sides: Side[]): { layer: Layer; chips: ReactNode } {
  const { t } = useTranslation("lineups");
  const [choice, setChoice] = useState<Layer>();
  const layers = layersOf(sides);
  const layer = layers.find((each) => each === choice) ?? layers[0] ?? "match";
  const rated = sides.some(({ lineup }) => lineup?.starters.some(({ rating }) => rating !== null));
  const begun = sides.some(({ lineup }) =>
    lineup?.starters.some(({ minutes }) => minutes !== null),
  );
  const matchName = rated ? "rating" : begun ? "events" : "match";
  const options = layers.map((value) => ({
    value,
    label: t(`layers.${value === "match" ? matchName : value}`),
  }));
  return {
    layer,
    chips: layers.length > 1 && (
      <Column marginHorizontal={-space.lg} marginVertical={-space.xs}>
        <Chips label={t("layers.label")} options={options} value={layer} onChange={setChoice} />
      </Column>
    ),
  };
}

export function MatchLineups({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation("lineups");
  const news = useTeamNews(match);
  const prefersList = usePrefersList();
  const [listChoice, setListChoice] = useState<boolean>();
  const [moment, setMoment] = useState<Moment>("start");

  const over = match.status === "finished";
  const sides = sidesOf(match, news.data);
  const absences = news.data?.absences ?? [];
  const { open, sheet } = usePlayerSheet(sides);
  const { layer, chips } = useLayer(sides);
  const asList = listChoice ?? prefersList;
  const wide = useWindowDimensions().width >= WIDE_SCREEN && !asList && sides.every(canDraw);
  useWideColumn(wide);
  const hasEleven = sides.some(({ eleven }) => eleven);
  const latest = moment === "latest" && sides.some(hasChanged);
  const isNews = match.status === "scheduled" && match.lineups.length > 0;
  const awaitsNews = match.status === "scheduled" && !hasEleven && news.data === undefined;

  return (
    <Column gap="$md">
      <NotAnnounced
        match={match}
        sides={sides}
        alone={!hasEleven && !awaitsNews && absences.length === 0}
      />
      {awaitsNews && (
        <QueryView query={news} skeleton={<Skeleton height={420} borderRadius="$feature" />}>
          {() => null}
        </QueryView>
      )}
      <OwnXiResult match={match} />
      {isNews && <MatchHeadlines match={match} />}
      {hasEleven && (
        <Row gap="$sm">
          <Heading sides={sides} over={over} moment={moment} onChange={setMoment} />
          {sides.some(canDraw) && (
            <IconButton
              icon={asList ? Shirt : List}
              label={asList ? t("view.pitch") : t("view.list")}
              borderRadius="$box"
              backgroundColor="$track"
              onPress={() => setListChoice(!asList)}
            />
          )}
        </Row>
      )}
      {chips}
      <Elevens
        sides={latest ? sides.map(asNow) : sides}
        asList={asList}
        layer={layer}
        wide={wide}
        action={(side) =>
          side.lineup &&
          side.lineup.layout !== "incomplete" && (
            <ShareLineup
              match={match}
              side={side}
              title={!latest ? "start" : over ? "end" : "now"}
            />
          )
        }
        onOpen={open}
      />
      <OwnXiCard match={match} sides={sides} absences={absences} />
      {!isNews && hasEleven && <MatchHeadlines match={match} />}
      <Column gap="$md" flexDirection={wide ? "row" : "column"}>
        {sides.map((side) => (
          <TeamDetails
            key={side.team.id}
            side={side}
            absences={absences.filter(({ teamId }) => teamId === side.team.id)}
            layer={layer}
            wide={wide}
            over={over}
            onOpen={open}
          />
        ))}
      </Column>
      {sheet}
    </Column>
  );
}
