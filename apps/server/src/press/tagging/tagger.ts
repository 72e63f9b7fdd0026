import classifierWeights from "./classifiers.weights.json" with { type: "json" };
import { footballOddsFrom } from "./circumstances";
import { filingOf } from "./filing";
import {
  createModel,
  createScorers,
  LIKELY,
  sigmoid,
  type Weights,
} from "../../platform/linear-model";
import { link, type Link } from "./linker/link";
import { committedUsage, type NameUsage } from "./linker/name-usage";
import { indexPlayers } from "./linker/player-names";
import { read, type Reading } from "./linker/reading";
import type { Range } from "./linker/spans";
import { indexTeams } from "./linker/team-names";
import { summarise } from "./summary";
import { topicFeatures } from "./topic";
import type { ArticleText, Mention, OtherName, Tagger, TaggingCatalog } from "./types";

export type ClassifierName = "team" | "player" | "football" | "women" | "transfer";

/** Everything that training produces. */
export interface Learned {
  usage: NameUsage;
  classifiers: Record<ClassifierName, Weights>;
}

/** Few articles are on women's football, so its model leans towards the men's. */
const LEAST_FOR_WOMEN = 0.4;

const committed: Learned = { usage: committedUsage, classifiers: classifierWeights };

export function createReader(
  catalog: TaggingCatalog,
  usage: NameUsage,
): (article: ArticleText) => Reading {
  const teams = indexTeams(catalog);
  const names = { teams, players: indexPlayers(catalog.players, teams.byId, usage) };
  return (article) => read(article, names, usage);
}

export function placeOf(
  { words }: Reading,
  { from, to }: Range,
): Pick<Mention, "field" | "start" | "end"> {
  const { field = "title", start = 0 } = words[from] ?? {};
  return { field, start, end: words[to - 1]?.end ?? start };
}

export function idsOf(mentions: readonly Mention[], kind: Mention["kind"]): string[] {
  return [...new Set(mentions.filter((mention) => mention.kind === kind).map(({ id }) => id))];
}

/** The embedded AI step. Build a new one when the catalogue changes. */
export function createTagger(catalog: TaggingCatalog, learned = committed): Tagger {
  const readArticle = createReader(catalog, learned.usage);
  const { team, player, ...topics } = learned.classifiers;
  const linkModels = { team: createModel(team), player: createModel(player) };
  const topicScores = createScorers([topics.football, topics.women, topics.transfer]);

  return {
    tag(article, meetingOf) {
      const reading = readArticle(article);
      const links = link(reading, linkModels);
      const features = topicFeatures(reading, links);
      const [ofFootball = 0, ofWomen = 0, ofTransfer = 0] = topicScores(features);
      const filing = filingOf(article);
      const teamIds = links.flatMap(({ kind, id }) => (kind === "team" && id) || []);
      const circumstances = footballOddsFrom({
        filing,
        beat: article.beat,
        meeting: meetingOf?.([...new Set(teamIds)]),
        hasScore: features.includes("#score"),
      });
      const football = sigmoid(ofFootball + circumstances) >= LIKELY;
      const women = football && (filing === "women" || sigmoid(ofWomen) >= LEAST_FOR_WOMEN);

      const isTag = (each: Link): each is Link & Pick<Mention, "kind" | "id"> =>
        each.id !== null && !women;
      const named = football ? links : [];
      const mentions = named.filter(isTag).map((each): Mention => {
        const { kind, id, club } = each;
        const detail = kind === "team" ? { national: !club } : { teamId: club?.id ?? null };
        return { kind, id, ...placeOf(reading, each), ...detail };
      });
      const otherNames = named
        .filter((each) => !isTag(each))
        .map((each): OtherName => ({
          kind: each.kind === "player" ? "name" : each.kind,
          ...placeOf(reading, each),
        }));
      return {
        teamIds: idsOf(mentions, "team"),
        playerIds: idsOf(mentions, "player"),
        category: football && sigmoid(ofTransfer) >= LIKELY ? "transfer" : "news",
        football,
        women,
        summary: summarise(article.title, article.text),
        mentions,
        otherNames,
      };
    },
  };
}
