import { ApiError } from "@football/client/api-error";
import type { LeagueRound, LeagueRow, LeagueTable } from "@football/domain/api/league-tables";
import type { League } from "@football/domain/api/leagues";
import { DAY, HOUR, isoTime } from "@football/domain/time";
import { scheduleNotificationAsync } from "expo-notifications";
import { fireEvent, screen, waitFor, within } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { captureRef } from "react-native-view-shot";
import type { ApiTable } from "./support/fake-api";
import { arsenal, matchAgainst } from "./support/matches";
import { renderApp, testProfile } from "./support/render-app";

const mockWrite = jest.fn();
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("expo-crypto", () => ({
  getRandomBytes: (count: number) => require("node:crypto").randomBytes(count),
}));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: jest.fn((...path) => ({ uri: path.join("/"), create() {}, write: mockWrite })),
}));

const me = { userId: testProfile.id, displayName: "Ana" };
const dan = { userId: "dan", displayName: "Dan" };
const league: League = {
  id: "office",
  name: "The Office",
  competitionIds: ["2", "39"],
  startsAt: null,
  season: 1,
  ownerId: dan.userId,
  code: "ABCD2345",
  inviteUrl: "https://scores.example/join/ABCD2345",
  memberCount: 2,
  reminders: false,
};
const round: LeagueRound = {
  id: "r7",
  name: "Regular Season - 7",
  leg: null,
  startsAt: isoTime(Date.now() - DAY),
  endsAt: isoTime(Date.now()),
  state: "under_way",
  winnerIds: [],
  formerWinnerIds: [],
};

function row(member: typeof me, rank: number, live: Partial<LeagueRow> = {}): LeagueRow {
  const exactScores = 3 - rank;
  const same = { livePoints: 20, liveExactScores: exactScores, liveRank: rank, previousRank: rank };
  return { ...member, rank, points: 20, exactScores, roundWins: 0, ...same, ...live };
}

const table: LeagueTable = {
  items: [row(dan, 1), row(me, 2)],
  live: false,
  stakes: [],
  recap: null,
};
const open = matchAgainst("1", "Chelsea");
const api: ApiTable = {
  "GET /leagues": { items: [], removals: [], demoCode: null },
  "GET /leagues/:id": league,
  "GET /leagues/:id/table": table,
  "GET /leagues/:id/rounds": { items: [round], currentId: round.id },
  "GET /game/league-matches": { items: [open] },
  "GET /predictions": { items: [] },
};
const press = async (name: string | RegExp, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name }));

beforeEach(() => jest.clearAllMocks());

