import type { Alert } from "@football/domain/api/alerts";
import type { Selection } from "@football/domain/api/lineups";
import type { MatchDetail } from "@football/domain/api/matches";
import type { Prediction } from "@football/domain/api/predictions";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Notifications from "expo-notifications";
import { act, screen, waitFor } from "expo-router/testing-library";
import { followedTeam } from "./support/follows";
import { renderApp } from "./support/render-app";

const system = jest.mocked(Notifications);
const team = (id: string, name: string) => ({ id, name, shortName: name, national: false });
const named = (...names: string[]) => names.map((name) => ({ playerId: null, name }));

const alert = {
  eventId: "lineups",
  matchId: "7",
  type: "lineups",
  homeTeam: team("42", "Arsenal"),
  awayTeam: team("49", "Chelsea"),
  teamId: null,
  playerName: null,
  detectedAt: "2026-03-14T14:00:00.000Z",
} as Alert;

const selections: Selection[] = [
  {
    teamId: "42",
    changes: 4,
    headlines: [
      { subject: "top_scorer", place: "bench", players: named("T. Varzosa") },
      { subject: "regulars", place: "missing", players: named("A. One", "B. Two", "C. Three") },
    ],
  },
  { teamId: "49", changes: 1, headlines: [] },
];

test("the lineups alert tells what matters, and keeps or changes the pick", async () => {
  const pick = { matchId: "7", homeGoals: 2, awayGoals: 1, state: "open" } as Prediction;
  await renderApp("/profile", {
    api: {
      "GET /alerts": { items: [alert], cursor: "1" },
      "GET /predictions": { items: [pick] },
      "GET /matches/:id": ({ query }) =>
        query?.language
          ? new Promise(() => {})
          : ({ status: "scheduled", homeScore: null } as MatchDetail),
      "GET /matches/:id/selections": { items: selections },
    },
    follows: [followedTeam("42", "Arsenal")],
    signedIn: true,
  });
  const raised = () =>
    system.scheduleNotificationAsync.mock.calls.find(([{ identifier }]) => identifier)?.[0];
  await waitFor(() => expect(raised()).toBeDefined());

  expect(raised()?.content.body?.split("\n")).toEqual([
    expect.stringContaining("Your pick 2–1"),
    "Arsenal: Top scorer Varzosa is on the bench; 3 regulars are missing",
    "Chelsea: 1 change since the last match",
  ]);
  const [category, buttons = []] = system.setNotificationCategoryAsync.mock.lastCall ?? [];
  expect(raised()?.content.categoryIdentifier).toBe(category);
  const press = (label: string) =>
    act(async () =>
      system.addNotificationResponseReceivedListener.mock.lastCall?.[0]({
        actionIdentifier: buttons.find(({ buttonTitle }) => buttonTitle === label)?.identifier,
        notification: { request: raised() },
      } as never),
    );

  await press("Keep");
  await waitFor(async () => expect(await AsyncStorage.getItem("persist:keptPicks")).toContain("7"));
  expect(screen).toHavePathname("/profile");
  await press("Change");
  expect(screen).toHavePathnameWithParams("/match/7?tab=predict");
});
