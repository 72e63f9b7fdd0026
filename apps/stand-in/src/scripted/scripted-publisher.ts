import type { Clock } from "../time";
import { type FeedFormat, type FeedItem, writeFeed } from "../wire/feed-format";
import { type Feed, UTF8_FEED } from "../wire/stand-in-server";
import { type Fault, Faults, type FaultScope } from "./faults";

export interface PublisherScript {
  name: string;
  language: string;
  format?: FeedFormat;
}

export type ArticleScript = Partial<FeedItem> & { title: string };

export class ScriptedPublisher implements Feed {
  readonly name: string;
  readonly language: string;
  /** Newest first. Edit an item to reissue it. */
  readonly items: FeedItem[] = [];
  readonly faults = new Faults();
  private readonly format: FeedFormat;
  private readonly homepage: string;
  private recording?: ReturnType<Feed["read"]>;

  constructor(
    script: PublisherScript,
    readonly slug: string,
    private readonly now: Clock,
  ) {
    this.name = script.name;
    this.language = script.language;
    this.format = script.format ?? "rss";
    this.homepage = `https://${slug}.example/`;
  }

  publish(script: ArticleScript): FeedItem {
    const url = `${this.homepage}articles/${this.items.length + 1}`;
    const item = { id: url, url, summary: "", publishedAt: this.now(), ...script };
    this.items.unshift(item);
    return item;
  }

  /** Serves these exact bytes in place of the published items. */
  serve(body: string | Uint8Array, contentType = "application/xml"): void {
    this.recording = { body: typeof body === "string" ? body : new Uint8Array(body), contentType };
  }

  fail(fault: Fault, scope?: FaultScope): void {
    this.faults.add(fault, scope);
  }

  recover(): void {
    this.faults.clear();
  }

  read(): ReturnType<Feed["read"]> {
    const { name, language, format, homepage, items } = this;
    const channel = { name, language, format, homepage, items };
    return this.recording ?? { body: writeFeed(channel), contentType: UTF8_FEED };
  }
}
