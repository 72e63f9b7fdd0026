import { sportAsFiled } from "./filing";
import { askModel, type Answer, type LanguageModel, type Shortlist } from "./language-model";
import { committedUsage } from "./linker/name-usage";
import type { Reading } from "./linker/reading";
import { faithfulSummary } from "./summary";
import { createReader, createTagger, idsOf, placeOf } from "./tagger";
import type { ArticleText, Mention, TaggingCatalog, Tags } from "./types";

export type { LanguageModel };

export interface TaggingStep {
  /** Never rejects. */
  tag(article: ArticleText, signal?: AbortSignal): Promise<Tags>;
}

const BEARERS_OFFERED = 5;
// A model that hangs would otherwise cost every article its whole timeout.
const FAILURES_BEFORE_REST = 3;
const ARTICLES_RESTED = 50;

/** Everyone whom the article's names could mean, each with the words that could mean him. */
function possibleMentions(reading: Reading): Mention[] {
  const teamsNamed = new Set(reading.spans.flatMap(({ teams }) => teams.map(({ team }) => team)));
  return reading.spans.flatMap((span) => {
    const place = placeOf(reading, span);
    const teams = span.teams.flatMap(({ team: { id, national } }): Mention[] =>
      id === null ? [] : [{ kind: "team", id, national, ...place }],
    );
    const players = span.players
      .map(({ player }) => ({
        player,
        clubNamed: Number(!!player.team && teamsNamed.has(player.team)),
      }))
      .sort(
        (one, other) =>
          other.clubNamed - one.clubNamed || other.player.use.count - one.player.use.count,
      )
      .slice(0, BEARERS_OFFERED)
      .map(({ player }): Mention => ({
        kind: "player",
        id: player.id,
        teamId: player.team?.id ?? null,
        ...place,
      }));
    return [...teams, ...players];
  });
}

function overlaps(one: Omit<Mention, "kind" | "id">, other: Omit<Mention, "kind" | "id">): boolean {
  return one.field === other.field && one.start < other.end && other.start < one.end;
}

/** Only what was offered can be chosen, so neither the model nor an article can invent a tag. */
function tagsFrom(answer: Answer, offered: Mention[], embedded: Tags, article: ArticleText): Tags {
  const { football, women } = sportAsFiled(article, answer);
  const chosen = offered.filter(
    ({ kind, id }) =>
      football && !women && (kind === "team" ? answer.teamIds : answer.playerIds).includes(id),
  );
  const mentions = chosen
    .filter(
      (mention, index) => !chosen.slice(0, index).some((earlier) => overlaps(earlier, mention)),
    )
    .sort(
      (one, other) =>
        Number(one.field === "text") - Number(other.field === "text") || one.start - other.start,
    );
  return {
    teamIds: idsOf(mentions, "team"),
    playerIds: idsOf(mentions, "player"),
    category: football ? answer.category : "news",
    football,
    women,
    summary: faithfulSummary(answer.summary, article) ?? embedded.summary,
    mentions,
    otherNames: embedded.otherNames?.filter(
      (name) => !mentions.some((mention) => overlaps(mention, name)),
    ),
  };
}

/** The AI step with a language model, and the embedded tagger to serve whenever the model fails. */
export function createTaggingStep(catalog: TaggingCatalog, model: LanguageModel): TaggingStep {
  const tagger = createTagger(catalog);
  const read = createReader(catalog, committedUsage);
  const teams = new Map(catalog.teams.map((team) => [team.id, team]));
  const players = new Map(catalog.players.map((player) => [player.id, player]));
  let failures = 0;
  let resting = 0;

  function shortlistOf(offered: Mention[]): Shortlist {
    return {
      teams: idsOf(offered, "team")
        .flatMap((id) => teams.get(id) ?? [])
        .map(({ id, name, country }) => ({ id, name, country })),
      players: idsOf(offered, "player")
        .flatMap((id) => players.get(id) ?? [])
        .map(({ id, name, fullName, teamId }) => ({
          id,
          name: fullName ?? name,
          club: teams.get(teamId ?? "")?.name ?? null,
        })),
    };
  }

  return {
    async tag(article, signal) {
      const embedded = tagger.tag(article);
      if (resting > 0) {
        resting--;
        return embedded;
      }
      const offered = [...embedded.mentions, ...possibleMentions(read(article))];
      try {
        const answer = await askModel(model, { article, ...shortlistOf(offered) }, signal);
        failures = 0;
        return tagsFrom(answer, offered, embedded, article);
      } catch (error) {
        if (signal?.aborted) return embedded;
        if (++failures >= FAILURES_BEFORE_REST) resting = ARTICLES_RESTED;
        model.onFailure(error);
        return embedded;
      }
    },
  };
}