test("an invitation names the league to a guest, and leads a member-to-be to its open round", async () => {
  const invite = { "GET /invites/:code": { ...league, joinedLeagueId: null } };
  await renderApp("/join/ABCD2345", { api: invite, preferences: { onboarded: false } });
  expect(await screen.findByText(/Champions League and Premier League/)).toBeOnTheScreen();
  expect(screen.getByText("2 members")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Sign in to join" })).toBeOnTheScreen();
  screen.unmount();

  const { requests } = await renderApp("/join/ABCD2345", {
    signedIn: true,
    preferences: { onboarded: false },
    api: { ...api, ...invite, "POST /leagues/join": league },
  });
  await press(/Reminder e-mails/, "switch");
  await press("Join the league");
  expect(await screen.findByText("1 still to pick")).toBeOnTheScreen();
  expect(requests.find(({ route }) => route === "POST /leagues/join")?.body).toEqual({
    code: league.code,
    reminders: true,
    timeZone: "UTC",
  });
});

test("Create sends the same id again after a lost reply", async () => {
  const lost = () => Promise.reject(new ApiError("timeout", "No reply", 0));
  const { requests } = await renderApp("/leagues", {
    signedIn: true,
    api: { ...api, "POST /leagues": lost },
  });
  await press("Create a league");
  fireEvent.changeText(screen.getByLabelText("League name"), "The Office");
  await press(/^Competitions: /);
  await press(/Champions League/, "checkbox");
  const sent = () =>
    requests.flatMap(({ route, body }) => (route === "POST /leagues" ? [body] : []));
  for (const count of [1, 2]) {
    await press("Create");
    await waitFor(() => expect(sent()).toHaveLength(count));
    await screen.findByRole("alert");
  }
  expect(sent()[0]).toMatchObject({ competitionIds: ["39", "2"], startsAt: "now" });
  expect(sent()[1]).toEqual(sent()[0]);
});

test("a live table is provisional, explains a tie and says which goal is needed", async () => {
  const stake = { matchId: "1", side: "home", team: arsenal, roundId: round.id } as const;
  const live: LeagueTable = {
    ...table,
    items: [row(dan, 1, { livePoints: 23 }), row(me, 2, { livePoints: 23, previousRank: 1 })],
    live: true,
    stakes: [{ ...stake, kind: "pass", rivals: [dan], takesLead: false }],
  };
  await renderApp("/league/office", {
    signedIn: true,
    api: { ...api, "GET /leagues/:id/table": live },
  });
  expect(
    await screen.findByText("One more Arsenal goal and you pass Dan for the round"),
  ).toBeOnTheScreen();
  expect(screen.getByTestId("league-own-row")).toHaveAccessibleName(
    "No. 2, Ana (you), 23 points, 3 of them provisional, Loses the tie: 1 exact score, down 1 place",
  );
});

test("a round shows who has picked, and offers a nudge to the share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const grid = {
    ...table,
    round,
    matches: [open, matchAgainst("2", "Everton")],
    picks: { dan: { "1": "hidden" as const } },
    missing: [{ ...dan, unpicked: 1 }],
    mailable: 1,
    deadline: open.kickoff,
    nudged: false,
  };
  await renderApp("/league/office?tab=rounds", {
    signedIn: true,
    api: { ...api, "GET /leagues/:id/rounds/:roundId": grid },
  });
  await press("Nudge the group chat");
  expect(screen.getByLabelText(/^Dan, Arsenal – Chelsea: Picked, hidden/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Dan, Arsenal – Everton: No pick")).toBeOnTheScreen();
  expect(share.mock.calls[0]?.[0].message).toMatch(
    /^⚽ The Office, Matchday 7: .* Dan\.\nNext deadline: .*\nhttps:\/\/scores.example\/league\/office\?tab=picks$/,
  );
});

test("the recap is shared as a picture, and the export as a file", async () => {
  jest.mocked(captureRef).mockResolvedValue("/cache/recap.png");
  const recap = {
    round: { ...round, state: "finished" as const, winnerIds: [dan.userId] },
    winners: [dan],
    winningPoints: 12,
    formerWinners: [],
    outstanding: 0,
    climber: { ...me, places: 2 },
    loneExact: null,
    me: { rank: 2, points: 9, exactScores: 0, seasonRank: 2 },
    players: 2,
  };
  await renderApp("/league/office", {
    signedIn: true,
    api: {
      ...api,
      "GET /leagues/:id/table": { ...table, recap },
      "GET /leagues/:id/export.csv": "Rank,Name",
    },
  });
  await press("Share the recap");
  expect(
    await screen.findByTestId("share-card", { includeHiddenElements: true }),
  ).toHaveTextContent(
    /The OfficeMatchday 7DanWinner · 12 points.*Ana · up 2 places.*No\. 2 of 2, 9 points/,
  );
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  await press(/^Export/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));
  expect(mockWrite).toHaveBeenCalledWith("\ufeffRank,Name");
  expect(jest.mocked(shareAsync).mock.calls[1]?.[0]).toBe("file:///cache/The-Office.csv");
});

test("with no match left, the owner is offered the season's end above the table", async () => {
  const owned = { ...league, ownerId: me.userId };
  const { requests } = await renderApp("/league/office", {
    signedIn: true,
    api: {
      ...api,
      "GET /leagues/:id": owned,
      "GET /game/league-matches": { items: [] },
      "POST /leagues/:id/seasons": owned,
    },
  });
  const card = await screen.findByLabelText("No more matches are scheduled");
  fireEvent.press(within(card).getByRole("button", { name: "End the season" }));
  await press("End it and start the next");
  await waitFor(() =>
    expect(requests.find(({ route }) => route.startsWith("POST /leagues"))?.body).toEqual({
      ends: 1,
    }),
  );
});

test("Predict opens on what the leagues need, and the device reminds of each day's first match", async () => {
  const noon = Math.floor(Date.now() / DAY) * DAY + 2 * DAY + 12 * HOUR;
  const items = [
    matchAgainst("1", "Chelsea", noon),
    matchAgainst("2", "Everton", noon + 1),
    matchAgainst("3", "Fulham", noon + DAY),
  ];
  await renderApp("/predict", {
    signedIn: true,
    preferences: { roundScope: "140" },
    api: { ...api, "GET /game/league-matches": { items } },
  });
  expect(await screen.findByText("3 still to pick")).toBeOnTheScreen();
  expect(screen.getByText(/^Next deadline: .*12:00$/)).toBeOnTheScreen();
  const titles = () =>
    jest.mocked(scheduleNotificationAsync).mock.calls.map(([{ content }]) => content.title);
  await waitFor(() => expect(titles()).toEqual(["Arsenal – Chelsea", "Arsenal – Fulham"]));
});
