import { groupBy } from "@football/domain/groups";
import { peakHeatOf } from "@football/server/press/rumors/evidence/heat";
import { type Report, reportsOf } from "@football/server/press/rumors/move";
import { subjectOf } from "@football/server/press/rumors/names";
import { readMoves } from "@football/server/press/rumors/reading/read-move";
import { sagasOf } from "@football/server/press/rumors/evidence/saga";
import { createTagger } from "@football/server/press/tagging/tagger";
import { Command } from "commander";
import { readCorpus } from "../tagging/corpus";
import { textOf } from "../tagging/material";

function listHottest(folder: string, { count }: { count: number }): void {
  const { catalog, all } = readCorpus(folder);
  const tagger = createTagger(catalog);
  const reports = all.flatMap((row): Report[] => {
    const publishedAt = Date.parse(row.date ?? row.firstSeen ?? "");
    if (Number.isNaN(publishedAt)) return [];
    const source = { articleId: row.id, publisher: row.source ?? "", sourceName: "", publishedAt };
    return readMoves(textOf(row), tagger.tag(textOf(row))).flatMap((move, position) =>
      reportsOf(move, { ...source, position }),
    );
  });
  const titles = new Map(all.map(({ id, title }) => [id, title]));
  const sagas = [...groupBy(reports, ({ player }) => subjectOf(player)).values()]
    .flatMap((subjectReports) => sagasOf(subjectReports, []))
    // The articles span years, so each rumor is ranked as it stood at its last report.
    .sort((one, other) => peakHeatOf(other) - peakHeatOf(one));
  for (const { player, from, to, stage, fees, reports: sources } of sagas.slice(0, count)) {
    const timeline = sources.map((report) => `${report.stage}: ${titles.get(report.articleId)}`);
    console.log(JSON.stringify({ player, from, to, stage, fees, timeline }));
  }
}

export async function run(args: string[]): Promise<void> {
  await new Command("npm run -s evaluate -- rumors")
    .description("Prints the hottest rumors in a set of articles, with their sources, for reading")
    .argument("<folder>", "holds articles/ and labelled/")
    .option("--count <number>", "how many", Number, 50)
    .action(listHottest)
    .parseAsync(args, { from: "user" });
}
