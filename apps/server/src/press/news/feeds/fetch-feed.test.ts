import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { promisify } from "node:util";
import { gzipSync } from "node:zlib";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";
import {
  isPublicAddress,
  lookupPublicAddress,
  namesPrivateAddress,
} from "../../../platform/addresses";
import { createFeedFetcher } from "./fetch-feed";
import { MAX_FEED_BYTES } from "./limits";

const NOW = Date.UTC(2026, 7, 3, 12);
const unseen = { etag: null, lastModified: null };
const fetcher = createFeedFetcher(() => NOW);
afterAll(() => fetcher.close());

async function publisher(listener: RequestListener): Promise<string> {
  const server = createServer(listener).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
}

const replying = (status: number, headers = {}, body: Buffer | string = "") =>
  publisher((_request, response) => response.writeHead(status, headers).end(body));

describe("fetching a feed", () => {
  it("sends back the validators, and gives null for a 304", async () => {
    const lastModified = new Date(NOW).toUTCString();
    const url = await publisher(({ headers }, response) => {
      const same =
        headers["if-none-match"] === '"1"' && headers["if-modified-since"] === lastModified;
      response
        .writeHead(same ? 304 : 200, { etag: '"1"', "last-modified": lastModified })
        .end("<rss/>");
    });
    const first = await fetcher.fetch(url, unseen);
    expect(first).toEqual({ xml: "<rss/>", url, etag: '"1"', lastModified });
    expect(await fetcher.fetch(url, first ?? unseen)).toBeNull();
  });

  it.each([
    ["no label", "text/xml", Buffer.from("São Paulo")],
    ["the header", "text/xml; charset=ISO-8859-1", Buffer.from("São Paulo", "latin1")],
    [
      "the declaration",
      "text/xml",
      Buffer.from('<?xml encoding="ISO-8859-1"?>São Paulo', "latin1"),
    ],
    ["a byte-order mark", "text/xml; charset=utf-8", Buffer.from("\ufeffSão Paulo", "utf16le")],
  ])("decodes by %s", async (_name, type, bytes) => {
    const feed = await fetcher.fetch(await replying(200, { "content-type": type }, bytes), unseen);
    expect(feed?.xml).toMatch(/São Paulo$/);
  });

  it.each([
    [403, {}, { message: "HTTP 403", retryAfter: 0 }],
    [202, {}, { message: "an empty reply (HTTP 202)" }],
    [429, { "retry-after": "600" }, { retryAfter: 600_000 }],
    [503, { "retry-after": new Date(NOW + 60_000).toUTCString() }, { retryAfter: 60_000 }],
    [302, { location: "/" }, { message: "redirected more than 5 times" }],
    [
      302,
      { location: "data:text/xml,<rss/>" },
      { message: expect.stringContaining("web address") },
    ],
  ])("explains a %i with %j", async (status, headers, error) => {
    await expect(fetcher.fetch(await replying(status, headers), unseen)).rejects.toMatchObject(
      error,
    );
  });

  it("counts the size after decompression", async () => {
    const small = gzipSync(Buffer.alloc(MAX_FEED_BYTES + 1, " "));
    const url = await replying(200, { "content-encoding": "gzip" }, small);
    await expect(fetcher.fetch(url, unseen)).rejects.toThrow("larger than 5 MB");
  });

  it("gives up on a body that never ends", async () => {
    const impatient = createFeedFetcher(() => NOW, 50);
    onTestFinished(() => impatient.close());
    const url = await publisher((_request, response) => response.write("<rss>"));
    await expect(impatient.fetch(url, unseen)).rejects.toThrow("no full reply");
  });
});

describe("private addresses", () => {
  it("follows a redirect within the listed address", async () => {
    const url = await publisher((request, response) => {
      if (request.url === "/moved") response.end("<rss/>");
      else response.writeHead(301, { location: "/moved" }).end();
    });
    expect(await fetcher.fetch(url, unseen)).toMatchObject({ url: `${url}moved` });
  });

  it.each(["127.0.0.1", "localhost"])("never follows one to another port of %s", async (host) => {
    let visits = 0;
    const other = await publisher((_request, response) => response.end(`<rss>${++visits}</rss>`));
    const url = await replying(302, { location: other.replace("127.0.0.1", host) });
    await expect(fetcher.fetch(url, unseen)).rejects.toThrow("private address");
    expect(visits).toBe(0);
  });

  it.each([true, false])("refuses a name that resolves to one (all: %s)", async (all) => {
    await expect(promisify(lookupPublicAddress)("localhost", { all })).rejects.toThrow("private");
  });

  it("knows them in every spelling", () => {
    const hosts =
      "10.1.2.3 100.64.0.1 169.254.1.1 0.0.0.0 0x7f.1 [::1] [fd00::1] [::ffff:10.0.0.1]";
    const missed = hosts
      .split(" ")
      .filter((host) => !namesPrivateAddress(new URL(`http://${host}`)));
    expect(missed).toEqual([]);
    expect(["151.101.0.81", "2a04:4e42::81"].every(isPublicAddress)).toBe(true);
  });
});
