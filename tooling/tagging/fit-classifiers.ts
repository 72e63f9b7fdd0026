import { createModel, type Model, type Weights } from "@football/server/tagging/linear-model";
import { link, linkTeams } from "@football/server/tagging/linker/link";
import type { NameUsage } from "@football/server/tagging/linker/name-usage";
import { playerCandidates } from "@football/server/tagging/linker/player-evidence";
import type { Reading } from "@football/server/tagging/linker/reading";
import { teamCandidates } from "@football/server/tagging/linker/team-evidence";
import { createReader, type ClassifierName, type Learned } from "@football/server/tagging/tagger";
import { LOOSE_PAIR, NAME_PREFIX, topicFeatures } from "@football/server/tagging/topic";
import type { TaggingCatalog } from "@football/server/tagging/types";
import { fitLogistic, type Example, type Fitting } from "./fit-logistic";
import { abbreviated, textOf, type ArticleRow } from "./material";
import { priors } from "./priors";

const linkFitting: Fitting = { leastUses: 3, penaltyOf: () => 2 };
const topicFitting: Fitting = {
  leastUses: 3,
  // Words are many and each is rare, so they are trusted less than the "#" signs that sum them up.
  penaltyOf: (name) => (name.includes(LOOSE_PAIR) ? 8 : name.startsWith("#") ? 2 : 5),
};

function teamExamples(reading: Reading, { teams = [] }: ArticleRow): Example[] {
  return [...teamCandidates(reading).values()].flatMap(({ team, features }) =>
    team.id === null ? [] : { features, positive: teams.includes(team.id) },
  );
}

function playerExamples(
  reading: Reading,
  { players = [] }: ArticleRow,
  teamModel: Model,
): Example[] {
  const teams = new Set(linkTeams(reading, teamModel).map(({ team }) => team));
  return [...playerCandidates(reading, teams).values()].map(({ player, features }) => ({
    features,
    positive: players.includes(player.id),
  }));
}

export function fitClassifiers(
  rows: readonly ArticleRow[],
  catalog: TaggingCatalog,
  usage: NameUsage,
): Learned["classifiers"] {
  const read = createReader(catalog, usage);
  const readAbbreviated = createReader(abbreviated(catalog, false), usage);
  const linked = rows.filter(({ teams, football, women }) => teams && football && !women);

  const team = fitLogistic(
    linked.flatMap((row) => teamExamples(read(textOf(row)), row)),
    { ...linkFitting, priors: priors.team },
  );
  const teamModel = createModel(team);
  const player = fitLogistic(
    linked.flatMap((row) => [
      ...playerExamples(read(textOf(row)), row, teamModel),
      // Only a catalogue of initials shows what "M. Neuer" beside "Manuel Neuer" is worth.
      ...playerExamples(readAbbreviated(textOf(row)), row, teamModel).filter(({ features }) =>
        features.includes("whole before:initial"),
      ),
    ]),
    { ...linkFitting, priors: priors.player },
  );

  const models = { team: teamModel, player: createModel(player) };
  const topics = rows.map((row) => {
    const reading = read(textOf(row));
    return { row, features: topicFeatures(reading, link(reading, models)) };
  });
  const fitTopic = (
    name: ClassifierName,
    labelOf: (row: ArticleRow) => boolean | undefined,
  ): Weights =>
    fitLogistic(
      topics.flatMap(({ row, features }) => {
        const positive = labelOf(row);
        const usable = features.filter(
          (each) => name !== "transfer" || !each.startsWith(NAME_PREFIX),
        );
        return positive === undefined ? [] : { features: usable, positive };
      }),
      { ...topicFitting, priors: priors[name] },
    );
  return {
    team,
    player,
    football: fitTopic("football", ({ football }) => football),
    women: fitTopic("women", ({ football, women }) => (football ? women : undefined)),
    transfer: fitTopic("transfer", ({ football, category }) =>
      football === false || !category ? undefined : category === "transfer",
    ),
  };
}
