import type { Position, SquadMember } from "@football/domain/api/catalog";
import { Avatar } from "@football/ui/avatar";
import { Card } from "@football/ui/card";
import { ListRow } from "@football/ui/list-row";
import { SectionTitle } from "@football/ui/section-title";
import { Text } from "@football/ui/text";
import Users from "lucide-react-native/icons/users";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNames } from "../../i18n/use-names";
import { openPlayer } from "../../navigation/links";
import { FollowButton } from "../follows/follow-button";
import { playerTarget } from "../follows/use-follows";
import { NoMatchData } from "../matches/no-match-data";

const positions: (Position | null)[] = ["goalkeeper", "defender", "midfielder", "forward", null];

export function Squad({ squad }: { squad: SquadMember[] }): ReactNode {
  const { t } = useTranslation("teams");
  const names = useNames();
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
            <ListRow
              key={member.id}
              title={member.name}
              subtitle={member.nationality ? names.country(member.nationality) : undefined}
              leading={<Avatar name={member.name} imageUrl={member.photoUrl} />}
              trailing={
                <Text variant="label" muted tabular>
                  {member.number}
                </Text>
              }
              action={<FollowButton target={playerTarget(member)} compact />}
              divided={index > 0}
              onPress={() => openPlayer(member.id)}
            />
          ))}
        </Card>
      </Fragment>
    );
  });
}
