import type { Lineup, LineupPlayer } from "@football/domain/api/lineups";
import type { MatchDetail } from "@football/domain/api/matches";
import { slotsOf } from "@football/domain/lineup-layout";
import { fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo, Dimensions } from "react-native";
import { LineupsTab } from "../src/features/lineups/lineups-tab";
import { renderApp } from "./support/render-app";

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

function showFinished(lineups: Lineup[]) {
  const match = {
    id: "1",
    status: "finished",
    kickoff: "2026-03-14T15:00:00Z",
    homeTeam: team("42", "Arsenal"),
    awayTeam: team("49", "Chelsea"),
    lineups,
  } as MatchDetail;
  const api = { "GET /matches/:id/team-news": { probable: [], absences: [], backgrounds: [] } };
  return renderApp(<LineupsTab match={match} />, { api });
}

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
