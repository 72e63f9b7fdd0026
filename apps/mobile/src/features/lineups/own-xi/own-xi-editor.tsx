import type { Absence } from "@football/domain/api/lineups";
import type { MatchDetail } from "@football/domain/api/matches";
import {
  inFormation,
  type OwnPlayer,
  type OwnXi,
  startFrom,
  usualFormations,
  withSwap,
} from "@football/domain/own-xi";
import { halfPitchFor } from "@football/domain/pitch-geometry";
import { Button } from "@football/ui/button";
import { Chips } from "@football/ui/chips";
import { Sheet } from "@football/ui/sheet";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { COLUMN_WIDTH, space } from "@football/ui/theme";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useNames } from "../../../i18n/use-names";
import { useAppDispatch } from "../../../store/hooks";
import { xiRemoved, xiSaved } from "../../../store/own-xis";
import { Half, rowsOf, usePitchWidth } from "../pitch";
import type { GuessedSide } from "../sides";
import { Replacements } from "./replacements";
import { useSavedXi, withOwnXi } from "./use-own-xi";

interface OwnXiEditorProps {
  match: MatchDetail;
  side: GuessedSide;
  absences: Absence[];
  onClose: () => void;
}

/** Every change is saved at once, so closing it loses nothing. */
export function OwnXiEditor({ match, side, absences, onClose }: OwnXiEditorProps): ReactNode {
  const { t } = useTranslation(["lineups", "common"]);
  const dispatch = useAppDispatch();
  const team = useNames().team(side.team);
  const width = usePitchWidth(COLUMN_WIDTH);
  const [leaving, setLeaving] = useState<OwnPlayer>();
  const key = { matchId: match.id, teamId: side.team.id };
  const saved = useSavedXi(key.matchId, key.teamId);
  const ours = startFrom(side.probable);
  const xi = saved ?? ours;
  const shown = withOwnXi(side, xi);
  const title = t("own.of", { team });

  function save({ formation, starters }: OwnXi): void {
    const model = ours.starters.map(({ playerId, name }) => ({ playerId, name }));
    dispatch(xiSaved({ ...key, kickoff: match.kickoff, formation, starters, model }));
    setLeaving(undefined);
  }

  if (leaving) {
    return (
      <Sheet
        open
        title={t("own.replace", { name: leaving.name })}
        closeLabel={t("common:back")}
        onClose={() => setLeaving(undefined)}
      >
        <Replacements
          leaving={leaving}
          side={side}
          starters={shown.eleven?.starters ?? []}
          absences={absences}
          onChoose={(arriving) => save(withSwap(xi, leaving, arriving))}
        />
      </Sheet>
    );
  }

  const formations = [...new Set([ours.formation, ...usualFormations, xi.formation])];
  const footer = (
    <>
      {saved && (
        <Button
          variant="outline"
          label={t("own.remove")}
          onPress={() => dispatch(xiRemoved(key))}
        />
      )}
      <Button
        flex={1}
        label={t("own.save")}
        onPress={() => {
          save(xi);
          onClose();
        }}
      />
    </>
  );
  return (
    <Sheet open title={title} closeLabel={t("common:close")} footer={footer} onClose={onClose}>
      <Column marginHorizontal={-space.lg} marginVertical={-space.xs}>
        <Chips
          label={t("own.formation")}
          options={formations.map((value) => ({ value, label: value }))}
          value={xi.formation}
          onChange={(formation) => save(inFormation(xi, formation))}
        />
      </Column>
      <Column alignSelf="center" borderRadius="$feature" overflow="hidden">
        <Half
          side={shown}
          half={halfPitchFor(width, [rowsOf(shown)])}
          end="bottom"
          layer="match"
          label={title}
          onOpen={setLeaving}
        />
      </Column>
      <Text variant="caption" muted centered>
        {t("own.editHint")}
      </Text>
    </Sheet>
  );
}
