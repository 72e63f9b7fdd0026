import { DAY } from "@football/domain/time";
import type { Context } from "../../../platform/context";
import { inBatches } from "../../../platform/database/batches";
import type { Schedule } from "../../stories/schedule";
import type { LanguageModel } from "../../tagging/language-model";
import { createStoryIndex, STORY_WINDOW, type StoryIndex } from "../../stories/story-index";
import { createBreather, createQueue } from "../../../platform/turns";
import { findArticle, splitIds } from "../articles";
import type { FeedItem } from "../feeds/parse-feed";
import type { Source } from "../sources/sources";
import type { ArticleRow } from "../tables";
import { beatOf, latestVerdicts } from "./beat";
import { type Draft, draftArticles } from "./drafts";
import { listingOf } from "./identity";
import { moverOf } from "./mover";
import { loadReader, type Reader, type Reading, textOf } from "./reader";
import { scheduleOf } from "./schedule";
import { type FinishedArticle, storeArticles } from "./store";

/** Articles first seen within this time are tagged again when the catalogue or a fixture changes. */
const RETAG_WINDOW = STORY_WINDOW + DAY;
/** One transaction each. Sources take turns by the batch, so a long feed holds up no other. */
const BATCH_SIZE = 25;
/** In milliseconds: about the longest that a request should wait behind tagging. */
const TIME_SLICE = 10;

export interface Pipeline {
  /** Takes a feed's new and edited items through tag → story → rumor → store. */
  ingest(source: Source, items: FeedItem[], signal: AbortSignal): Promise<void>;
  /** Publishes a stored article again as the language model reads it. Rejects if the model fails. */
  refine(row: ArticleRow, model: LanguageModel, signal: AbortSignal): Promise<void>;
  /** Tags recent articles again if that is due. Gives the milliseconds it took. */
  retag(signal: AbortSignal): Promise<number>;
  forgetOldStories(): void;
}

interface Desk {
  reader: Reader;
  schedule: Schedule;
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

  async function publish(desk: Desk, drafts: Draft[], signal: AbortSignal): Promise<void> {
    const finished: FinishedArticle[] = [];
    for (const draft of drafts.toSorted(oldestFirst)) {
      await breathe(signal);
      finished.push(placeInStory(desk.stories, draft, desk.reader.read(draft, desk.schedule)));
    }
    await storeArticles(context, finished, desk.stories.takeMerges());
  }

  /** A new feed is judged by the articles that it brings. */
  async function withBeat(desk: Desk, source: Source, drafts: Draft[]): Promise<Draft[]> {
    if (drafts.length === 0) return drafts;
    const earlier = await latestVerdicts(db, source.url);
    const isFootball = (draft: Draft): boolean =>
      desk.reader.read(draft, desk.schedule).tags.football;
    const beat = beatOf(earlier) ?? beatOf([...earlier, ...drafts.map(isFootball)]);
    return drafts.map((draft) => ({ ...draft, beat }));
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
      const { embeddedReading } = desk.reader.read(row, desk.schedule);
      if (embeddedReading !== row.embeddedReading) outdated.add(row.id);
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
    const reader =
      current?.catalogVersion === catalogVersion
        ? current.reader
        : await loadReader(context, current?.reader);
    const schedule = await scheduleOf(context);
    if (
      reader === current?.reader &&
      !schedule.differsFrom(current.schedule, now() - RETAG_WINDOW, now())
    ) {
      return (current = { ...current, schedule, catalogVersion });
    }
    const desk = { reader, schedule, stories: createStoryIndex(), catalogVersion };
    await reread(desk, signal);
    return (current = desk);
  }

  const deskAtHand = async (signal: AbortSignal): Promise<Desk> => current ?? updateDesk(signal);

  return {
    ingest(source, items, signal) {
      const listing = listingOf(source, items);
      return inBatches(items, BATCH_SIZE, (batch) =>
        inTurn("last", async () => {
          await breathe(signal);
          const desk = await deskAtHand(signal);
          const drafts = await draftArticles(db, listing, batch, now());
          await publish(desk, await withBeat(desk, source, drafts), signal);
        }),
      );
    },
    async refine(row, model, signal) {
      const { reader, schedule } = await inTurn("last", () => deskAtHand(signal));
      const reading = await reader.refine(row, schedule, model, signal);
      await inTurn("last", async () => {
        const latest = await findArticle(db, "id", row.id);
        // One that was edited or tagged again meanwhile stays in line.
        if (!latest || !readsAlike(latest, row)) return;
        const { stories } = await deskAtHand(signal);
        const finished = placeInStory(stories, latest, reading);
        await storeArticles(context, [finished], stories.takeMerges());
      });
    },
    retag: (signal) =>
      inTurn("first", async () => {
        const started = performance.now();
        await updateDesk(signal);
        return performance.now() - started;
      }),
    forgetOldStories: () => current?.stories.forgetBefore(now() - RETAG_WINDOW),
  };
}

function readsAlike(one: ArticleRow, other: ArticleRow): boolean {
  return (["title", "lead", "embeddedReading"] as const).every((key) => one[key] === other[key]);
}

function placeInStory(stories: StoryIndex, draft: Draft, reading: Reading): FinishedArticle {
  const { tags, match } = reading;
  if (!tags.football) {
    stories.remove(draft.id);
    return { draft, ...reading, mover: null, storyId: draft.id };
  }
  const mover = moverOf(textOf(draft), tags);
  const storyId = stories.assign({ ...draft, ...tags, matchId: match?.matchId ?? null, mover });
  return { draft, ...reading, mover, storyId };
}

function restoreStory(stories: StoryIndex, row: ArticleRow): void {
  const ids = { teamIds: splitIds(row.teamIds), playerIds: splitIds(row.playerIds) };
  stories.restore({ ...row, ...ids }, row.storyId);
}
