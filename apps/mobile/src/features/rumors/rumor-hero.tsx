import type { MoveParty, Rumor } from "@football/domain/api/rumors";
import { Avatar, TeamBadge } from "@football/ui/avatar";
import { Card } from "@football/ui/card";
import { Icon } from "@football/ui/icon";
import { Pressable, type PressableProps } from "@football/ui/pressable";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { openSubject } from "../../navigation/links";
import { FollowButton } from "../follows/follow-button";
import { playerTarget } from "../follows/use-follows";
import { joinFacts, useMoveWords } from "./use-move-words";

/** Only those in the catalogue have a screen to open. */
function PartyLink({
  kind,
  id,
  ...frame
}: Omit<PressableProps, "ref" | "tabIndex"> & {
  kind: "team" | "player";
  id: string | null;
}): ReactNode {
  return id === null ? (
    <Column {...frame} />
  ) : (
    <Pressable {...frame} onPress={() => openSubject(kind, id)} />
  );
}

function Club({ club, caption }: { club: MoveParty; caption: string }): ReactNode {
  const name = useMoveWords().club(club);
  return (
    <PartyLink
      kind="team"
      id={club.id}
      flex={1}
      alignItems="center"
      justifyContent="flex-start"
      gap="$sm"
    >
      <TeamBadge name={name} imageUrl={club.imageUrl} size={52} />
      <Column>
        <Text variant="caption" color="$onNavyMuted" centered>
          {caption}
        </Text>
        <Text variant="label" color="$onNavy" centered>
          {name}
        </Text>
      </Column>
    </PartyLink>
  );
}

export function RumorHero({ rumor }: { rumor: Rumor }): ReactNode {
  const { t } = useTranslation("rumors");
  const words = useMoveWords();
  const { player, from, to } = rumor;
  const fees = words.fees(rumor.fees);
  const terms = joinFacts(words.kind(rumor.kind), fees && t("page.reportedFee", { fee: fees }));
  return (
    <Card navy gap="$lg">
      <PartyLink kind="player" id={player.id} flexDirection="row" alignItems="center" gap="$md">
        <Avatar name={player.name} imageUrl={player.imageUrl} size={56} />
        <Column flex={1} gap="$xxs">
          <Text variant="heading" color="$onNavy">
            {player.name}
          </Text>
          {[words.player(rumor), terms].filter(Boolean).map((line) => (
            <Text key={line} variant="small" color="$onNavyMuted">
              {line}
            </Text>
          ))}
        </Column>
      </PartyLink>
      <Row
        alignItems="flex-start"
        gap="$xs"
        paddingVertical="$md"
        paddingHorizontal="$sm"
        borderRadius="$tile"
        backgroundColor="$navyDeep"
      >
        {from && (
          <>
            <Club club={from} caption={t("page.from")} />
            <Column height={52} justifyContent="center">
              <Icon icon={ArrowRight} size={24} color="onNavy" />
            </Column>
          </>
        )}
        <Club club={to} caption={t("page.to")} />
      </Row>
      {player.id !== null && (
        <FollowButton
          onNavy
          target={playerTarget({ id: player.id, name: player.name, photoUrl: player.imageUrl })}
        />
      )}
    </Card>
  );
}
