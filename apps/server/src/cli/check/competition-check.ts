import { type SupportedCompetition, supportedCompetitions } from "@football/domain/competitions";
import { hasStandings } from "../../football/catalog/seasons";
import type { Provider } from "../../provider/provider";
import type { MatchReport } from "../../provider/reports";
import type { CoverageReport } from "../../provider/wire/coverage";
import { ProviderError } from "../../provider/wire/envelope";
import { about, type Finding } from "./finding";
import { adviceFor } from "./provider-advice";

interface Checked {
  finding: Finding;
  matches: MatchReport[];
}

function asFault(subject: string, error: unknown): Finding {
  if (!(error instanceof ProviderError)) throw error;
  return about(subject).fault(adviceFor(error));
}

async function checkSeason(
  provider: Provider,
  { id, name, country }: SupportedCompetition,
  season: CoverageReport | undefined,
): Promise<Checked> {
  const subject = `${name} (${country})`;
  const { ok, warning } = about(subject);
  if (!season) return { finding: warning("the provider names no current season."), matches: [] };
  try {
    const [matches, teams] = await Promise.all([
      provider.seasonMatches(season),
      provider.teams(season),
      hasStandings(id) && provider.standings(season),
    ]);
    const lacking =
      season.lacking.length > 0 ? `; the provider has no ${season.lacking.join(", ")}` : "";
    const summary = `season ${season.season}, teams: ${teams.length}, matches: ${matches.length}${lacking}`;
    return {
      finding:
        matches.length > 0
          ? ok(summary)
          : warning(`${summary}. It shows empty until they are listed.`),
      matches,
    };
  } catch (error) {
    return { finding: asFault(subject, error), matches: [] };
  }
}

/** One request of each remaining kind, about the latest result. */
async function checkDetails(provider: Provider, matches: MatchReport[]): Promise<Finding> {
  const subject = "Live scores and match details";
  const results = matches.filter(({ state }) => state?.status === "finished");
  const sample = results.toSorted((a, b) => b.kickoff - a.kickoff)[0] ?? matches[0];
  try {
    const live = await provider.liveMatches();
    if (sample) {
      const teamIds = [sample.homeTeam.id, sample.awayTeam.id] as const;
      await Promise.all([
        provider.matchDetails([sample.id]),
        provider.absences([sample.id]),
        provider.meetings([...teamIds]),
        provider.squad(teamIds[0]),
        provider.playerProfiles(teamIds[0], sample.season),
        provider.transfers(teamIds[0]),
      ]);
    }
    return about(subject).ok(`answered; ${live.length} in play`);
  } catch (error) {
    return asFault(subject, error);
  }
}

export async function checkCompetitions(provider: Provider): Promise<Finding[]> {
  let seasons: CoverageReport[];
  try {
    seasons = await provider.coverage();
  } catch (error) {
    return [asFault("Competitions", error)];
  }
  if (seasons.length === 0)
    return [about("Competitions").fault("the provider names no current season of any.")];
  const checked = await Promise.all(
    supportedCompetitions.map((competition) =>
      checkSeason(
        provider,
        competition,
        seasons.find(({ competitionId }) => competitionId === competition.id),
      ),
    ),
  );
  const details = await checkDetails(
    provider,
    checked.flatMap(({ matches }) => matches),
  );
  return [...checked.map(({ finding }) => finding), details];
}
