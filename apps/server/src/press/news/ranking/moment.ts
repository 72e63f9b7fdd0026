import type { Ranked } from "@football/domain/feed-ranking";

/** When a reader opened a feed. Every later page is ranked as of then, on any server. */
export interface Moment {
  time: number;
  /** The last change to the articles that had been stored. */
  revision: number;
}

export interface Cursor {
  moment: Moment;
  last: Ranked;
}

export function writeCursor({ moment, last }: Cursor): string {
  return [moment.time, moment.revision, last.rank, last.publishedAt, last.id].join(".");
}

/** The route table has checked the form. */
export function readCursor(text: string): Cursor {
  const [time, revision, rank, publishedAt, id = ""] = text.split(".");
  return {
    moment: { time: Number(time), revision: Number(revision) },
    last: { rank: Number(rank), publishedAt: Number(publishedAt), id },
  };
}
