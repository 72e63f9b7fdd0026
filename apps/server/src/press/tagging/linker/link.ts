import { LIKELY, type Model } from "../../../platform/linear-model";
import { continuesName } from "../../../football/catalog/words";
import { playerCandidates } from "./player-evidence";
import { particles } from "./player-names";
import { looksLikeName, type Reading } from "./reading";
import { nonPlayerSurnames, type Range } from "./spans";
import { teamCandidates } from "./team-evidence";
import type { Team } from "./team-names";

/** A name in the article and what it was taken for. Only catalogue teams and players have an id. */
export interface Link extends Range {
  kind: "team" | "player" | "coach" | "name";
  id: string | null;
  probability: number;
  /** The club itself, or the player's. */
  club?: Team | undefined;
}

export interface LinkModels {
  team: Model;
  player: Model;
}

export function linkTeams(reading: Reading, model: Model): (Link & { team: Team })[] {
  return [...teamCandidates(reading)]
    .map(([{ from, to }, { team, features }]) => {
      return {
        kind: "team" as const,
        id: team.id,
        from,
        to,
        club: team.national ? undefined : team,
        probability: model(features),
        team,
      };
    })
    .filter(({ probability }) => probability >= LIKELY);
}

/** The runs of capitalised words that nothing else claimed. */
function unknownNames(reading: Reading, claimed: readonly boolean[]): Range[] {
  const { words, usage } = reading;
  const ranges: Range[] = [];
  let open: Range | undefined;
  words.forEach((word, index) => {
    if (claimed[index] || !continuesName(word)) open = undefined;
    if (claimed[index]) return;
    const isSurname = !!open && word.capital && usage.asGiven(words[index - 1]?.key ?? "") > 0;
    if (looksLikeName(reading, index) || isSurname) {
      if (open) open.to = index + 1;
      else ranges.push((open = { from: index, to: index + 1 }));
    } else if (!particles.has(word.key)) open = undefined;
  });
  return ranges;
}

/** Every name in the article, in reading order and without overlaps. */
export function link(reading: Reading, models: LinkModels): Link[] {
  const teams = linkTeams(reading, models.team);
  const players = [...playerCandidates(reading, new Set(teams.map(({ team }) => team))).values()]
    .map(({ player, from, to, features }): Link => {
      return {
        kind: "player",
        id: player.id,
        from,
        to,
        club: player.team,
        probability: models.player(features),
      };
    })
    .filter(({ probability }) => probability >= LIKELY);
  const coaches = reading.spans
    .filter(({ nonPlayer }) => nonPlayer)
    .map(({ from, to }): Link => ({ kind: "coach", id: null, from, to, probability: LIKELY }));

  const links: Link[] = [];
  const claimed = reading.words.map(() => false);
  const length = ({ from, to }: Range): number => to - from;
  const longestFirst = [...teams, ...players, ...coaches].sort(
    (one, other) => length(other) - length(one) || other.probability - one.probability,
  );
  for (const candidate of longestFirst) {
    if (claimed.slice(candidate.from, candidate.to).includes(true)) continue;
    claimed.fill(true, candidate.from, candidate.to);
    links.push(candidate);
  }
  for (const range of unknownNames(reading, claimed)) {
    const coach =
      length(range) === 1 && nonPlayerSurnames.has(reading.words[range.from]?.key ?? "");
    links.push({ ...range, kind: coach ? "coach" : "name", id: null, probability: 0 });
  }
  return links.sort((one, other) => one.from - other.from);
}
