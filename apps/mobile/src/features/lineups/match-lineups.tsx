import { useTeamNews } from "@football/client/lineups";
import type { MatchDetail } from "@football/domain/api/matches";
import { cameOn, playersOnPitch } from "@football/domain/lineup-on-pitch";
import { Button } from "@football/ui/button";
import { IconButton } from "@football/ui/icon-button";
import { SegmentedTabs } from "@football/ui/segmented-tabs";
import { Skeleton } from "@football/ui/skeleton";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { router } from "expo-router";
import List from "lucide-react-native/icons/list";
import Shirt from "lucide-react-native/icons/shirt";
import Target from "lucide-react-native/icons/target";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { canDraw, Elevens } from "./elevens";
import { NotAnnounced } from "./not-announced";
import { usePlayerSheet } from "./player-sheet";
import { type Side, sidesOf } from "./sides";
import { TeamDetails } from "./team-details";
import { usePrefersList } from "./use-prefers-list";

type Moment = "start" | "latest";

function asNow(side: Side): Side {
  const { lineup } = side;
  return lineup ? { ...side, eleven: { ...lineup, starters: playersOnPitch(lineup) } } : side;
}

function hasChanged({ lineup }: Side): boolean {
  const left = lineup?.starters.some((p) => p.offMinute !== null || p.sentOffMinute !== null);
  return Boolean(left || lineup?.subs.some(cameOn));
}

export function MatchLineups({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation("lineups");
  const news = useTeamNews(match);
  const prefersList = usePrefersList();
  const [listChoice, setListChoice] = useState<boolean>();
  const [moment, setMoment] = useState<Moment>("start");

  const upcoming = match.status === "scheduled";
  const over = match.status === "finished";
  const sides = sidesOf(match, upcoming ? (news.data?.probable ?? []) : []);
  const absences = news.data?.absences ?? [];
  const { open, sheet } = usePlayerSheet(sides);
  const asList = listChoice ?? prefersList;
  const hasEleven = sides.some(({ eleven }) => eleven);
  const guessed = sides.some(({ probable }) => probable);
  const switchable = sides.some(hasChanged);
  const awaitsNews = upcoming && match.lineups.length === 0 && news.data === undefined;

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
      {hasEleven && (
        <Row gap="$sm">
          <Column flex={1}>
            {switchable ? (
              <SegmentedTabs
                label={t("view.label")}
                value={moment}
                onChange={setMoment}
                options={[
                  { value: "start", label: t("view.start") },
                  { value: "latest", label: over ? t("view.end") : t("view.now") },
                ]}
              />
            ) : (
              <Text role="heading" aria-level={2} variant="title">
                {guessed && match.lineups.length === 0 ? t("probable.title") : t("view.start")}
              </Text>
            )}
            {guessed && (
              <Text variant="caption" muted>
                {t("probable.hint")}
              </Text>
            )}
          </Column>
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
      <Elevens
        sides={switchable && moment === "latest" ? sides.map(asNow) : sides}
        asList={asList}
        onOpen={open}
      />
      {hasEleven && upcoming && !match.playSeen && (
        <Button
          icon={Target}
          label={t("predict")}
          onPress={() => router.setParams({ tab: "predict" })}
        />
      )}
      {sides.map((side) => (
        <TeamDetails
          key={side.team.id}
          side={side}
          absences={absences.filter(({ teamId }) => teamId === side.team.id)}
          over={over}
          onOpen={open}
        />
      ))}
      {sheet}
    </Column>
  );
}
