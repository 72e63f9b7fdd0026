import { DAY, HOUR } from "@football/domain/time";
import { cachedByKey } from "../../../platform/cache";
import { Schedule } from "../../stories/schedule";

const REACH = 7 * DAY;

/** The fixtures of the week before and the week ahead. */
export const scheduleOf = cachedByKey<void, Schedule>(
  { topics: ["matches"], maxAge: HOUR, keyOf: () => "", limit: 1 },
  async ({ db, now }) =>
    new Schedule(
      await db
        .selectFrom("matches")
        .select(["id", "homeTeamId", "awayTeamId", "kickoff"])
        .where("kickoff", ">", now() - REACH)
        .where("kickoff", "<", now() + REACH)
        .orderBy("kickoff")
        .orderBy("id")
        .execute(),
    ),
);
