import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { withSharedData } from "@football/server/test/availability";
import { expect, it, onTestFinished, vi } from "vitest";
import { readCases } from "../lineups/cases";
import { run, score } from "./lineups";

async function predictions(lines: string[]) {
  const folder = mkdtempSync(join(tmpdir(), "lineups-"));
  const log = vi.spyOn(console, "log").mockImplementation(() => {});
  onTestFinished(() => rmSync(folder, { recursive: true }));
  try {
    writeFileSync(join(folder, "rows.jsonl"), lines.join("\r\n"));
    await run([join(folder, "rows.jsonl")]);
    return log.mock.calls.map(([line]) => JSON.parse(line).starters);
  } finally {
    log.mockRestore();
  }
}

it("names the line that is not a row", async () => {
  await expect(predictions(["", '{"team": "Arsenal"}'])).rejects.toThrow(/line 2/);
});

withSharedData("the probable XI on a recorded season", (path) => {
  const england = path("forecast", "lineups", "england-2023-24.jsonl");

  it("predicts a row from earlier rows only, without its own result", async () => {
    const lines = readFileSync(england, "utf8").split("\n").slice(0, 60);
    const { date, team, opponent, home, availability } = JSON.parse(lines[49]!);
    const unplayed = JSON.stringify({ date, team, opponent, home, availability });
    const blind = await predictions([...lines.slice(0, 49), unplayed]);
    expect(blind[49]).toHaveLength(11);
    expect((await predictions(lines)).slice(0, 50)).toEqual(blind);
  });

  it("gets 9.2 of England's starters right and gives true chances, on teams it never saw", () => {
    const { heldOut, widestGap, absenteesPicked } = score(readCases(england));
    expect(heldOut).toBeGreaterThanOrEqual(9.2);
    expect(widestGap).toBeLessThanOrEqual(5);
    expect(absenteesPicked).toBe(0);
  }, 120_000);
});
