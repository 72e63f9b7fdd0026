import type { Locale } from "@football/domain/languages";
import { DAY, HOUR, SECOND } from "@football/domain/time";
import ical, { ICalEventStatus } from "ical-generator";
import { cachedByKey } from "../../platform/cache";
import type { Context, DataContext } from "../../platform/context";
import { notFound } from "../../platform/http/api-error";
import { translator } from "../../platform/translate";
import { catalogOf } from "../catalog/catalog";
import { competitionNameIn, teamNameIn } from "../catalog/local-names";
import { type CalendarEntry, readMatches, teamCalendar } from "./queries";
import type { MatchRow } from "./tables";

const LOOKBACK = 60 * DAY;
const MATCH_LENGTH = 2 * HOUR;
const REFRESH_INTERVAL = HOUR;
const MAX_KEPT_CHARACTERS = 8_000_000;

interface Wanted {
  teamId: string;
  locale: Locale;
  publicUrl: string;
  shown: CalendarEntry[];
}

function caveatOf(match: MatchRow): "postponed" | "cancelled" | "unconfirmed" | undefined {
  if (match.status === "postponed" || match.status === "cancelled") return match.status;
  return match.detail === "time_to_be_confirmed" ? "unconfirmed" : undefined;
}

/** A season repeats its names, and looking them all up is a third of the work. */
function oncePerId(lookUp: (id: string) => string): (id: string) => string {
  const found = new Map<string, string>();
  return (id) => {
    const name = found.get(id) ?? lookUp(id);
    found.set(id, name);
    return name;
  };
}

/** An event keeps its match's id, so a calendar moves it when the date changes. No score spoils it. */
async function write(context: DataContext, wanted: Wanted): Promise<string> {
  const { db, settings } = context;
  const { teamId, locale, publicUrl, shown } = wanted;
  const { teams } = await catalogOf(context);
  const t = translator(locale, "calendar");
  const nameOf = oncePerId((id) => teamNameIn(locale, teams.get(id) ?? { name: "" }));
  const competitionOf = oncePerId((id) => competitionNameIn(locale, id));
  const marked = (text: string): string => (settings.mode === "demo" ? t("demo", { text }) : text);

  const calendar = ical({
    name: marked(nameOf(teamId)),
    prodId: { company: "Football News Scores", product: "Fixtures" },
    ttl: REFRESH_INTERVAL / SECOND,
  });
  for (const match of await readMatches(
    db,
    shown.map(({ id }) => id),
  )) {
    const caveat = caveatOf(match);
    const title = `${nameOf(match.homeTeamId)} – ${nameOf(match.awayTeamId)}`;
    const timed = caveat !== "unconfirmed";
    const usualStatus = timed ? ICalEventStatus.CONFIRMED : ICalEventStatus.TENTATIVE;
    calendar.createEvent({
      id: `match-${match.id}@football-news-scores`,
      sequence: match.revision,
      stamp: new Date(match.updatedAt),
      start: new Date(match.kickoff),
      end: timed ? new Date(match.kickoff + MATCH_LENGTH) : null,
      allDay: !timed,
      status: caveat && timed ? ICalEventStatus.CANCELLED : usualStatus,
      summary: marked(caveat ? t(caveat, { match: title }) : title),
      description: competitionOf(match.competitionId),
      location: match.venue,
      url: `${publicUrl}/match/${match.id}`,
    });
  }
  return calendar.toString();
}

/** Kept by its matches' revisions, so that other teams' kickoffs do not have it written again. */
const written = cachedByKey<Wanted, string>(
  {
    topics: ["catalog"],
    keyOf: ({ teamId, locale, shown }) =>
      [teamId, locale, ...shown.flatMap(({ id, revision }) => [id, revision])].join(),
    limit: MAX_KEPT_CHARACTERS,
    sizeOf: ({ length }) => length,
  },
  write,
);

export async function writeCalendar(
  context: Context,
  teamId: string,
  locale: Locale,
): Promise<string> {
  const { db, now, publicUrl } = context;
  if (!(await catalogOf(context)).teams.has(teamId)) throw notFound("team");
  const shown = (await teamCalendar(db, teamId)).filter(
    ({ kickoff }) => kickoff > now() - LOOKBACK,
  );
  return written(context, { teamId, locale, publicUrl, shown });
}
