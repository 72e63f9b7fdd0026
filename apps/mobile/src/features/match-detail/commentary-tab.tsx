import type { MatchDetail, MatchEvent } from "@football/domain/api/matches";
import { writeMinute } from "@football/domain/match-clock";
import { TeamBadge } from "@football/ui/avatar";
import { Card } from "@football/ui/card";
import { EmptyState } from "@football/ui/empty-state";
import { Icon, type IconShape } from "@football/ui/icon";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ColorName } from "@football/ui/theme";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import Megaphone from "lucide-react-native/icons/megaphone";
import RectangleVertical from "lucide-react-native/icons/rectangle-vertical";
import Volleyball from "lucide-react-native/icons/volleyball";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { isGoal } from "./goals";

interface Mark {
  icon: IconShape;
  color: ColorName;
  disc: ColorName;
  filled?: boolean;
}

const goalMark: Mark = { icon: Volleyball, color: "success", disc: "successFill" };
const marks: Record<MatchEvent["type"], Mark> = {
  goal: goalMark,
  penalty_goal: goalMark,
  own_goal: { icon: Volleyball, color: "danger", disc: "dangerFill" },
  yellow: { icon: RectangleVertical, color: "yellowCard", disc: "track", filled: true },
  red: { icon: RectangleVertical, color: "redCard", disc: "track", filled: true },
  sub: { icon: ArrowUpDown, color: "info", disc: "infoFill" },
  commentary: { icon: Megaphone, color: "muted", disc: "track" },
};

function Line({
  event,
  match,
  divided,
}: {
  event: MatchEvent;
  match: MatchDetail;
  divided: boolean;
}): ReactNode {
  const { disc, ...icon } = marks[event.type];
  const team = [match.homeTeam, match.awayTeam].find(({ id }) => id === event.teamId);
  return (
    <Row
      role="listitem"
      gap={10}
      paddingVertical={10}
      paddingRight="$md"
      borderTopWidth={divided ? 1 : 0}
      borderColor="$divider"
      backgroundColor={isGoal(event) ? "$highlight" : undefined}
    >
      <Text variant="caption" weight="semibold" muted tabular textAlign="right" minWidth={44}>
        {writeMinute(event)}
      </Text>
      <Column padding="$sm" borderRadius="$round" backgroundColor={`$${disc}`}>
        <Icon {...icon} size={16} />
      </Column>
      <Text variant="small" weight={isGoal(event) ? "semibold" : "regular"} flex={1}>
        {event.text}
      </Text>
      {team && <TeamBadge name={team.name} imageUrl={team.badgeUrl} size={20} />}
    </Row>
  );
}

export function CommentaryTab({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation("matches");
  if (match.events.length === 0) {
    const hint = t(match.status === "scheduled" ? "commentary.upcoming" : "commentary.missing");
    return <EmptyState icon={Megaphone} title={t("commentary.empty")} hint={hint} />;
  }
  return (
    <Card flush role="list">
      {[...match.events].reverse().map((event, index) => (
        <Line key={event.id} event={event} match={match} divided={index > 0} />
      ))}
    </Card>
  );
}
