import type { Match } from "@football/domain/api/matches";
import type { Prediction } from "@football/domain/api/predictions";
import { DAY, HOUR, isoTime } from "@football/domain/time";
import { selectionAsync } from "expo-haptics";
import {
  cancelAllScheduledNotificationsAsync,
  scheduleNotificationAsync,
} from "expo-notifications";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { Platform, StyleSheet } from "react-native";
import { captureRef } from "react-native-view-shot";
import { teamTarget } from "../src/features/follows/use-follows";
import { ShareButton } from "../src/features/predictions/share/share-button";
import type { ApiTable } from "./support/fake-api";
import { arsenal, matchAgainst } from "./support/matches";
import { renderApp, testProfile } from "./support/render-app";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("expo-haptics", () => ({
  NotificationFeedbackType: {},
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

const saved: Prediction = {
  id: testProfile.id,
  userId: testProfile.id,
  matchId: "1",
  homeGoals: 2,
  awayGoals: 1,
  homeTeamId: "42",
  awayTeamId: "1",
  teamsChanged: null,
  submittedAt: isoTime(0),
  revision: 3,
  state: "open",
  points: null,
  tier: null,
  result: null,
  correctedFrom: null,
  savedTooLate: false,
};

const game = (matches: Match[]): ApiTable => ({
  "GET /game/team-matches": { items: matches },
  "GET /predictions": { items: [saved] },
  "GET /leaderboard": {
    items: [],
    players: 0,
    me: { rank: null, points: 0, exactScores: 0, index: null },
  },
});
const patience = { timeout: 5000 };
const hidden = { includeHiddenElements: true };

beforeEach(() => jest.clearAllMocks());

test("Share captures an opaque card that Android cannot flatten, and opens the share sheet", async () => {
  const scored = { ...saved, points: 3, result: { home: 3, away: 2 } };
  jest.mocked(captureRef).mockResolvedValue("/cache/prediction-1.png");
  await renderApp(<ShareButton match={matchAgainst("1", "Chelsea")} pick={scored} />, {
    signedIn: true,
    preferences: { language: "es" },
  });
  fireEvent.press(await screen.findByRole("button", { name: "Compartir" }));

  const card = await screen.findByTestId("share-card", hidden);
  expect(card.props.collapsable).toBe(false);
  expect(StyleSheet.flatten(card.props.style).backgroundColor).toMatch(/^#[\da-f]{6}$/);
  expect(card).toHaveTextContent(
    /Mi pronóstico.*Arsenal2\s–\s1.*Chelsea.*Resultado 3–2 · 3 puntos/,
  );
  // Neither badge ever loads.
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), patience);
  expect(jest.mocked(shareAsync).mock.calls).toEqual([
    ["file:///cache/prediction-1.png", expect.objectContaining({ mimeType: "image/png" })],
  ]);
});

test("a failed capture shows an error and shares nothing", async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error("No view found"));
  await renderApp(<ShareButton match={matchAgainst("1", "Chelsea")} pick={saved} />);
  fireEvent.press(await screen.findByRole("button", { name: "Share" }));

  expect(await screen.findByText(/couldn’t make the picture/, {}, patience)).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();
});

test("a stepper ticks, and the edit is submitted with the revision that it replaces", async () => {
  const { requests } = await renderApp("/predict", {
    signedIn: true,
    follows: [teamTarget(arsenal)],
    api: {
      ...game([matchAgainst("1", "Chelsea")]),
      "PUT /predictions/:matchId": { ...saved, awayGoals: 2, revision: 4 },
    },
  });
  fireEvent.press(await screen.findByRole("button", { name: "One more goal for Chelsea" }));
  fireEvent.press(await screen.findByRole("button", { name: "Submit 1 pick" }));

  expect(await screen.findByText("Prediction saved: 2–2")).toBeOnTheScreen();
  expect(selectionAsync).toHaveBeenCalledTimes(1);
  expect(requests.find(({ route }) => route.startsWith("PUT /predictions"))?.body).toEqual({
    homeGoals: 2,
    awayGoals: 2,
    teams: { homeTeamId: "42", awayTeamId: "1" },
    baseRevision: 3,
  });
});

test.each([
  [true, ["Arsenal – Everton"]],
  [false, []],
])("with reminders %s, those for unpicked matches are %j", async (reminders, titles) => {
  const kickoff = Date.now() + DAY;
  const matches = [
    matchAgainst("1", "Chelsea"),
    matchAgainst("2", "Everton", kickoff),
    { ...matchAgainst("3", "Fulham"), status: "postponed" as const },
  ];
  await renderApp("/predict", {
    signedIn: true,
    follows: [teamTarget(arsenal)],
    preferences: { reminders },
    api: game(matches),
  });
  await screen.findByText("1 still to pick");

  const scheduled = () =>
    jest.mocked(scheduleNotificationAsync).mock.calls.map(([request]) => request);
  await waitFor(() => expect(scheduled().map(({ content }) => content.title)).toEqual(titles));
  // Android may deliver an hour late, which must still be before the lock.
  const due = kickoff - (Platform.OS === "android" ? 1.5 * HOUR : HOUR);
  for (const { trigger, content } of scheduled()) {
    expect(Math.abs(Number((trigger as { date: Date }).date) - due)).toBeLessThan(5000);
    expect(content.body).toContain(`lock at ${new Date(kickoff).toISOString().slice(11, 16)}`);
  }
});

test("signing out cancels the reminders", async () => {
  const api = {
    ...game([matchAgainst("2", "Everton")]),
    "POST /auth/sign-out": { ok: true },
  } as const;
  await renderApp("/profile", { signedIn: true, follows: [teamTarget(arsenal)], api });
  await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalled());
  jest.clearAllMocks();

  fireEvent.press(screen.getByText("Sign out"));
  await screen.findByRole("button", { name: "Sign in" });
  await waitFor(() => expect(cancelAllScheduledNotificationsAsync).toHaveBeenCalled());
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(scheduleNotificationAsync).not.toHaveBeenCalled();
});
