import type { PastSeason } from "@football/domain/api/league-tables";
import { Card } from "@football/ui/card";
import { Icon } from "@football/ui/icon";
import { ListRow } from "@football/ui/list-row";
import { SectionTitle } from "@football/ui/section-title";
import { Text } from "@football/ui/text";
import Crown from "lucide-react-native/icons/crown";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { showInLeague } from "../league-view";
import { useCompetitionsLine } from "../league-words";
import { useRoundWords } from "../round-words";

const championsOf = ({ podium }: PastSeason): PastSeason["podium"] =>
  podium.filter(({ rank }) => rank === 1);

export function ChampionCard({ past }: { past: PastSeason }): ReactNode {
  const { t } = useTranslation(["leagues", "predictions"]);
  const { people, dates } = useRoundWords();
  const competitions = useCompetitionsLine();
  const champions = championsOf(past);
  if (!champions[0]) return null;
  return (
    <Card navy gap="$xs" alignItems="center">
      <Icon icon={Crown} size={32} color="yellowCard" filled />
      <Text variant="small" color="$onNavyMuted" centered>
        {t("season.champion", { season: past.season, count: champions.length })}
      </Text>
      <Text variant="heading" color="$onNavy" centered>
        {people(champions, Infinity)}
      </Text>
      <Text variant="label" color="$onNavy" centered>
        {t("predictions:points", { count: champions[0].points })}
      </Text>
      <Text variant="caption" color="$onNavyMuted" centered>
        {`${competitions(past.competitionIds)} · ${dates(past)}`}
      </Text>
    </Card>
  );
}

/** The past seasons' champions. Each opens its season. */
export function Honours({ seasons }: { seasons: PastSeason[] }): ReactNode {
  const { t } = useTranslation("leagues");
  const { people, dates } = useRoundWords();
  if (seasons.length === 0) return null;
  return (
    <>
      <SectionTitle title={t("season.honours")} />
      <Card flush>
        {seasons.map((past, index) => (
          <ListRow
            key={past.season}
            title={people(championsOf(past)) || t("season.noChampion")}
            subtitle={`${t("season.number", { season: past.season })} · ${dates(past)}`}
            leading={<Icon icon={Crown} color="gold" filled />}
            divided={index > 0}
            onPress={() => showInLeague({ tab: "table", season: String(past.season), round: "" })}
          />
        ))}
      </Card>
    </>
  );
}
