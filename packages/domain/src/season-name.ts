/** Brazil, Argentina and the Copa Sudamericana play within one year. */
const calendarYearCompetitions = ["71", "128", "11"];

/** 2025/26, or 2026 where a season is a calendar year. */
export function seasonName(of: { competitionId: string; season: string }): string {
  const { competitionId, season } = of;
  if (calendarYearCompetitions.includes(competitionId)) return season;
  return `${season}/${String(Number(season) + 1).slice(2)}`;
}
