import type { MatchDetail } from "@football/domain/api/matches";
import { missesOf } from "@football/domain/own-xi";
import { TeamBadge } from "@football/ui/avatar";
import { Card } from "@football/ui/card";
import { ListRow } from "@football/ui/list-row";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNames } from "../../../i18n/use-names";
import { ShareLineup } from "../share/share-lineup";
import { type GuessedSide, isGuessed, type Side } from "../sides";
import { ClubRecord } from "./club-record";
import { useSavedXi, withOwnXi } from "./use-own-xi";

interface OwnXiProps {
  match: MatchDetail;
  onEdit: (side: Side) => void;
}

function TeamRow({ match, side, onEdit }: OwnXiProps & { side: GuessedSide }): ReactNode {
  const { t } = useTranslation("lineups");
  const team = useNames().team(side.team);
  const saved = useSavedXi(match.id, side.team.id);
  const count = saved && missesOf(saved.starters, side.probable.starters).length;
  const difference = count ? t("own.differs", { count }) : t("own.same");
  return (
    <Column>
      <ListRow
        divided
        title={t(saved ? "own.of" : "own.make", { team })}
        subtitle={saved && `${saved.formation} · ${difference}`}
        leading={<TeamBadge name={team} imageUrl={side.team.badgeUrl} size={28} />}
        action={saved && <ShareLineup match={match} side={withOwnXi(side, saved)} title="own" />}
        onPress={() => onEdit(side)}
      />
      <ClubRecord teamId={side.team.id} paddingHorizontal="$md" paddingBottom="$sm" />
    </Column>
  );
}

/** The way into the fan's own XI, for each team that has not announced. */
export function OwnXiCard({ sides, ...props }: OwnXiProps & { sides: Side[] }): ReactNode {
  const { t } = useTranslation("lineups");
  const guessed = sides.filter(isGuessed);
  if (guessed.length === 0) return null;
  return (
    <Card flush>
      <Column padding="$md" gap="$xxs">
        <Text role="heading" aria-level={2} variant="title">
          {t("own.title")}
        </Text>
        <Text variant="caption" muted>
          {t("own.hint")}
        </Text>
      </Column>
      {guessed.map((side) => (
        <TeamRow key={side.team.id} side={side} {...props} />
      ))}
    </Card>
  );
}
