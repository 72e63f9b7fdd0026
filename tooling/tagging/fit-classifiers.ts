import { createModel, type Model } from "@football/server/platform/linear-model";
import { link, linkTeams } from "@football/server/press/tagging/linker/link";
import type { NameUsage } from "@football/server/press/tagging/linker/name-usage";
import { playerCandidates } from "@football/server/press/tagging/linker/player-evidence";
import type { Reading } from "@football/server/press/tagging/linker/reading";
import { EVENT_PREFIX, SPORT_PREFIX } from "@football/server/press/tagging/sport";
import { teamCandidates } from "@football/server/press/tagging/linker/team-evidence";
import { createReader, type Learned } from "@football/server/press/tagging/tagger";
import { LOOSE_PAIR, NAME_PREFIX, topicFeatures } from "@football/server/press/tagging/topic";
import type { TaggingCatalog } from "@football/server/press/tagging/types";
import { fitLogistic, type Example, type Fitting } from "./fit-logistic";
import { abbreviated, textOf, type ArticleRow } from "./material";
import { priors } from "./priors";
import { tally } from "./tally";

const linkFitting: Fitting = { leastUses: 3, penaltyOf: () => 2 };
const topicFitting: Fitting = {
  leastUses: 3,
  steps: 800,
  // Words are many and each is rare, so they are trusted less than the "#" signs that sum them up.
  penaltyOf: (name) => (name.includes(LOOSE_PAIR) ? 8 : name.startsWith("#") ? 2 : 5),
};

const sportFitting: Fitting = {
  ...topicFitting,
  // The priors know more of the signs than a few hundred articles on other sports can teach.
  penaltyOf: (name) =>
    name.startsWith(SPORT_PREFIX) && !name.startsWith(SPORT_PREFIX + EVENT_PREFIX) ? 10 : 5,
  priors: priors.football,
};
/** Chosen by cross-validation over days, to hide about 1.5% of football. */
const OTHER_NEWS_WEIGHT = 2.5;

/**
 * Eases the penalty on a feature that is far commoner on one side, as naive Bayes would measure it,
 * and stiffens it on one that is not. It keeps small words from outvoting the telling ones.
 */
function penaltyByContrast(examples: readonly Example[]): Fitting["penaltyOf"] {
  const sharesAmong = (side: boolean): ((feature: string) => number) => {
    const uses = examples.flatMap(({ features, positive }) => (positive === side ? features : []));
    const counts = tally(uses);
    return (feature) => ((counts.get(feature) ?? 0) + 1) / uses.length;
  };
  const [inFavour, against] = [sharesAmong(true), sharesAmong(false)];
  return (feature) => {
    const contrast = Math.abs(Math.log(inFavour(feature) / against(feature)));
    return topicFitting.penaltyOf(feature) / ((1 + contrast) / 2) ** 2;
  };
}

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
    [...linked, ...rows.filter(({ general }) => general)].flatMap((row) =>
      teamExamples(read(textOf(row)), row),
    ),
    { ...linkFitting, priors: priors.team },
  );
  const teamModel = createModel(team);
  const player = fitLogistic(
    linked
      .filter(({ players }) => players)
      .flatMap((row) => [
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
  const examplesOf = (
    labelOf: (row: ArticleRow) => boolean | undefined,
    ...ignored: string[]
  ): Example[] =>
    topics.flatMap(({ row, features }) => {
      const positive = labelOf(row);
      const kept = features.filter((each) => !ignored.some((prefix) => each.startsWith(prefix)));
      return positive === undefined ? [] : { features: kept, positive };
    });
  const sports = examplesOf(({ football, sportHeldOut }) =>
    sportHeldOut ? undefined : football,
  ).map((example) => ({ ...example, weight: example.positive ? 1 : OTHER_NEWS_WEIGHT }));
  const sides = examplesOf(({ football, women }) => (football ? women : undefined), SPORT_PREFIX);
  const categories = examplesOf(
    ({ football, category }) =>
      football === false || !category ? undefined : category === "transfer",
    SPORT_PREFIX,
    NAME_PREFIX,
  );
  return {
    team,
    player,
    football: fitLogistic(sports, sportFitting),
    women: fitLogistic(sides, { ...topicFitting, priors: priors.women }),
    transfer: fitLogistic(categories, {
      ...topicFitting,
      penaltyOf: penaltyByContrast(categories),
      priors: priors.transfer,
    }),
  };
}
