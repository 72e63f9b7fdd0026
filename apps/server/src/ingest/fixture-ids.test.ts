import { expect, it } from "vitest";
import { withSharedData } from "../../test/availability";
import { startTestServer } from "../../test/harness";
import { readRecording, recordingsIn } from "../../test/recordings";
import { wireMatch } from "../provider/wire/match";
import { startPolling } from "./polling/polling";

withSharedData("recorded seasons", (path) => {
  it("keep every match apart, both legs of a tie included, in whatever order they arrive", async () => {
    const server = await startTestServer();
    const { writer } = startPolling(server.context);
    const ids = new Set<string>();
    // Ties, a season seen halfway and at its end, and the one rematch within a round.
    const files = recordingsIn(path("provider", "fixtures-season")).filter((file) =>
      /\/(2_2024|71_2024|253_2020)/.test(file),
    );
    expect(files).toHaveLength(4);
    for (const file of files.reverse()) {
      const reports = readRecording(file).response.map((item) => wireMatch.parse(item));
      const origin = { askedAt: server.clock.now(), source: "list" } as const;
      await writer.storeMatches(
        reports.filter((_, index) => index % 3 === 0),
        origin,
      );
      await writer.storeMatches(reports, { ...origin, isWholeSeason: true });
      for (const { id } of reports) ids.add(id);
    }
    const stored = await server.db.selectFrom("matches").select(["id", "providerId"]).execute();
    expect(stored.filter(({ providerId }) => providerId === null)).toHaveLength(ids.size);
  });
});
