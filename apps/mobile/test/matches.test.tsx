import type { Match, MatchDetail } from "@football/domain/api/matches";
import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Share } from "react-native";
import * as matchWords from "../src/features/matches/use-match-words";
import { renderApp } from "./support/render-app";

const team = (id: string, name: string) => ({
  id,
  name,
  shortName: name,
  badgeUrl: null,
  national: false,
});
const [porto, braga] = [team("212", "FC Porto"), team("217", "SC Braga")];

function match(overrides: Partial<Match> = {}): Match {
  return {
    id: "1",
    competitionId: "94",
    season: "2026",
    round: "Regular Season - 12",
    homeTeamId: porto.id,
    awayTeamId: braga.id,
    homeTeam: porto,
    awayTeam: braga,
    kickoff: new Date().toISOString(),
    status: "live",
    detail: null,
    minute: 45,
    addedMinute: 2,
    homeScore: 1,
    awayScore: 0,
    regularScore: null,
    shootOut: null,
    playSeen: true,
    lineupsOut: false,
    probabilities: { home: 0.5, draw: 0.3, away: 0.2 },
    updatedAt: new Date().toISOString(),
    ...overrides,
  };
}

function detail(overrides?: Partial<Match>): MatchDetail {
  const nobody = { playerId: null, otherPlayerId: null, otherPlayerName: null };
  return {
    ...match(overrides),
    referee: null,
    venue: null,
    events: [
      {
        ...nobody,
        id: "e1",
        matchId: "1",
        type: "own_goal",
        minute: 12,
        addedMinute: null,
        teamId: porto.id,
        playerName: "R. Costa",
        text: "Own goal by R. Costa",
      },
    ],
    lineups: [],
    stats: [{ type: "possession", home: 62, away: 38 }],
    facts: {
      headToHead: { homeWins: 0, draws: 0, awayWins: 0, matches: [] },
      homeForm: [],
      awayForm: [],
      scorers: [],
    },
  };
}

it("leads from the day's matches to a match's commentary, stats and facts", async () => {
  await renderApp("/matches", {
    api: { "GET /matches": { items: [match()] }, "GET /matches/:id": detail() },
  });
  fireEvent.press(
    await screen.findByRole("button", { name: "FC Porto 1, SC Braga 0, Live · 45+2'" }),
  );
  expect(await screen.findByText("Own goal by R. Costa")).toBeOnTheScreen();
  expect(screen.getByText("R. Costa 12' (OG)")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("tab", { name: "Stats" }));
  expect(await screen.findByText("62%")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("tab", { name: "Facts" }));
  expect(await screen.findByText("50%")).toBeOnTheScreen();
});

it.each([
  ["/match/1", "FC Porto 1 – 0 SC Braga (Live · 45+2')"],
  ["/team/212", "FC Porto"],
  ["/player/5", "R. Costa"],
])("shares %s with its title and address", async (path, title) => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const unknown = { photoUrl: null, position: null, nationality: null, age: null, number: null };
  const noRecord = { team: null, teamId: null, absence: null, seasons: [], form: [] };
  await renderApp(path, {
    api: {
      "GET /matches/:id": detail(),
      "GET /teams/:id": { ...porto, country: "Portugal", competitionIds: [], squad: [] },
      "GET /players/:id": { ...unknown, ...noRecord, id: "5", name: "R. Costa" },
    },
  });
  fireEvent.press(await screen.findByRole("button", { name: "Share" }));
  const { message, url } = share.mock.lastCall?.[0] ?? {};
  expect([message, url].join("\n").trim().split("\n")).toEqual([
    title,
    expect.stringMatching(new RegExp(`^https?://[^/]+${path}$`)),
  ]);
});

it("opens a finished match on its key moments", async () => {
  const played = detail({ status: "finished" });
  const [goal] = played.events;
  const corner = {
    ...goal!,
    id: "e2",
    type: "commentary",
    subject: "corner",
    text: "A corner",
  } as const;
  const api = {
    "GET /matches/:id": { ...played, events: [{ ...goal!, keyMoment: true }, corner] },
  };
  await renderApp("/match/1", { api });
  expect(await screen.findByText("Own goal by R. Costa")).toBeOnTheScreen();
  expect(screen.queryByText("A corner")).toBeNull();
  expect(screen.queryByText(/^Not every goal/)).toBeNull();
  fireEvent.press(screen.getByRole("tab", { name: "Everything" }));
  expect(screen.getByText("A corner")).toBeOnTheScreen();
});

