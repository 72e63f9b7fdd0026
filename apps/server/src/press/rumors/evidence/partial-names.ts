import { foldedWords } from "@football/domain/fold-text";
import { addTo } from "@football/domain/groups";
import type { Named, Report } from "../move";
import { clubKey } from "../names";
import { RUMOR_WINDOW } from "./saga";

/** One subject, as far as names go. */
export interface Bearer {
  subject: string;
  reports: Report[];
  /** The fullest name that his reports give. */
  player: Named | undefined;
  /** Every word of every name that he goes by. */
  words: ReadonlySet<string>;
  clubs: ReadonlySet<string>;
}

export function bearerOf(subject: string, reports: Report[], listedNames: string[]): Bearer {
  const players = reports
    .map(({ player }) => player)
    .sort((one, other) => other.name.length - one.name.length || (one.name < other.name ? -1 : 1));
  const names = new Set([...listedNames, ...players.map(({ name }) => name)]);
  return {
    subject,
    reports,
    player: players[0],
    words: new Set([...names].flatMap((name) => foldedWords(name))),
    clubs: new Set(reports.map(({ to }) => clubKey(to))),
  };
}

function findBearer(report: Report, own: Bearer, linked: readonly Bearer[]): Bearer | undefined {
  const words = foldedWords(report.player.name);
  const club = clubKey(report.to);
  const isNear = ({ to, publishedAt }: Report): boolean =>
    Math.abs(publishedAt - report.publishedAt) <= RUMOR_WINDOW && clubKey(to) === club;
  const candidates = linked.filter(
    (other) =>
      other !== own &&
      other.words.size > words.length - Number(other.player?.id !== null) &&
      words.every((word) => other.words.has(word)) &&
      other.reports.some(isNear),
  );
  const listed = candidates.filter(({ player }) => player?.id);
  const [only, rival] = listed.length > 0 ? listed : candidates;
  return rival ? undefined : only;
}

/**
 * A headline's "Julián" is the one Julián whom other reports link with the same club. Gives, for
 * each report that names its player in part, whose report it is.
 */
export function resolvePartialNames(bearers: readonly Bearer[]): Map<Report, Bearer> {
  const unlisted = bearers.filter(({ player }) => player?.id === null);
  const byClub = new Map<string, Bearer[]>();
  for (const bearer of unlisted.length > 0 ? bearers : []) {
    for (const club of bearer.clubs) addTo(byClub, club, bearer);
  }
  const resolved = new Map<Report, Bearer>();
  for (const own of unlisted) {
    for (const report of own.reports) {
      const bearer = findBearer(report, own, byClub.get(clubKey(report.to)) ?? []);
      if (bearer) resolved.set(report, bearer);
    }
  }
  return resolved;
}
