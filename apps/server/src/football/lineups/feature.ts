import type { Context, Feature } from "../../platform/context";
import { createGuesser } from "./guesser";
import { readLastLineup } from "./last-lineup";
import { readTeamNews } from "./team-news";

// Live scores change neither reply, so neither waits on the much busier "matches" topic.
const past = { topics: ["results", "catalog"] } as const;
const coming = { topics: [...past.topics, "lineups"] } as const;

export function lineupsFeature(context: Context): Feature {
  const guess = createGuesser(context);
  return {
    routes({ cached }) {
      cached("GET /matches/:id/team-news", coming, ({ params }) =>
        readTeamNews(context.db, guess, params.id),
      );
      cached("GET /teams/:id/last-lineup", past, async ({ params }) => ({
        last: await readLastLineup(context.db, params.id),
      }));
    },
  };
}