it("says when a result's goals or the season's scorers are incomplete", async () => {
  const played = detail({ status: "finished", awayScore: 2 });
  const scorers = [{ teamId: porto.id, playerId: "8", name: "Sold", goals: 4, listed: false }];
  const facts = { ...played.facts, scorers, scorersPartial: true };
  await renderApp("/match/1", { api: { "GET /matches/:id": { ...played, facts } } });
  expect(await screen.findByText(/^Not every goal/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("tab", { name: "Facts" }));
  expect(screen.getByText(/^Incomplete/)).toBeOnTheScreen();
  fireEvent.press(screen.getByText("Sold"));
  expect(screen).toHavePathname("/match/1");
});

it("joins a score in the commentary, so that no line ends at its dash", async () => {
  const played = detail();
  const events = [{ ...played.events[0]!, text: "FC Porto 1–0 SC Braga." }];
  await renderApp("/match/1", { api: { "GET /matches/:id": { ...played, events } } });
  expect(await screen.findByText("FC Porto 1–\u20600 SC Braga.")).toBeOnTheScreen();
});

it.each([
  ["halftime", 15],
  ["finished", 300],
] as const)(
  "asks for a %s match every %i s, but not in the background",
  async (status, seconds) => {
    const { requests } = await renderApp("/match/1", {
      api: { "GET /matches/:id": detail({ status }) },
    });
    await screen.findByText("Own goal by R. Costa");
    const asked = () => requests.filter(({ route }) => route === "GET /matches/:id").length;
    const wait = (time: number) => act(() => jest.advanceTimersByTimeAsync(time * 1000));

    await wait(seconds - 2);
    expect(asked()).toBe(1);
    await wait(3);
    expect(asked()).toBe(2);
    act(() => focusManager.setFocused(false));
    await wait(2 * seconds);
    expect(asked()).toBe(2);
    act(() => focusManager.setFocused(true));
    await wait(1);
    expect(asked()).toBe(3);
  },
);

it("leads from a table to a team, its squad and a player", async () => {
  const player = {
    id: "9",
    name: "Rui Lago",
    teamId: porto.id,
    team: porto,
    position: "forward" as const,
    nationality: "Spain",
    photoUrl: null,
  };
  const record = { played: 3, won: 2, drawn: 1, lost: 0, goalsFor: 5, goalsAgainst: 1, points: 7 };
  await renderApp("/competitions", {
    api: {
      "GET /competitions": {
        items: [
          {
            id: "94",
            name: "Primeira Liga",
            country: "Portugal",
            season: "2026",
            type: "league",
            badgeUrl: null,
            hasStandings: true,
          },
        ],
      },
      "GET /competitions/:id/standings": {
        items: [
          {
            ...record,
            competitionId: "94",
            group: null,
            zone: null,
            teamId: porto.id,
            team: porto,
            position: 1,
          },
        ],
      },
      "GET /teams/:id": {
        ...porto,
        country: "Portugal",
        competitionIds: ["94"],
        squad: [{ ...player, number: 9 }],
      },
      "GET /teams/:id/matches": {
        upcoming: [match(), match({ id: "2", status: "scheduled" })],
        results: [],
      },
      "GET /players/:id": { ...player, age: 24, number: 9, absence: null, seasons: [], form: [] },
    },
  });
  fireEvent.press(await screen.findByText("Primeira Liga"));
  fireEvent.press(await screen.findByRole("button", { name: /^1\. FC Porto, played 3/ }));
  expect(await screen.findByText("Playing now")).toBeOnTheScreen();
  expect(screen.getByText("Next match")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("tab", { name: "Squad" }));
  fireEvent.press(await screen.findByText("Rui Lago"));
  expect(await screen.findByText("Number 9 · Forward · 24 years old · Spain")).toBeOnTheScreen();
});

it("redraws only the row whose score changed", async () => {
  const drawn = jest.spyOn(matchWords, "useMatchWords");
  const rows = ["1", "2", "3"].map((id) => match({ id }));
  let homeScore = 1;
  const items = () => rows.map((row) => ({ ...row, homeScore: row.id === "2" ? homeScore : 1 }));
  await renderApp("/matches", { api: { "GET /matches": () => ({ items: items() }) } });
  await screen.findAllByRole("button", { name: /FC Porto 1/ });
  await act(() => jest.advanceTimersByTimeAsync(1000));

  drawn.mockClear();
  homeScore = 2;
  await act(() => jest.advanceTimersByTimeAsync(15_000));
  expect(await screen.findByRole("button", { name: /FC Porto 2/ })).toBeOnTheScreen();
  expect(new Set(drawn.mock.calls.map(([{ id }]) => id))).toEqual(new Set(["2"]));
  drawn.mockRestore();
});
