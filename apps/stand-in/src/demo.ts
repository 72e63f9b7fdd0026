import { pictureName } from "./demo/art/pictures";
import { assetAt } from "./demo/assets";
import { DemoWorld } from "./demo/demo-world";
import { Newsroom } from "./demo/news/newsroom";
import { type Publisher, PUBLISHERS } from "./demo/news/publishers";
import { createUniverse } from "./demo/universe";
import type { Clock } from "./time";
import { writeFeed } from "./wire/feed-format";
import { type Feed, listen, type StandIn, UTF8_FEED } from "./wire/stand-in-server";
import { WorldData } from "./world/world-to-wire";

/** Raise it with any release whose demo would tell another story from the same creation time. */
export const DEMO_WORLD = 2;

export interface DemoOptions {
  now: Clock;
  /** When the demo's database was made. The same value always gives the same world. */
  createdAt: number;
  /** The origin on which the caller serves `serveAsset`. */
  assetBaseUrl: string | (() => string);
  seed?: number;
}

export interface DemoStandIn extends StandIn {
  /** The badge, picture or article page at a path under `/demo/`. */
  serveAsset(this: void, path: string): Response | undefined;
}

/** A provider and publishers for an invented season of the real competitions. */
export async function startDemoStandIn(options: DemoOptions): Promise<DemoStandIn> {
  const { now, createdAt, assetBaseUrl, seed = 1 } = options;
  const origin = (): string => (typeof assetBaseUrl === "string" ? assetBaseUrl : assetBaseUrl());
  const universe = createUniverse(seed, createdAt);
  const newsroom = new Newsroom(universe);

  function feedOf(publisher: Publisher): Feed {
    const { slug, name, format } = publisher;
    const { language } = publisher.phrasebook;
    return {
      slug,
      name,
      language,
      read() {
        const items = newsroom.articlesOf(publisher, now()).map((article) => ({
          ...article,
          url: `${origin()}/demo/articles/${article.id}`,
          imageUrl: `${origin()}/demo/pictures/${pictureName(article.picture)}.svg`,
        }));
        const body = writeFeed({ name, language, format, homepage: origin(), items });
        return { body, contentType: UTF8_FEED };
      },
    };
  }

  const standIn = await listen({
    data: new WorldData(new DemoWorld(universe, now, origin), now),
    feeds: PUBLISHERS.map(feedOf),
  });
  return Object.assign(standIn, {
    serveAsset: (path: string) => assetAt(path, { universe, newsroom, time: now() }),
  });
}
