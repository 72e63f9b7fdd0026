import type { Lineup, LineupPlayer, TeamNews } from "@football/domain/api/lineups";
import type { MatchDetail } from "@football/domain/api/matches";
import { slotsOf } from "@football/domain/lineup-layout";
import { shareAsync } from "expo-sharing";
import { fireEvent, screen, waitFor } from "expo-router/testing-library";
import { AccessibilityInfo, Dimensions } from "react-native";
import { captureRef } from "react-native-view-shot";
import { LineupsTab } from "../src/features/lineups/lineups-tab";
import { renderApp } from "./support/render-app";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(async () => "/tmp/xi.png") }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));

const team = (id: string, name: string) => ({
  id,
  name,
  shortName: name,
  badgeUrl: null,
  national: false,
});

const starters = slotsOf([1, 4, 3, 3]).map((slot, index): LineupPlayer => ({
  playerId: String(index + 1),
  name: `First Surname${index + 1}`,
  number: index + 1,
  position: null,
  photoUrl: null,
  hasPage: index > 0,
  slot,
  captain: false,
  isNew: false,
  onMinute: null,
  offMinute: null,
  cameOnFor: null,
  replacedBy: null,
  minutes: 90,
  goals: Number(index === 8),
  ownGoals: 0,
  assists: 0,
  yellowCards: 0,
  redCard: false,
  sentOffMinute: null,
  moments: [],
  rating: 7,
  bestPlayer: false,
  figures: { passes: 41 },
}));

const lineup: Lineup = {
  matchId: "1",
  teamId: "42",
  confirmed: true,
  formation: "4-3-3",
  layout: "pitch",
  kit: { outfield: null, goalkeeper: null },
  coach: null,
  starters,
  subs: [],
  droppedOut: null,
};

function show(facts: Partial<MatchDetail>, news: Partial<TeamNews> = {}, restart = false) {
  const match = {
    id: "1",
    kickoff: "2026-03-14T15:00:00Z",
    homeTeam: team("42", "Arsenal"),
    awayTeam: team("49", "Chelsea"),
    homeScore: null,
    awayScore: null,
    lineups: [],
    ...facts,
  } as MatchDetail;
  const api = {
    "GET /matches/:id/team-news": { probable: [], absences: [], backgrounds: [], ...news },
  };
  return renderApp(<LineupsTab match={match} />, { api, restart });
}

const showFinished = (lineups: Lineup[]) => show({ status: "finished", lineups });

function setDevice({ screenReader = false, fontScale = 1 }) {
  jest.spyOn(AccessibilityInfo, "isScreenReaderEnabled").mockResolvedValue(screenReader);
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}

beforeEach(() => setDevice({}));

test("a player on the pitch opens his figures, and can be followed only if he has a page", async () => {
  await showFinished([lineup]);
  expect(await screen.findByText("Surname9")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: /Number 9, 1 goal, Rating 7.0/ }));
  expect(screen.getByText("41")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Follow/ })).toBeOnTheScreen();

  fireEvent.press(screen.getByRole("button", { name: "Close" }));
  fireEvent.press(screen.getByRole("button", { name: /Number 1,/ }));
  expect(screen.getByText("41")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Follow/ })).toBeNull();
});

test("a season says how much of it is counted, and one known age makes no layer", async () => {
  const { playerId } = starters[8]!;
  const player = { playerId: playerId!, age: 30, nationality: null, goals: 2, assists: 1 };
  const cover = { teamId: "42", played: 12, counted: 9, regulars: null };
  const backgrounds = [{ ...cover, players: [{ ...player, regular: true }] }];
  await show({ status: "finished", lineups: [lineup] }, { backgrounds });
  expect(await screen.findByRole("tab", { name: "Goals and assists" })).toBeOnTheScreen();
  expect(screen.queryByRole("tab", { name: "Age" })).toBeNull();
  fireEvent.press(screen.getByRole("button", { name: /Number 9,/ }));
  expect(screen.getByText(/2 goals, 1 assist \(matches counted: 9 of 12\)$/)).toBeOnTheScreen();
});

test.each([{ screenReader: true }, { fontScale: 1.5 }])("%o gets the list", async (device) => {
  setDevice(device);
  await showFinished([lineup]);
  expect(await screen.findByText("First Surname9")).toBeOnTheScreen();
  expect(screen.queryByTestId("lineups-pitch")).toBeNull();
});

test("five starters are a list marked incomplete", async () => {
  await showFinished([{ ...lineup, layout: "incomplete", starters: starters.slice(0, 5) }]);
  expect(await screen.findByText("Incomplete")).toBeOnTheScreen();
  expect(screen.getAllByText(/^First Surname/)).toHaveLength(5);
  expect(screen.queryByTestId("lineups-pitch")).toBeNull();
});

test("a finished match without lineups says that they are unavailable", async () => {
  await showFinished([]);
  expect(await screen.findByText("Lineups unavailable")).toBeOnTheScreen();
});

test("a change in added time keeps its minute on the pitch and the sheet, which steps on", async () => {
  const off = { kind: "off" as const, minute: 90, addedMinute: 3 };
  const changed = starters.with(8, { ...starters[8]!, offMinute: 90, moments: [off] });
  await showFinished([{ ...lineup, starters: changed }]);
  fireEvent.press(await screen.findByRole("button", { name: /Number 9, Off at 90\+3'/ }));
  expect(screen.getByText("90+3'")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Next player: First Surname10" }));
  expect(screen.getByRole("heading", { name: "First Surname10" })).toBeOnTheScreen();
});

test("a match in play does not promise lineups that are late", async () => {
  await show({ status: "live" });
  expect(await screen.findByText(/not reported before kickoff/)).toBeOnTheScreen();
});

test("a fan's XI is shared, outlasts a restart and is scored", async () => {
  const guessed = (player: LineupPlayer) => {
    const { playerId, name, number, position, photoUrl, hasPage, slot, isNew } = player;
    const guess = { doubtful: false, recentStarts: 5, chance: 0.9, rival: null };
    return { playerId, name, number, position, photoUrl, hasPage, slot, isNew, ...guess };
  };
  const newcomer = { ...starters[8]!, playerId: "19", name: "Nuno Novo", number: 19 };
  const probable = {
    ...lineup,
    recentMatches: 5,
    starters: starters.map(guessed),
    reserves: [guessed({ ...newcomer, slot: null })],
  };
  await show({ status: "scheduled" }, { probable: [probable] });
  fireEvent.press(await screen.findByRole("button", { name: "Edit as your own XI: Arsenal" }));
  fireEvent.press(screen.getAllByRole("button", { name: /Number 9$/ }).at(-1)!);
  fireEvent.press(screen.getByText("Nuno Novo"));
  fireEvent.press(screen.getByRole("button", { name: "Save my XI" }));
  fireEvent.press(screen.getByRole("button", { name: /^Share as a picture: My XI/ }));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(captureRef).toHaveBeenCalledTimes(1);

  screen.unmount();
  const announced = { ...lineup, starters: starters.with(8, newcomer) };
  await show({ status: "scheduled", lineups: [announced] }, {}, true);
  expect(await screen.findByText("You got 11 of 11; our model got 10")).toBeOnTheScreen();
});
