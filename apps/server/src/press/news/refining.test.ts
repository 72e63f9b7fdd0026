import { once } from "node:events";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { expect, it, onTestFinished, vi } from "vitest";
import { describeOnEachDatabase } from "../../../test/harness";
import { newsroom } from "../../../test/newsroom";
import type { Answer } from "../tagging/language-model";

const WIN = "Arsenal beat Chelsea with a late goal in the Premier League";
const DERBY = "Referee under fire after red card in Premier League derby";

/** A model server whose requests wait until the test answers them. */
async function startModel() {
  const waiting: ServerResponse[] = [];
  const server = createServer((_, response) => void waiting.push(response)).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close().closeAllConnections());
  const asked = () => vi.waitUntil(() => waiting[0], { timeout: 20_000, interval: 5 });
  return {
    environment: { TAGGER_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}` },
    asked,
    async answer(changes: Partial<Answer>, status = 200) {
      await asked();
      const tags = { football: true, women: false, category: "news", teamIds: [], playerIds: [] };
      const content = JSON.stringify({ ...tags, summary: "", ...changes });
      const reply = JSON.stringify({ choices: [{ message: { content } }] });
      waiting.shift()?.writeHead(status).end(reply);
    },
  };
}

describeOnEachDatabase("a language model", (start) => {
  it("holds up no news, and its answer changes the card afterwards", async () => {
    const model = await startModel();
    const server = await start({ environment: model.environment });
    const { feed, poll, publisher, titles } = newsroom(server);
    publisher("Post").publish({ title: WIN });
    await poll();
    const refining = server.runJobs("refine-articles");
    await model.asked();
    publisher("Post").publish({ title: DERBY });
    await poll();
    expect(await titles()).toEqual([DERBY, WIN]);

    await model.answer({ summary: "A late goal decided it." });
    await model.answer({ football: false });
    await refining;
    expect(await feed()).toMatchObject([{ title: WIN, summary: "A late goal decided it." }]);
  });

  it("is asked again about an article that was edited while it thought", async () => {
    const model = await startModel();
    const server = await start({ environment: model.environment });
    const { feed, poll, publisher } = newsroom(server);
    const item = publisher("Post").publish({ title: WIN });
    await poll();
    const refining = server.runJobs("refine-articles");
    await model.asked();
    item.title = DERBY;
    await poll();

    await model.answer({ football: false });
    await model.answer({ summary: "A red card angered many." });
    await refining;
    expect(await feed()).toMatchObject([{ title: DERBY, summary: "A red card angered many." }]);
  });

  it("leaves the embedded tags when it fails, and gives an article up after three tries", async () => {
    const model = await startModel();
    const server = await start({ environment: model.environment });
    const { poll, publisher, titles } = newsroom(server);
    publisher("Post").publish({ title: WIN });
    await poll();
    for (let tries = 0; tries < 3; tries++) {
      await Promise.all([server.runJobs("refine-articles"), model.answer({}, 503)]);
    }
    await server.runJobs("refine-articles");

    expect(await titles()).toEqual([WIN]);
    expect(server.logLines.join()).toContain("answered 503");
  });
});
