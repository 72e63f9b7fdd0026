import type { Absence, Lineup, PlayerRef } from "@football/domain/api/lineups";
import { cameOn } from "@football/domain/lineup-on-pitch";
import { Avatar, TeamBadge } from "@football/ui/avatar";
import { Card } from "@football/ui/card";
import { Icon } from "@football/ui/icon";
import { ListRow } from "@football/ui/list-row";
import { SectionTitle } from "@football/ui/section-title";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import Minus from "lucide-react-native/icons/circle-minus";
import Plus from "lucide-react-native/icons/circle-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNames } from "../../i18n/use-names";
import { AbsenceBadge, useAbsenceText } from "./absence";
import type { Layer } from "./layers";
import { PlayerList } from "./player-list";
import type { OpenPlayer, Side } from "./sides";

function Group({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <Column marginTop={-1} paddingBottom="$sm" borderTopWidth={1} borderColor="$divider">
      <Text
        role="heading"
        aria-level={3}
        variant="caption"
        weight="semibold"
        muted
        padding="$md"
        paddingBottom={children ? "$xs" : "$sm"}
      >
        {title}
      </Text>
      {children}
    </Column>
  );
}

function Changes({ lineup: { starters, droppedOut } }: { lineup: Lineup }): ReactNode {
  const { t } = useTranslation("lineups");
  if (droppedOut === null) return null;
  if (droppedOut.length === 0) return <Group title={t("changes.none")} />;
  const namesOf = (players: PlayerRef[]): string => players.map(({ name }) => name).join(", ");
  const newcomers = starters.filter(({ isNew }) => isNew);
  const lines = [
    { icon: Plus, color: "action", text: t("changes.in", { names: namesOf(newcomers) }) },
    { icon: Minus, color: "muted", text: t("changes.out", { names: namesOf(droppedOut) }) },
  ] as const;
  return (
    <Group title={t("changes.title", { count: newcomers.length })}>
      {lines.map(({ icon, color, text }) => (
        <Row
          key={color}
          gap="$sm"
          alignItems="flex-start"
          paddingHorizontal="$md"
          paddingVertical="$xs"
        >
          <Icon icon={icon} size={18} color={color} />
          <Text variant="small" flex={1}>
            {text}
          </Text>
        </Row>
      ))}
    </Group>
  );
}

function Bench(props: TeamDetailsProps & { lineup: Lineup }): ReactNode {
  const { side, lineup, layer, over, onOpen } = props;
  const { t } = useTranslation("lineups");
  const used = lineup.subs
    .filter(cameOn)
    .sort((a, b) => (a.onMinute ?? Infinity) - (b.onMinute ?? Infinity));
  const unused = lineup.subs.filter((sub) => !cameOn(sub));
  const waitingTitle = used.length > 0 ? t("bench.waiting") : t("bench.substitutes");
  const groups = [
    { title: t("bench.cameOn"), players: used, compact: false },
    { title: over ? t("bench.unused") : waitingTitle, players: unused, compact: true },
  ];
  return groups.map(
    ({ title, players, compact }) =>
      players.length > 0 && (
        <Group key={title} title={title}>
          <PlayerList
            label={title}
            players={players}
            side={side}
            layer={layer}
            compact={compact}
            onOpen={onOpen}
          />
        </Group>
      ),
  );
}

function Absences({ absences }: { absences: Absence[] }): ReactNode {
  const { t } = useTranslation("lineups");
  const textOf = useAbsenceText();
  if (absences.length === 0) return null;
  return (
    <Group title={t("absences.title")}>
      {absences.map((absence) => (
        <ListRow
          key={absence.playerId ?? absence.name}
          title={absence.name}
          subtitle={textOf(absence, absence.carried)}
          leading={<Avatar name={absence.name} imageUrl={absence.photoUrl} size={34} />}
          trailing={<AbsenceBadge absence={absence} />}
        />
      ))}
    </Group>
  );
}

interface TeamDetailsProps {
  side: Side;
  absences: Absence[];
  layer: Layer;
  /** Stands beside the other team's. */
  wide: boolean;
  /** The match has finished. */
  over: boolean;
  onOpen: OpenPlayer;
}

/** What stands below the pitch for one team: changes, bench, coach and absences. */
export function TeamDetails(props: TeamDetailsProps): ReactNode {
  const { side, absences, wide } = props;
  const { t } = useTranslation("lineups");
  const name = useNames().team(side.team);
  const { lineup } = side;
  const coach = lineup?.coach;
  if (!coach && !lineup?.droppedOut && !lineup?.subs.length && absences.length === 0) return null;
  return (
    <Column gap="$md" flexGrow={1} flexBasis={wide ? 0 : "auto"}>
      <SectionTitle
        title={name}
        leading={<TeamBadge name={name} imageUrl={side.team.badgeUrl} size={24} />}
      />
      <Card flush>
        {lineup && <Changes lineup={lineup} />}
        {lineup && <Bench {...props} lineup={lineup} />}
        {coach && (
          <Group title={t("coach")}>
            <ListRow
              title={coach.name}
              leading={<Avatar name={coach.name} imageUrl={coach.photoUrl} size={34} />}
            />
          </Group>
        )}
        <Absences absences={absences} />
      </Card>
    </Column>
  );
}
