import { locales } from "@football/domain/languages";
import { expect, it } from "vitest";
import { startTestServer } from "../../../../test/harness";
import { detailOf, importAll, poll } from "../../../../test/match-day";
import type { TestServer } from "../../../../test/test-server";

async function linesOf(...request: Parameters<typeof detailOf>) {
  const { events } = await detailOf(...request);
  return events.map(({ text }) => text);
}

function playCupTie({ standIn }: TestServer) {
  const home = standIn.team({ name: "Germany", national: true, competition: 5 });
  const away = standIn.team({ name: "Spain", national: true, competition: 5 });
  const match = standIn.match({ home, away, competition: 5 }).announceLineups();
  const named = (id: number, name: string) => ({ id, name });
  const [nine, ten, four] = [named(9, "Nine"), named(10, "Ten"), named(4, "Four")];
  const kick = { comments: "Penalty Shootout", minute: 120 };

  match.goal("home", { minute: 12, player: nine, assist: ten });
  match.card("away", "Yellow", { minute: 30, player: four, comments: "Foul" });
  match.event("home", "Goal", {
    minute: 45,
    addedMinute: 2,
    detail: "Missed Penalty",
    player: ten,
  });
  match.halfTime().substitute("home", { minute: 46, off: ten, on: named(14, "Fourteen") });
  match.event("home", "Var", { minute: 60, detail: "Goal Disallowed - offside", player: nine });
  match.card("away", "Red", { minute: 70, player: four });
  match.card("away", "Yellow", { minute: 70, player: four });
  match.goal("away", { minute: 90, addedMinute: 4, detail: "Own Goal", player: nine });
  match.event("away", "Goal", { ...kick, addedMinute: 2, detail: "Missed Penalty", player: ten });
  match.event("home", "Goal", { ...kick, addedMinute: 1, detail: "Penalty", player: nine });
  return match.finish(undefined, { home: 1, away: 0 });
}

it("tells a match from its data, in the language asked for", async () => {
  const server = await startTestServer();
  const match = playCupTie(server);
  await importAll(server);

  expect(await linesOf(server, match)).toMatchInlineSnapshot(`
    [
      "The lineups are in.",
      "Kickoff! Germany v Spain is under way at Germany Stadium.",
      "Goal! Nine (Germany) breaks the deadlock. Ten set it up. Germany 1–0 Spain.",
      "Yellow card for Four (Spain) after a foul.",
      "Penalty missed by Ten (Germany).",
      "Half-time. Germany 1–0 Spain.",
      "The second half is under way.",
      "Substitution: Fourteen (Germany) replaces Ten.",
      "VAR: goal disallowed for Nine (Germany). It was offside.",
      "Red card! Four (Spain) is sent off for a second yellow.",
      "Own goal! Nine (Germany) puts it into his own net. Germany 1–1 Spain.",
      "End of normal time. Germany 1–1 Spain.",
      "Extra time is under way.",
      "It goes to a penalty shoot-out.",
      "Nine (Germany) scores. 1–0 on penalties.",
      "Ten (Spain) fails to score. Still 1–0 on penalties.",
      "It’s all over. Germany 1–1 Spain. Germany win 1–0 on penalties.",
    ]
  `);
  const goalIn = async (locale: (typeof locales)[number]) =>
    (await linesOf(server, match, locale))[2];
  expect(await Promise.all(locales.slice(1).map(goalIn))).toMatchInlineSnapshot(`
    [
      "¡Gol! Nine (Alemania) marca el primero del partido. El pase fue de Ten. Alemania 1–0 España.",
      "Gol! Nine (Alemanha) faz o primeiro do jogo. O passe foi de Ten. Alemanha 1–0 Espanha.",
      "But ! Nine (Allemagne) débloque la rencontre. Il était servi par Ten. Allemagne 1–0 Espagne.",
      "¡Gol! Nine (Alemania) marca el primero del partido. El pase fue de Ten. Alemania 1–0 España.",
      "Golo! Nine (Alemanha) faz o primeiro do jogo. O passe foi de Ten. Alemanha 1–0 Espanha.",
    ]
  `);

  const english = await linesOf(server, match);
  for (const locale of locales.slice(1)) {
    const lines = await linesOf(server, match, locale);
    expect(lines.filter((line) => english.includes(line) || line.includes("{{"))).toEqual([]);
  }
});

it("keeps a name as text, and gives no running score while a goal is unaccounted for", async () => {
  const server = await startTestServer();
  const match = server.standIn.match();
  const player = { id: 1, name: "$t(goal.own) {{who}} <b>" };
  match.goal("home", { player, minute: 20 });
  match.set({ goals: { home: 1, away: 1 } });
  await poll(server);
  expect((await linesOf(server, match)).at(-1)).toBe(
    "Goal! $t(goal.own) {{who}} <b> (Home 1) scores.",
  );
});
