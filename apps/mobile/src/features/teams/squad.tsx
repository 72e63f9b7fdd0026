import { useTeamAbsences } from "@football/client/lineups";
import type { Position, SquadMember } from "@football/domain/api/catalog";
import type { Absence } from "@football/domain/api/lineups";
import { Avatar } from "@football/ui/avatar";
import { Card } from "@football/ui/card";
import { Icon } from "@football/ui/icon";
import { ListRow } from "@football/ui/list-row";
import { SectionTitle } from "@football/ui/section-title";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import Users from "lucide-react-native/icons/users";
import X from "lucide-react-native/icons/x";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNames } from "../../i18n/use-names";
import { openPlayer } from "../../navigation/links";
import { FollowButton } from "../follows/follow-button";
import { playerTarget } from "../follows/use-follows";
import { useAbsenceText } from "../lineups/absence";
import { NoMatchData } from "../matches/no-match-data";

const positions: (Position | null)[] = ["goalkeeper", "defender", "midfielder", "forward", null];

function AbsenceDot({ status }: Pick<Absence, "status">): ReactNode {
  const missing = status === "missing";
  return (
    <Column
      aria-hidden
      position="absolute"
      right={-5}
      bottom={-3}
      padding={2}
      borderRadius="$round"
      backgroundColor={missing ? "$danger" : "$warning"}
    >
      <Icon icon={missing ? X : CircleQuestionMark} size={14} color="background" />
    </Column>
  );
}

interface MemberProps {
  member: SquadMember;
  absence: Absence | undefined;
  divided: boolean;
}

function Member({ member, absence, divided }: MemberProps): ReactNode {
  const { t } = useTranslation("lineups");
  const names = useNames();
  const absenceText = useAbsenceText();
  const country = member.nationality ? names.country(member.nationality) : undefined;
  return (
    <ListRow
      title={member.name}
      subtitle={
        absence ? `${t(`absences.${absence.status}`)} · ${absenceText(absence, true)}` : country
      }
      leading={
        <Column position="relative">
          <Avatar name={member.name} imageUrl={member.photoUrl} />
          {absence && <AbsenceDot status={absence.status} />}
        </Column>
      }
      trailing={
        <Text variant="label" muted tabular>
          {member.number}
        </Text>
      }
      action={<FollowButton target={playerTarget(member)} compact />}
      divided={divided}
      onPress={() => openPlayer(member.id)}
    />
  );
}

export function Squad({ teamId, squad }: { teamId: string; squad: SquadMember[] }): ReactNode {
  const { t } = useTranslation("teams");
  const absences = useTeamAbsences(teamId).data?.items;
  if (squad.length === 0)
    return <NoMatchData icon={Users} title={t("noSquad.title")} hint={t("noSquad.hint")} />;

  return positions.map((position) => {
    const members = squad.filter((member) => member.position === position);
    if (members.length === 0) return null;
    return (
      <Fragment key={position}>
        <SectionTitle title={t(`squad.${position ?? "others"}`)} />
        <Card flush>
          {members.map((member, index) => (
            <Member
              key={member.id}
              member={member}
              absence={absences?.find(({ playerId }) => playerId === member.id)}
              divided={index > 0}
            />
          ))}
        </Card>
      </Fragment>
    );
  });
}
