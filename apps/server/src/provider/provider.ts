import { supportedCompetitions } from "@football/domain/competitions";
import { z } from "zod";
import { createBreather } from "../platform/turns";
import type { Get } from "./connection";
import type {
  AbsenceReport,
  MatchReport,
  PlayerProfileReport,
  Season,
  SeasonReport,
  SquadMemberReport,
  StandingReport,
  TeamProfileReport,
  TransferReport,
} from "./reports";
import { wireAbsence } from "./wire/absences";
import { type AccountReport, wireAccount } from "./wire/account";
import { wirePlayerProfile, wireSeason, wireSquad, wireTeamProfile } from "./wire/catalog";
import { type CoverageReport, wireCoverage } from "./wire/coverage";
import { ProviderError } from "./wire/envelope";
import { wireIdOfMatch, wireLeagueOfMatch, wireMatch } from "./wire/match";
import { wireStandings } from "./wire/standings";
import { wireTransfers } from "./wire/transfers";

export const MAX_IDS_PER_REQUEST = 20;
const MAX_PAGES = 10;
const LONGEST_PARSE_WITHOUT_PAUSE = 5;

const competitionIds = new Set<string>(supportedCompetitions.map(({ id }) => id));

function isSupported({ competitionId }: { competitionId: string }): boolean {
  return competitionIds.has(competitionId);
}

/** A day's list has over a thousand matches that are not worth reading. */
function isWanted(match: unknown): boolean {
  const league = wireLeagueOfMatch.safeParse(match);
  return !league.success || competitionIds.has(league.data);
}

function inSeason({ competitionId, season }: Season): string {
  return `league=${competitionId}&season=${season}`;
}

interface Listeners {
  onUnreadable: (reply: { path: string; skipped: number; problems: string[] }) => void;
  /** Sees every list of reports before the caller does, and may edit them. */
  onReports?: (reports: unknown[]) => Promise<void>;
}

/** API-Football v3, for the supported competitions. Every method may throw a `ProviderError`. */
export class Provider {
  constructor(
    private readonly get: Get,
    private readonly signal: AbortSignal,
    private readonly listeners: Listeners,
  ) {}

  /** The plan and what is left of it today. Asking costs no quota. */
  async account(): Promise<AccountReport> {
    const [account] = await this.read("/status", wireAccount);
    if (!account) throw new ProviderError("request", "The account's status is unreadable.");
    return account;
  }

  /** What the provider says that it reports in each current season. */
  async coverage(): Promise<CoverageReport[]> {
    return (await this.read("/leagues?current=true", wireCoverage)).flat().filter(isSupported);
  }

  async seasons(): Promise<SeasonReport[]> {
    return (await this.read("/leagues?current=true", wireSeason)).flat().filter(isSupported);
  }

  /** With events, but no other details. */
  async liveMatches(): Promise<MatchReport[]> {
    try {
      return await this.matches(`/fixtures?live=${[...competitionIds].join("-")}`);
    } catch (error) {
      // The reference does not say how many leagues the list may name.
      if (!(error instanceof ProviderError) || error.kind !== "request") throw error;
      return this.matches("/fixtures?live=all");
    }
  }

  matchDetails(matchIds: string[]): Promise<MatchReport[]> {
    return this.matches(`/fixtures?ids=${matchIds.join("-")}`);
  }

  /** `day` is a UTC date, as in "2026-03-14". */
  matchesOn(day: string): Promise<MatchReport[]> {
    return this.matches(`/fixtures?date=${day}`);
  }

  async seasonMatches(season: Season): Promise<MatchReport[]> {
    return (await this.seasonList(season)).reports;
  }

  /** A match that cannot be read is still among `listedIds`. */
  async seasonList(season: Season): Promise<{ reports: MatchReport[]; listedIds: Set<string> }> {
    const path = `/fixtures?${inSeason(season)}`;
    const { items } = await this.get(path, this.signal);
    return {
      reports: await this.parse(path, items.filter(isWanted), wireMatch),
      listedIds: new Set(items.flatMap((item) => wireIdOfMatch.safeParse(item).data ?? [])),
    };
  }

  meetings(teamIds: string[]): Promise<MatchReport[]> {
    return this.matches(`/fixtures/headtohead?h2h=${teamIds.join("-")}&last=20`);
  }

  async standings(season: Season): Promise<StandingReport[]> {
    return (await this.read(`/standings?${inSeason(season)}`, wireStandings)).flat();
  }

  teams(season: Season): Promise<TeamProfileReport[]> {
    return this.read(`/teams?${inSeason(season)}`, wireTeamProfile);
  }

  async squad(teamId: string): Promise<SquadMemberReport[]> {
    return (await this.read(`/players/squads?team=${teamId}`, wireSquad)).flat();
  }

  async playerProfiles(teamId: string, season: string): Promise<PlayerProfileReport[]> {
    const profiles: PlayerProfileReport[] = [];
    for (let page = 1, lastPage = 1; page <= lastPage; page++) {
      const path = `/players?team=${teamId}&season=${season}&page=${page}`;
      const { items, pageCount } = await this.get(path, this.signal);
      profiles.push(...(await this.parse(path, items, wirePlayerProfile)));
      lastPage = Math.min(pageCount, MAX_PAGES);
    }
    return profiles;
  }

  absences(matchIds: string[]): Promise<AbsenceReport[]> {
    return this.read(`/injuries?ids=${matchIds.join("-")}`, wireAbsence);
  }

  /** The whole career of everyone who has ever joined or left the team. */
  async transfers(teamId: string): Promise<TransferReport[]> {
    return (await this.read(`/transfers?team=${teamId}`, wireTransfers)).flat();
  }

  private async matches(path: string): Promise<MatchReport[]> {
    const { items } = await this.get(path, this.signal);
    return this.parse(path, items.filter(isWanted), wireMatch);
  }

  private async read<Report>(path: string, schema: z.ZodType<Report>): Promise<Report[]> {
    return this.parse(path, (await this.get(path, this.signal)).items, schema);
  }

  private async parse<Report>(
    path: string,
    items: unknown[],
    schema: z.ZodType<Report>,
  ): Promise<Report[]> {
    const reports: Report[] = [];
    const problems: string[] = [];
    const breathe = createBreather(LONGEST_PARSE_WITHOUT_PAUSE);
    for (const [index, item] of items.entries()) {
      const parsed = schema.safeParse(item);
      if (parsed.success) reports.push(parsed.data);
      else if (problems.length < 5)
        problems.push(`item ${index}: ${z.prettifyError(parsed.error)}`);
      await breathe(this.signal);
    }
    const skipped = items.length - reports.length;
    if (skipped > 0) this.listeners.onUnreadable({ path, skipped, problems });
    await this.listeners.onReports?.(reports);
    return reports;
  }
}
