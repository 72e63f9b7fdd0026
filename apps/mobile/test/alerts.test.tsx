import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { serverNow } from "@football/client/server-clock";
import type { Alert } from "@football/domain/api/alerts";
import type { MatchDetail } from "@football/domain/api/matches";
import type { Prediction } from "@football/domain/api/predictions";
import * as Notifications from "expo-notifications";
import { router } from "expo-router";
import { AppState, Linking, Platform } from "react-native";
import { scheduleReminders } from "../src/device/notifications";
import { ALERT_POLL_INTERVAL } from "../src/features/alerts/local-gateway";
import { MatchBell } from "../src/features/alerts/match-bell";
import type { ApiTable } from "./support/fake-api";
import { followedTeam } from "./support/follows";
import { renderApp } from "./support/render-app";

const system = jest.mocked(Notifications);
const team = (id: string, name: string) => ({
  id,
  name,
  shortName: name,
  badgeUrl: null,
  national: false,
});
const follows = [followedTeam("42", "Arsenal")];

const goal: Alert = {
  eventId: "g1",
  matchId: "7",
  type: "goal",
  detail: null,
  shootOut: null,
  homeTeam: team("42", "Arsenal"),
  awayTeam: team("49", "Chelsea"),
  homeScore: 1,
  awayScore: 0,
  minute: 34,
  addedMinute: null,
  teamId: "42",
  playerName: "Tom Vale",
  correctedEventId: null,
  detectedAt: "2026-03-14T15:34:00.000Z",
};

function logOf(...items: Alert[]) {
  return { "GET /alerts": () => ({ items, cursor: String(items.length) }) };
}

function permit(granted: boolean, canAskAgain: boolean) {
  system.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain } as never);
}

const nextPoll = () => act(() => jest.advanceTimersByTimeAsync(ALERT_POLL_INTERVAL));
const raised = () => system.scheduleNotificationAsync.mock.calls.map(([request]) => request);

beforeEach(() => {
  jest.clearAllMocks();
  permit(true, true);
});

test("a goal is raised once in the device's language, also after a restart", async () => {
  const { requests } = await renderApp(null, {
    api: logOf(goal),
    follows,
    preferences: { language: "fr" },
  });
  await nextPoll();
  screen.unmount();
  await renderApp(null, { api: logOf(goal), restart: true });
  await nextPoll();

  expect(raised()).toEqual([
    {
      identifier: "7/g1",
      content: {
        title: "⚽ Arsenal 1–0 Chelsea (34')",
        body: "But\u00a0! · Tom Vale (Arsenal)",
        sound: true,
        data: { path: "/match/7" },
      },
      trigger: Platform.OS === "android" ? { channelId: "matches" } : null,
    },
  ]);
  expect(requests.find(({ route }) => route === "PUT /devices/:deviceId")?.body).toMatchObject({
    language: "fr",
    prefs: { goal: true },
  });
});

test("the final whistle tells the user's pick and points", async () => {
  const whistle: Alert = {
    ...goal,
    type: "full_time",
    homeScore: 3,
    awayScore: 2,
    teamId: null,
    playerName: null,
  };
  // The alert can arrive before the server has scored the pick.
  const pick = {
    matchId: "7",
    homeGoals: 2,
    awayGoals: 1,
    points: null,
    state: "locked",
  } as Prediction;
  const match = { status: "finished", regularScore: { home: 3, away: 2 } } as MatchDetail;
  await renderApp(null, {
    api: { ...logOf(whistle), "GET /predictions": { items: [pick] }, "GET /matches/:id": match },
    follows,
    signedIn: true,
  });
  await nextPoll();

  expect(raised().map(({ content }) => [content.title, content.body])).toEqual([
    ["🏁 Arsenal 3–2 Chelsea", "Full time · Your pick 2–1 · 3 points"],
  ]);
});

test("a second leg gives the aggregate, and at the end who won the tie", async () => {
  const inTie = { ...goal, aggregate: { home: 1, away: 2 } };
  const end: Alert = { ...inTie, type: "full_time", teamId: null, playerName: null };
  const level = { aggregate: { home: 2, away: 2 }, shootOut: { home: 3, away: 4 } };
  const log = logOf(
    inTie,
    { ...end, eventId: "f", tieWinnerId: "49" },
    { ...end, ...level, eventId: "p", tieWinnerId: "49" },
  );
  await renderApp(null, { api: log, follows });
  await nextPoll();

  expect(raised().map(({ content }) => content.body)).toEqual([
    "Goal! · Tom Vale (Arsenal) · Aggregate 1–2",
    "Full time · Aggregate 1–2: Chelsea win the tie",
    expect.stringMatching(/^Chelsea .*4–3.* · Aggregate 2–2$/),
  ]);
});

