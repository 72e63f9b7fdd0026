// The provider may issue a fixture again under a new id. The match keeps the id that it first had,
// and with it its picks, links and bells, while `providerId` says which one is followed.
import type { MatchStatus } from "@football/domain/api/matches";
import { pairingChange } from "@football/domain/pairing";
import { DAY } from "@football/domain/time";
import type { MatchRow } from "../football/matches/tables";
import type { Database } from "../platform/database/schema";
import type { MatchReport } from "../provider/reports";

const columns = [
  "id",
  "competitionId",
  "season",
  "round",
  "homeTeamId",
  "awayTeamId",
  "kickoff",
  "status",
] as const;
type Fixture = Pick<MatchRow, (typeof columns)[number]>;

/** Of two ids for one match, the one that has come further is followed. */
const progress: Record<MatchStatus, number> = {
  cancelled: 0,
  postponed: 1,
  scheduled: 2,
  live: 3,
  halftime: 3,
  finished: 3,
};

function fixtureOf(report: MatchReport): Fixture {
  const { homeTeam, awayTeam, state } = report;
  const status = state?.status ?? "scheduled";
  return { ...report, homeTeamId: homeTeam.id, awayTeamId: awayTeam.id, status };
}

function isOff({ status }: Fixture): boolean {
  return progress[status] < progress.scheduled;
}

/** A round can hold the same teams twice: in the legs of a tie, and rarely at the same ground. */
function isSameMatch(known: Fixture, stranger: Fixture, isLeftOut: boolean): boolean {
  const change = pairingChange(known, stranger);
  const isSameRound = (["competitionId", "season", "round"] as const).every(
    (column) => known[column] === stranger[column],
  );
  if (!isSameRound || known.round === "" || change === "replaced") return false;
  if (Math.abs(known.kickoff - stranger.kickoff) < DAY) return true;
  if (known.status === "finished") return !change && isOff(stranger);
  if (isLeftOut) return true;
  return !change && (stranger.status !== "finished" || isOff(known));
}

function findTwin(
  stranger: Fixture,
  fixtures: Fixture[],
  isLeftOut: (id: string) => boolean,
): Fixture | undefined {
  const unlikeness = (known: Fixture): number =>
    2 * Number(known.homeTeamId !== stranger.homeTeamId) + Number(!isLeftOut(known.id));
  return (
    fixtures.find(({ id }) => id === stranger.id) ??
    fixtures
      .filter((known) => isSameMatch(known, stranger, isLeftOut(known.id)))
      .sort((a, b) => unlikeness(a) - unlikeness(b))[0]
  );
}

function readCandidates(db: Database, strangers: Fixture[]): Promise<Fixture[]> {
  const distinct = (values: string[]): string[] => [...new Set(values)];
  const teamIds = strangers.flatMap(({ homeTeamId, awayTeamId }) => [homeTeamId, awayTeamId]);
  const seasons = strangers.map(({ season }) => season);
  return db
    .selectFrom("matches")
    .select(columns)
    .where((eb) =>
      eb.or([
        eb("homeTeamId", "in", distinct(teamIds)).and("season", "in", distinct(seasons)),
        eb(
          "id",
          "in",
          strangers.map(({ id }) => id),
        ),
      ]),
    )
    .execute();
}

/**
 * Gives each report with an id that we do not follow to its match, or to a new one, or to none. Says
 * whether any match changed its id.
 */
async function placeStrangers(
  trx: Database,
  reports: MatchReport[],
  byOurId: Map<string, MatchReport>,
  isWholeSeason: boolean,
): Promise<boolean> {
  const strangers = reports.map((report) => ({ ...fixtureOf(report), report }));
  const stored = await readCandidates(trx, strangers);
  const added: Fixture[] = [];
  const isLeftOut = (id: string): boolean => isWholeSeason && !byOurId.has(id);
  const hasExactTwin = (stranger: Fixture): number =>
    Number(findTwin(stranger, stored, isLeftOut)?.homeTeamId === stranger.homeTeamId);
  const inTurn = strangers
    .map((stranger) => ({
      stranger,
      claim: 10 * hasExactTwin(stranger) + progress[stranger.status],
    }))
    .sort((a, b) => b.claim - a.claim);

  let isReissued = false;
  for (const { stranger } of inTurn) {
    // Two that are first listed together are two matches, unless one of them is off.
    const twin = findTwin(stranger, isOff(stranger) ? [...stored, ...added] : stored, isLeftOut);
    if (!twin) {
      added.push(stranger);
      byOurId.set(stranger.id, stranger.report);
      continue;
    }
    const rival = byOurId.get(twin.id)?.state ?? twin;
    if (!isLeftOut(twin.id) && progress[stranger.status] <= progress[rival.status]) continue;
    byOurId.set(twin.id, stranger.report);
    const providerId = stranger.id === twin.id ? null : stranger.id;
    await trx.updateTable("matches").set({ providerId }).where("id", "=", twin.id).execute();
    isReissued = true;
  }
  return isReissued;
}

/** At most one report for each match, under the match's own id. */
export async function underOurIds(
  trx: Database,
  reports: MatchReport[],
  isWholeSeason: boolean,
): Promise<{ reports: MatchReport[]; isReissued: boolean }> {
  const ids = reports.map(({ id }) => id);
  const known = await trx
    .selectFrom("matches")
    .select(["id", "providerId"])
    .where((eb) => eb("id", "in", ids).or("providerId", "in", ids))
    .execute();
  const ourIds = new Map(known.map(({ id, providerId }) => [providerId ?? id, id]));
  const byOurId = new Map<string, MatchReport>();
  const strangers = reports.filter((report) => {
    const id = ourIds.get(report.id);
    if (id !== undefined) byOurId.set(id, report);
    return id === undefined;
  });
  const isReissued =
    strangers.length > 0 && (await placeStrangers(trx, strangers, byOurId, isWholeSeason));
  return { reports: Array.from(byOurId, ([id, report]) => ({ ...report, id })), isReissued };
}

/** Our id for each id that the provider must be asked by. */
export async function byProviderId(db: Database, matchIds: string[]): Promise<Map<string, string>> {
  const matches = await db
    .selectFrom("matches")
    .select(["id", "providerId"])
    .where("id", "in", matchIds)
    .execute();
  return new Map(matches.map(({ id, providerId }) => [providerId ?? id, id]));
}
