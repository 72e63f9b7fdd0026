import { DAY, isoTime, MINUTE } from "@football/domain/time";
import { inBatches } from "@football/server/platform/database/batches";
import { isShortFor } from "@football/server/press/rumors/names";
import type { TaggingCatalog } from "@football/server/press/tagging/types";
import {
  createTestServer,
  type TestServer,
  type TestServerOptions,
} from "@football/server/test/test-server";
import { readCorpus } from "../tagging/corpus";
import { readMaterial, withFullCatalog } from "./labelled";

export interface Fortnight extends TestServerOptions {
  folder: string;
  until: number;
  /** Whether the catalogue's clubs are the players' at that time. */
  squads: boolean;
}

/** The given catalogue, and everyone else whom the labels name. */
function fullCatalog(folder: string): TaggingCatalog {
  const working = readMaterial("working", folder);
  const articles = [...working.articles, ...readMaterial("held-out", folder).articles];
  const { teams, players } = withFullCatalog({ catalog: working.catalog, articles }).catalog;
  const added = players.slice(working.catalog.players.length);
  // Labels name one player in several ways, and a catalogue lists him once.
  const repeats = added.filter((one) =>
    added.some((other) => other.name.length > one.name.length && isShortFor(one.name, other.name)),
  );
  return { teams, players: players.filter((player) => !repeats.includes(player)) };
}

async function storeCatalog(
  { db, context }: TestServer,
  { teams, players }: TaggingCatalog,
  squads: boolean,
): Promise<void> {
  await inBatches(teams, 500, (batch) =>
    db
      .insertInto("teams")
      .values(
        batch.map((team) => ({ ...team, shortName: team.name, national: Number(team.national) })),
      )
      .execute(),
  );
  await inBatches(players, 500, (batch) =>
    db
      .insertInto("players")
      .values(batch.map((player) => ({ ...player, teamId: squads ? player.teamId : null })))
      .execute(),
  );
  await context.changes.announce("catalog");
}

/** A real server that has read two weeks of articles from its publishers' feeds. */
export async function serveFortnight({
  folder,
  until,
  squads,
  ...options
}: Fortnight): Promise<TestServer> {
  const server = await createTestServer({ ...options, time: isoTime(until) });
  await storeCatalog(server, fullCatalog(folder), squads);
  const articles = readCorpus(folder)
    .all.map((row) => ({ ...row, publishedAt: Date.parse(row.date ?? row.firstSeen ?? "") }))
    .filter(({ publishedAt }) => publishedAt > until - 14 * DAY && publishedAt <= until)
    .sort((one, other) => one.publishedAt - other.publishedAt);
  for (const { id, source = "Unknown", lang, title, text, url, publishedAt } of articles) {
    server.standIn
      .publisher({ name: source, language: lang })
      .publish({ id, title, summary: text ?? "", publishedAt, ...(url && { url }) });
  }
  // The first pass lists the sources, and a poll takes only so many at a time.
  for (let pass = 0; pass < 3; pass++) {
    await server.runJobs("retag-articles", "poll-feeds");
    server.clock.advance(MINUTE);
  }
  return server;
}
