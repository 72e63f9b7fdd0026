import { filingOf } from "./filing";
import { askModel, type Answer, type LanguageModel, type Shortlist } from "./language-model";
import { committedUsage } from "./linker/name-usage";
import type { Reading } from "./linker/reading";
import { faithfulSummary } from "./summary";
import { createReader, idsOf, placeOf } from "./tagger";
import type { ArticleText, Mention, TaggingCatalog, Tags } from "./types";

/** Asks a language model about an article that the embedded tagger has read. Rejects on any fault. */
export type Refiner = (
  model: LanguageModel,
  article: ArticleText,
  embedded: Tags,
  signal: AbortSignal,
) => Promise<Tags>;

const BEARERS_OFFERED = 5;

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
  const filing = filingOf(article);
  const football = answer.football && filing !== "otherSport";
  const women = football && (answer.women || filing === "women");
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

export function createRefiner(catalog: TaggingCatalog): Refiner {
  const read = createReader(catalog, committedUsage);
  const teams = new Map(catalog.teams.map((team) => [team.id, team]));
  const players = new Map(catalog.players.map((player) => [player.id, player]));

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

  return async (model, article, embedded, signal) => {
    const offered = [...embedded.mentions, ...possibleMentions(read(article))];
    const answer = await askModel(model, { article, ...shortlistOf(offered) }, signal);
    return tagsFrom(answer, offered, embedded, article);
  };
}
