import { setImmediate } from "node:timers/promises";
import type { Recap } from "@football/domain/api/league-tables";
import { lockTime } from "@football/domain/pick-lock";
import { DAY } from "@football/domain/time";
import type { Context, DataContext } from "../../../platform/context";
import type { Mail } from "../../../platform/mailer";
import { lookUpMatches } from "../../predictions/match-cache";
import { type LeagueFixture, type Round, roundsOf } from "../seasons/calendar";
import { dueIn, isOpen } from "../seasons/open-round";
import { loadSeason } from "../seasons/open-season";
import { readScope } from "../seasons/scope";
import { countSeason } from "../standings/count-rounds";
import { picksOf, unpickedBy } from "../standings/member-picks";
import { latestRecapped, readRecap } from "../standings/recap";
import type { SeasonRow } from "../tables";
import { writeReminder } from "./reminder-mail";
import { type Mailing, subscribersAwaiting } from "./subscriptions";

/** A day ahead, a mail comes at an hour when football is played, and so when people are awake. */
const REMINDER_LEAD = DAY;

export interface DueMail extends Mailing {
  userId: string;
  mail: Mail;
}

async function latestRecap(
  context: DataContext,
  row: SeasonRow,
): Promise<((userId: string) => Recap) | undefined> {
  const season = await loadSeason(context, row);
  const rounds = await countSeason(context, season);
  const latest = latestRecapped(rounds);
  return latest && readRecap(context, { season, rounds }, latest);
}

interface Occasion extends Pick<Mailing, "kind"> {
  row: SeasonRow;
  round: Round;
  /** A member who has not picked one of these is due the mail. */
  urgent: LeagueFixture[];
}

async function* mailsFor(context: Context, occasion: Occasion): AsyncGenerator<DueMail> {
  const { db, now, publicUrl } = context;
  const { row, round, kind, urgent } = occasion;
  const mailing = { leagueId: row.leagueId, roundId: round.id, kind };
  const awaiting = await subscribersAwaiting(db, mailing);
  const missed = unpickedBy(await picksOf(db, awaiting, urgent), urgent);
  const due = awaiting.filter(({ userId }) => missed(userId).length > 0);
  if (due.length === 0) return;

  const open = dueIn(round, await roundsOf(context, readScope(row)), now());
  const ids = open.map(({ id }) => id);
  const matches = [...(await lookUpMatches(context, ids)).values()].flatMap((match) => match ?? []);
  const unpickedOf = unpickedBy(await picksOf(db, due, open), matches);
  const recapOf = await latestRecap(context, row);
  for (const subscriber of due) {
    const { userId } = subscriber;
    const [unpicked, recap] = [unpickedOf(userId), recapOf?.(userId)];
    if (unpicked.length === 0) continue;
    const mail = await writeReminder({ ...mailing, subscriber, publicUrl, unpicked, recap });
    yield { ...mailing, userId, mail };
  }
}

/** One for each member and round, a day before the first match that they have not picked. */
export async function* dueReminders(context: Context, rows: SeasonRow[]): AsyncGenerator<DueMail> {
  for (const row of rows) {
    await setImmediate();
    const now = context.now();
    const locksSoon = (match: LeagueFixture): boolean =>
      isOpen(match, now) && (lockTime(match) ?? Infinity) <= now + REMINDER_LEAD;
    for (const round of await roundsOf(context, readScope(row))) {
      // A match brought forward by weeks must not use up its round's one reminder.
      const urgent = round.matches.filter(
        (match) => match.kickoff >= round.startsAt && locksSoon(match),
      );
      if (urgent.length > 0) yield* mailsFor(context, { row, round, kind: "reminder", urgent });
    }
  }
}

export async function* dueNudges(
  context: Context,
  row: SeasonRow,
  roundId: string,
): AsyncGenerator<DueMail> {
  const rounds = await roundsOf(context, readScope(row));
  const round = rounds.find(({ id }) => id === roundId);
  if (!round) return;
  const urgent = dueIn(round, rounds, context.now());
  yield* mailsFor(context, { row, round, kind: "nudge", urgent });
}
