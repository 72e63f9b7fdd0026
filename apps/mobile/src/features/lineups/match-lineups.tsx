import { useTeamNews } from "@football/client/lineups";
import type { MatchDetail } from "@football/domain/api/matches";
import { useWideColumn } from "@football/ui/centred-column";
import { IconButton } from "@football/ui/icon-button";
import { Skeleton } from "@football/ui/skeleton";
import { Column, Row } from "@football/ui/stack";
import List from "lucide-react-native/icons/list";
import Pencil from "lucide-react-native/icons/pencil";
import Shirt from "lucide-react-native/icons/shirt";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { QueryView } from "../../components/query-view";
import { useNames } from "../../i18n/use-names";
import { canDraw, Elevens } from "./elevens";
import { hasChanged, LineupsHeading, type Stage } from "./lineups-heading";
import { NotAnnounced } from "./not-announced";
import { OwnXiCard } from "./own-xi/own-xi-card";
import { OwnXiEditor } from "./own-xi/own-xi-editor";
import { OwnXiResult } from "./own-xi/own-xi-result";
import { usePlayerSheet } from "./player-sheet";
import { MatchHeadlines } from "./selections/match-headlines";
import { ShareLineup } from "./share/share-lineup";
import { asNow, isGuessed, type Side, sidesOf } from "./sides";
import { TeamDetails } from "./team-details";
import { useLayer } from "./use-layer";
import { usePrefersList } from "./use-prefers-list";

/** From this width both elevens stand side by side. */
const WIDE_SCREEN = 768;

export function MatchLineups({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation("lineups");
  const names = useNames();
  const news = useTeamNews(match);
  const prefersList = usePrefersList();
  const [listChoice, setListChoice] = useState<boolean>();
  const [stage, setStage] = useState<Stage>("start");
  const [editedId, setEditedId] = useState<string>();

  const over = match.status === "finished";
  const sides = sidesOf(match, news.data);
  const absences = news.data?.absences ?? [];
  const { open, sheet } = usePlayerSheet(sides);
  const { layer, chips } = useLayer(sides);
  const asList = listChoice ?? prefersList;
  const wide = useWindowDimensions().width >= WIDE_SCREEN && !asList && sides.every(canDraw);
  useWideColumn(wide);
  const hasEleven = sides.some(({ eleven }) => eleven);
  const latest = stage === "latest" && sides.some(hasChanged);
  const isNews = match.status === "scheduled" && match.lineups.length > 0;
  const awaitsNews = match.status === "scheduled" && !hasEleven && news.data === undefined;
  // The announcement closes the editor.
  const edited = sides.filter(isGuessed).find(({ team }) => team.id === editedId);
  const edit = ({ team }: Side): void => setEditedId(team.id);

  function actionFor(side: Side): ReactNode {
    if (side.probable) {
      const label = t("own.edit", { team: names.team(side.team) });
      return (
        <IconButton
          testID="edit-own-xi"
          icon={Pencil}
          label={label}
          color="link"
          onPress={() => edit(side)}
        />
      );
    }
    if (side.lineup?.layout === "incomplete") return null;
    const title = !latest ? "start" : over ? "end" : "now";
    return <ShareLineup match={match} side={side} title={title} />;
  }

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
      <OwnXiResult match={match} />
      {isNews && <MatchHeadlines match={match} />}
      {hasEleven && (
        <Row gap="$sm">
          <LineupsHeading sides={sides} over={over} stage={stage} onChange={setStage} />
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
      {chips}
      <Elevens
        sides={latest ? sides.map(asNow) : sides}
        asList={asList}
        layer={layer}
        wide={wide}
        action={actionFor}
        onOpen={open}
      />
      <OwnXiCard match={match} sides={sides} onEdit={edit} />
      {!isNews && hasEleven && <MatchHeadlines match={match} />}
      <Column gap="$md" flexDirection={wide ? "row" : "column"}>
        {sides.map((side) => (
          <TeamDetails
            key={side.team.id}
            side={side}
            absences={absences.filter(({ teamId }) => teamId === side.team.id)}
            layer={layer}
            wide={wide}
            over={over}
            onOpen={open}
          />
        ))}
      </Column>
      {sheet}
      {edited && (
        <OwnXiEditor
          match={match}
          side={edited}
          absences={absences}
          onClose={() => setEditedId(undefined)}
        />
      )}
    </Column>
  );
}
