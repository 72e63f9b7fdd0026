import type { MatchDetail, MatchEvent } from "@football/domain/api/matches";
import { writeMinute } from "@football/domain/match-clock";
import { TeamBadge } from "@football/ui/avatar";
import { Ball } from "@football/ui/ball";
import { Card } from "@football/ui/card";
import { EmptyState } from "@football/ui/empty-state";
import { Icon } from "@football/ui/icon";
import { SegmentedTabs } from "@football/ui/segmented-tabs";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import ChartBar from "lucide-react-native/icons/chart-bar";
import Crosshair from "lucide-react-native/icons/crosshair";
import FlagTriangleRight from "lucide-react-native/icons/flag-triangle-right";
import Hand from "lucide-react-native/icons/hand";
import Megaphone from "lucide-react-native/icons/megaphone";
import RectangleVertical from "lucide-react-native/icons/rectangle-vertical";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { isGoal } from "./goals";
import { UnbrokenScores } from "./unbroken-scores";

const MARK_SIZE = 18;

const subjectIcons = { shot: Crosshair, save: Hand, corner: FlagTriangleRight, summary: ChartBar };
const extents = ["key", "all"] as const;

function EventMark({ type, subject }: Pick<MatchEvent, "type" | "subject">): ReactNode {
  switch (type) {
    case "yellow":
    case "red":
      return <Icon icon={RectangleVertical} size={MARK_SIZE} color={`${type}Card`} filled />;
    case "sub":
      return <Icon icon={ArrowUpDown} size={MARK_SIZE} color="info" />;
    case "commentary":
      return (
        <Icon icon={subject ? subjectIcons[subject] : Megaphone} size={MARK_SIZE} color="muted" />
      );
    default:
      return <Ball size={MARK_SIZE} ownGoal={type === "own_goal"} />;
  }
}

function Line({
  event,
  match,
  divided,
}: {
  event: MatchEvent;
  match: MatchDetail;
  divided: boolean;
}): ReactNode {
  const minute = writeMinute(event);
  const team = [match.homeTeam, match.awayTeam].find(({ id }) => id === event.teamId);
  return (
    <Row
      role="listitem"
      gap="$sm"
      paddingVertical={10}
      paddingLeft="$xs"
      paddingRight="$md"
      borderTopWidth={divided ? 1 : 0}
      borderColor="$divider"
      backgroundColor={isGoal(event) ? "$highlight" : undefined}
    >
      <Column minWidth={46} alignItems="center" gap="$xxs">
        <EventMark type={event.type} subject={event.subject} />
        {minute ? (
          <Text variant="caption" weight="semibold" muted tabular>
            {minute}
          </Text>
        ) : null}
      </Column>
      <UnbrokenScores
        text={event.text}
        variant="small"
        weight={isGoal(event) ? "semibold" : "regular"}
      />
      {team && <TeamBadge name={team.name} imageUrl={team.badgeUrl} size={20} />}
    </Row>
  );
}

export function CommentaryTab({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation("matches");
  // Chosen once, so that the final whistle takes no line from under the reader.
  const [extent, setExtent] = useState<(typeof extents)[number]>(
    match.status === "finished" ? "key" : "all",
  );
  if (match.events.length === 0) {
    const hint = t(match.status === "scheduled" ? "commentary.upcoming" : "commentary.missing");
    return <EmptyState icon={Megaphone} title={t("commentary.empty")} hint={hint} />;
  }
  const keyMoments = match.events.filter(({ keyMoment, subject }) => keyMoment ?? !subject);
  const canShorten = keyMoments.length > 0 && keyMoments.length < match.events.length;
  const shown = canShorten && extent === "key" ? keyMoments : match.events;
  // During play a goal's event often follows the score by a moment.
  const lacksGoals =
    match.status === "finished" &&
    match.events.filter(isGoal).length < (match.homeScore ?? 0) + (match.awayScore ?? 0);
  return (
    <>
      {canShorten && (
        <SegmentedTabs
          label={t("commentary.extent.label")}
          options={extents.map((value) => ({ value, label: t(`commentary.extent.${value}`) }))}
          value={extent}
          onChange={setExtent}
        />
      )}
      <Card flush role="list">
        {[...shown].reverse().map((event, index) => (
          <Line key={event.id} event={event} match={match} divided={index > 0} />
        ))}
      </Card>
      {lacksGoals && (
        <Text variant="caption" muted>
          {t("commentary.goalsMissing")}
        </Text>
      )}
    </>
  );
}
