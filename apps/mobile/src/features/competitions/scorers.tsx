import { useScorers } from "@football/client/catalog";
import type { RouteOutput } from "@football/domain/api";
import { Avatar } from "@football/ui/avatar";
import { Card } from "@football/ui/card";
import { Chips } from "@football/ui/chips";
import { ListRow } from "@football/ui/list-row";
import { ScrollBody } from "@football/ui/screen";
import { Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import Goal from "lucide-react-native/icons/goal";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { useNames } from "../../i18n/use-names";
import { openPlayer } from "../../navigation/links";
import { NoMatchData } from "../matches/no-match-data";

const figures = ["goals", "assists"] as const;
type Figure = (typeof figures)[number];

function Leaders({
  lists,
  figure,
}: {
  lists: RouteOutput<"GET /competitions/:id/scorers">;
  figure: Figure;
}): ReactNode {
  const { t } = useTranslation("competitions");
  const names = useNames();
  const leaders = figure === "goals" ? lists.items : lists.assists;
  const { matchesCounted: counted, matchesPlayed: played } = lists;
  if (leaders.length === 0) {
    return <NoMatchData icon={Goal} title={t("scorers.none")} hint={t("scorers.noneHint")} />;
  }
  return (
    <ScrollBody>
      <Text variant="caption" muted>
        {counted < played ? t("scorers.partial", { counted, played }) : t("scorers.complete")}
      </Text>
      <Card flush>
        {leaders.map((scorer, index) => {
          const { playerId, name, photoUrl, team, penalties } = scorer;
          const rank = 1 + leaders.findIndex((each) => each[figure] === scorer[figure]);
          const fromTheSpot =
            figure === "goals" && penalties > 0 && t("scorers.penalties", { count: penalties });
          return (
            <ListRow
              key={playerId}
              title={name}
              subtitle={[names.shortTeam(team), fromTheSpot].filter(Boolean).join(" · ")}
              leading={
                <Row gap="$sm">
                  <Text variant="caption" muted tabular centered minWidth={18}>
                    {rank}
                  </Text>
                  <Avatar name={name} imageUrl={photoUrl} size={36} />
                </Row>
              }
              trailing={
                <Text variant="title" tabular>
                  {scorer[figure]}
                </Text>
              }
              divided={index > 0}
              onPress={scorer.listed ? () => openPlayer(playerId) : undefined}
            />
          );
        })}
      </Card>
    </ScrollBody>
  );
}

export function Scorers({ competitionId }: { competitionId: string }): ReactNode {
  const { t } = useTranslation("competitions");
  const [figure, setFigure] = useState<Figure>("goals");
  return (
    <>
      <Chips
        label={t("tabs.scorers")}
        options={figures.map((value) => ({ value, label: t(`scorers.${value}`) }))}
        value={figure}
        onChange={setFigure}
      />
      <QueryView query={useScorers(competitionId)}>
        {(lists) => <Leaders lists={lists} figure={figure} />}
      </QueryView>
    </>
  );
}
