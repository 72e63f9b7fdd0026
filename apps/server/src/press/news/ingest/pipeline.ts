import { DAY } from "@football/domain/time";
import type { Context } from "../../../platform/context";
import { inBatches } from "../../../platform/database/batches";
import { createStoryIndex, STORY_WINDOW, type StoryIndex } from "../../stories/story-index";
import { createBreather, createQueue } from "../../../platform/turns";
import { splitIds } from "../articles";
import type { FeedItem } from "../feeds/parse-feed";
import type { Source } from "../sources/sources";
import type { ArticleRow } from "../tables";
import { type Draft, draftArticles } from "./drafts";
import { loadReader, type Reader } from "./reader";
import { type FinishedArticle, storeArticles } from "./store";

/** Articles first seen within this time are tagged again when the catalogue changes. */
const RETAG_WINDOW = STORY_WINDOW + DAY;
/** One transaction each. Sources take turns by the batch, so a long feed holds up no other. */
const BATCH_SIZE = 25;
/** In milliseconds: about the longest that a request should wait behind tagging. */
const TIME_SLICE = 10;

export interface Pipeline {
  /** Takes a feed's new and edited items through tag → story → rumor → store. */
  ingest(source: Source, items: FeedItem[], signal: AbortSignal): Promise<void>;
  /** Tags recent articles again if the catalogue has changed. Gives the milliseconds it took. */
  retag(signal: AbortSignal): Promise<number>;
  forgetOldStories(): void;
}

interface Desk {
  reader: Reader;
  stories: StoryIndex;
  catalogVersion: number;
}

const oldestFirst = (a: Draft, b: Draft): number => a.publishedAt - b.publishedAt;

export function createPipeline(context: Context): Pipeline {
  const { db, changes, now } = context;
  // In turn, so that no article is stored with an old catalogue's tags just after a retagging.
  const inTurn = createQueue();
  const breathe = createBreather(TIME_SLICE);
  let current: Desk | undefined;

  async function publish(
    { reader, stories }: Desk,
    drafts: Draft[],
    signal: AbortSignal,
  ): Promise<void> {
    const finished: FinishedArticle[] = [];
    for (const draft of drafts.toSorted(oldestFirst)) {
      const reading = await reader.read(draft, signal);
      await breathe(signal);
      const { tags } = reading;
      const storyId = tags.football ? stories.assign({ ...draft, ...tags }) : draft.id;
      finished.push({ draft, ...reading, storyId });
    }
    await storeArticles(context, finished, stories.takeMerges());
  }

  /** Rebuilds the stories, and publishes again each recent article that now reads differently. */
  async function reread(desk: Desk, signal: AbortSignal): Promise<void> {
    const recent = await db
      .selectFrom("articles")
      .selectAll()
      .where("firstSeenAt", ">", now() - RETAG_WINDOW)
      .orderBy("publishedAt")
      .execute();
    const outdated = new Set<string>();
    for (const row of recent) {
      await breathe(signal);
      if (desk.reader.embeddedReading(row) !== row.embeddedReading) outdated.add(row.id);
    }
    // A story bears its first article's id, so it cannot stand if that article may leave it.
    const unsettled = ({ id, storyId }: ArticleRow): boolean =>
      outdated.has(id) || outdated.has(storyId);
    for (const row of recent) {
      await breathe(signal);
      if (row.football && !unsettled(row)) restoreStory(desk.stories, row);
    }
    await inBatches(recent.filter(unsettled), BATCH_SIZE, (rows) => publish(desk, rows, signal));
  }

  async function updateDesk(signal: AbortSignal): Promise<Desk> {
    const catalogVersion = changes.version(["catalog"]);
    if (current?.catalogVersion === catalogVersion) return current;
    const reader = await loadReader(context, current?.reader);
    if (reader === current?.reader) return (current = { ...current, catalogVersion });
    const desk = { reader, stories: createStoryIndex(), catalogVersion };
    await reread(desk, signal);
    return (current = desk);
  }

  return {
    ingest: (source, items, signal) =>
      inBatches(items, BATCH_SIZE, (batch) =>
        inTurn("last", async () => {
          const desk = current ?? (await updateDesk(signal));
          await publish(desk, await draftArticles(db, source, batch, now()), signal);
        }),
      ),
    retag: (signal) =>
      inTurn("first", async () => {
        const started = performance.now();
        await updateDesk(signal);
        return performance.now() - started;
      }),
    forgetOldStories: () => current?.stories.forgetBefore(now() - RETAG_WINDOW),
  };
}

function restoreStory(stories: StoryIndex, row: ArticleRow): void {
  const ids = { teamIds: splitIds(row.teamIds), playerIds: splitIds(row.playerIds) };
  stories.restore({ ...row, ...ids }, row.storyId);
}
