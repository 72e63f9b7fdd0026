import type { RouteInput } from "@football/domain/api";
import { MINUTE } from "@football/domain/time";
import type { TestServer } from "./test-server";

type FeedQuery = RouteInput<"GET /feed">["query"];

/** Short ways to run the news jobs and read their result. */
export function newsroom(server: TestServer) {
  const feed = async (query: FeedQuery = {}) => (await server.call("GET /feed", { query })).items;
  return {
    feed,
    titles: async (query?: FeedQuery) => (await feed(query)).map(({ title }) => title),
    publisher: (name: string, language = "en") => server.standIn.publisher({ name, language }),

    /** Moves the clock on to the next poll, and runs it. */
    poll: async (wait = 2 * MINUTE) => {
      server.clock.advance(wait);
      await server.runJobs("retag-articles", "poll-feeds");
    },
  };
}
