import { readdirSync } from "node:fs";
import { createTagger } from "@football/server/press/tagging/tagger";
import { expect, it } from "vitest";
import { withSharedData } from "@football/server/test/availability";
import { readArticles, readCatalog, readLabels, textOf } from "../tagging/material";
import { labelsOf, scoreTags } from "../tagging/scores";
import { cluster, readStories, scoreStories, storyArticles } from "../tagging/stories";

// Floors a little under the figures in docs/tagging.md, to catch a lexicon or weights gone wrong.
withSharedData("accuracy on the held-out labels", (path) => {
  function material(ids: ReadonlyMap<string, unknown>) {
    const rows = readdirSync(path("news", "articles"))
      .filter((file) => file.endsWith(".jsonl"))
      .flatMap((file) => readArticles(path("news", "articles", file)))
      .filter(({ id }) => ids.has(id));
    return { rows, tagger: createTagger(readCatalog(path("news", "labelled", "catalog.json"))) };
  }

  it("holds for teams, players and transfers", { timeout: 60_000 }, () => {
    const labels = readLabels(new URL("../labels/tagging-test.tsv", import.meta.url));
    const { rows, tagger } = material(labels);
    const { all } = scoreTags(
      rows.map((row) => ({
        expected: { ...row, ...labels.get(row.id) },
        found: labelsOf(tagger.tag(textOf(row))),
      })),
    );
    expect(all?.teams?.f1).toBeGreaterThan(0.95);
    expect(all?.players?.f1).toBeGreaterThan(0.95);
    expect(all?.transfer?.f1).toBeGreaterThan(0.89);
  });

  it("holds for the sport, from the text alone", { timeout: 60_000 }, () => {
    const labels = readLabels(new URL("../labels/tagging-test-sport.tsv", import.meta.url));
    const { rows, tagger } = material(labels);
    const { all } = scoreTags(
      rows.map((row) => ({
        expected: { ...row, ...labels.get(row.id) },
        found: labelsOf(tagger.tag(textOf({ ...row, url: null }))),
      })),
    );
    expect(all?.football?.recall).toBeGreaterThan(0.98);
    expect(all?.otherSport?.recall).toBeGreaterThan(0.92);
  });

  it.each([
    ["stories-test.tsv", 0.87],
    ["stories-test-backlog.tsv", 0.81],
  ])("holds for the stories of %s", { timeout: 60_000 }, (table, leastPrecision) => {
    const expected = readStories(new URL(`../labels/${table}`, import.meta.url));
    const { rows, tagger } = material(expected);
    const { precision, recall } = scoreStories(expected, cluster(storyArticles(rows, tagger)));
    expect(precision).toBeGreaterThan(leastPrecision);
    expect(recall).toBeGreaterThan(0.8);
  });
});