test("an own goal, an overturned red card and a shoot-out say what happened", async () => {
  const red: Alert = { ...goal, eventId: "r", type: "red_card" };
  const log = logOf(
    { ...goal, detail: "own_goal" },
    red,
    { ...red, eventId: "c", type: "correction", detail: "red_card", correctedEventId: "r" },
    {
      ...goal,
      eventId: "f",
      type: "full_time",
      detail: "shoot_out",
      shootOut: { home: 2, away: 4 },
      teamId: null,
      playerName: null,
    },
  );
  await renderApp(null, { api: log, follows });
  await nextPoll();

  expect(raised().map(({ content }) => content.body)).toEqual([
    "Own goal! · Tom Vale (Chelsea)",
    "Red card · Tom Vale (Arsenal)",
    "Correction: red card overturned · Tom Vale (Arsenal)",
    "Chelsea win 4–2 on penalties",
  ]);
});

test("No spoilers holds a goal for its delay, through a restart, and raises it once", async () => {
  const log: Alert[] = [];
  const api: ApiTable = {
    "GET /alerts": ({ query }) => ({
      items: log.slice(Number(query?.after ?? log.length)),
      cursor: String(log.length),
    }),
  };
  await renderApp("/profile", { api, follows });
  fireEvent.press(await screen.findByRole("tab", { name: /^60/ }));
  log.push({ ...goal, detectedAt: new Date(serverNow()).toISOString() });
  await nextPoll();
  screen.unmount();
  await renderApp(null, { api, restart: true });
  await act(() => jest.advanceTimersByTimeAsync(40_000));
  expect(raised()).toEqual([]);

  await act(() => jest.advanceTimersByTimeAsync(30_000));
  expect(raised().map(({ identifier }) => identifier)).toEqual(["7/g1"]);
});

test("a tap on an alert stays on its match if that is open, and stacks any other", async () => {
  await renderApp("/profile");
  const tapOn = (path: string) =>
    act(async () =>
      system.addNotificationResponseReceivedListener.mock.lastCall?.[0]({
        notification: { request: { content: { data: { path } } } },
      } as never),
    );
  for (const path of ["/match/7", "/match/8", "/match/8", "/match/8?tab=lineups"])
    await tapOn(path);
  expect(screen).toHavePathname("/match/8");

  act(() => router.back());
  expect(screen).toHavePathname("/match/7");
});

test("the bell brings the alerts of a match that the user does not follow", async () => {
  const log: Alert[] = [];
  await renderApp(<MatchBell match={{ id: "7", homeTeamId: "42", awayTeamId: "49" }} />, {
    api: { "GET /alerts": () => ({ items: log, cursor: "1" }) },
  });
  fireEvent.press(await screen.findByRole("switch", { checked: false }));
  log.push(goal);
  await nextPoll();

  expect(raised()).toHaveLength(1);
});

test("the notification that started the app opens its match", async () => {
  system.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { path: "/match/7" } } } },
  } as never);
  await renderApp("/profile");

  await waitFor(() => expect(screen).toHavePathname("/match/7"));
});

test("a fresh Android 13, which reads denied, is asked after its channel is made", async () => {
  permit(false, true);
  await renderApp("/", { preferences: { onboarded: false } });
  for (let step = 0; step < 3; step++) fireEvent.press(await screen.findByText("Skip"));
  fireEvent.press(await screen.findByText("Allow notifications"));

  await waitFor(() => expect(screen).toHavePathname("/"));
  const [asked = 0] = system.requestPermissionsAsync.mock.invocationCallOrder;
  const [channelMade = Infinity] = system.setNotificationChannelAsync.mock.invocationCallOrder;
  expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(channelMade < asked).toBe(Platform.OS === "android");
});

test("Settings offers the prompt until it is refused, then the system settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  permit(false, true);
  await renderApp("/profile");
  const allow = await screen.findByText("Allow notifications");
  expect(screen.queryByText("Notifications are off")).toBeNull();

  fireEvent.press(allow);
  await screen.findByText("Notifications are off");
  fireEvent.press(screen.getByText("Open system settings"));
  expect(openSettings).toHaveBeenCalled();

  permit(true, true);
  const listeners = jest.mocked(AppState).addEventListener.mock.calls;
  await act(async () => listeners.forEach(([, listener]) => listener("active")));
  await waitFor(() => expect(screen.queryByText("Notifications are off")).toBeNull());
});

test("only the nearest 50 reminders are scheduled", async () => {
  const at = (minutes: number) => Date.now() + minutes * 60_000;
  const minutes = Array.from({ length: 70 }, (_, index) => 60 - index);
  await scheduleReminders(
    minutes.map((ahead) => ({ title: `${ahead}`, body: "", path: "/", at: at(ahead) })),
  );

  expect(raised().map(({ content }) => Number(content.title))).toEqual(
    Array.from({ length: 50 }, (_, index) => index + 1),
  );
});
