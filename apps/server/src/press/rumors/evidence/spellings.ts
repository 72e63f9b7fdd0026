import type { Report } from "../move";
import { isShortFor } from "../names";

/** Tells namesakes outside the catalogue apart, and gives a bare surname to its only bearer. */
export function fullNames(reports: readonly Report[]): Map<string, string> {
  const names = [...new Set(reports.map(({ player }) => player.name))];
  const longest = names.filter(
    (name, index) =>
      !names.some(
        (other, at) => isShortFor(name, other) && (!isShortFor(other, name) || at < index),
      ),
  );
  return new Map(
    names.map((name) => {
      const [bearer = name, ...others] = longest.filter((full) => isShortFor(name, full));
      return [name, others.length === 0 ? bearer : name];
    }),
  );
}

/** "Radomiak Radom" as a bare name is the "Radomiak" that another report found in the catalogue. */
export function withOneNameForEachClub(reports: readonly Report[]): Report[] {
  const listed = reports
    .flatMap(({ to }) => (to.id ? to : []))
    .sort((one, other) => one.name.localeCompare(other.name, "en"));
  return reports.map((report) => {
    const { id, name } = report.to;
    const alike = id
      ? []
      : listed.filter((club) => isShortFor(club.name, name) || isShortFor(name, club.name));
    const [to] = alike;
    return to && alike.every((club) => club.id === to.id) ? { ...report, to } : report;
  });
}
