// What only a phone does: gestures, the system's Back, links, and other apps in front of ours.
import type { ArticlePage } from "@football/domain/api/news";
import { Button } from "@football/ui/button";
import { PressableCard } from "@football/ui/card";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { openBrowserAsync } from "expo-web-browser";
import { AppState, RefreshControl } from "react-native";
import { GestureDetector, State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";
import { followedTeam } from "./support/follows";
import { renderApp } from "./support/render-app";
import { touchAndMove } from "./support/touch";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

function article(title: string): ArticlePage {
  return {
    id: "a",
    storyId: "a",
    url: "https://post.example/a",
    title,
    summary: "",
    imageUrl: null,
    sourceName: "The Post",
    language: "en",
    publishedAt: new Date().toISOString(),
    category: "news",
    teamIds: [],
    playerIds: [],
    teams: [],
    players: [],
    move: null,
    publisherCount: 1,
    articleCount: 1,
    publisher: "the post",
    matchId: null,
    matchRole: null,
    trendScore: 0,
    hidden: false,
    coverage: [],
    coverageElsewhere: [],
  };
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ["a button", (onPress: () => void) => <Button label="Delete for good" onPress={onPress} />],
  ["a card", (onPress: () => void) => <PressableCard onPress={onPress} />],
])("a finger that slides off %s does not press it", async (_, draw) => {
  const onPress = jest.fn();
  await renderApp(draw(onPress));
  const control = await screen.findByRole("button");

  await touchAndMove(control, 120);
  expect(onPress).not.toHaveBeenCalled();
  await touchAndMove(control, 5);
  expect(onPress).toHaveBeenCalledTimes(1);
});

function swipeFirstRow(translationX: number) {
  const { gesture, children: row } = screen.UNSAFE_getAllByType(GestureDetector)[0]!.props;
  row.props.onLayout({ nativeEvent: { layout: { width: 350 } } });
  return act(async () => {
    fireGestureHandler(gesture, [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]);
    await jest.advanceTimersByTimeAsync(1000);
  });
}

test("a long swipe unfollows, a short one does not, and the toast undoes it", async () => {
  const follows = [followedTeam("42", "Arsenal"), followedTeam("212", "Porto")];
  await renderApp("/profile", { follows });
  const rows = () =>
    screen.getAllByLabelText(/^Unfollow /).map(({ props }) => props.accessibilityLabel);
  await waitFor(() => expect(rows()).toHaveLength(2));
  const [first, second] = rows();

  await swipeFirstRow(-40);
  expect(rows()).toHaveLength(2);
  await swipeFirstRow(-200);
  expect(rows()).toEqual([second]);

  fireEvent.press(await screen.findByText(/undo/i));
  expect(await screen.findByLabelText(first)).toBeOnTheScreen();
});

test("a pull spins until the page has been fetched again", async () => {
  let title = "Porto lead the derby";
  await renderApp("/article/a", { api: { "GET /articles/:id": () => article(title) } });
  await screen.findByText(title);
  const control = () => screen.UNSAFE_getByType(RefreshControl).props;

  title = "Porto win the derby";
  act(() => void control().onRefresh());
  expect(control().refreshing).toBe(true);
  expect(await screen.findByText(title)).toBeOnTheScreen();
  await waitFor(() => expect(control().refreshing).toBe(false));
});

function becomeApp(state: "background" | "active") {
  const listeners = jest.mocked(AppState).addEventListener.mock.calls;
  return act(async () => listeners.forEach(([, listener]) => listener(state)));
}

test("the app rests behind the in-app browser, and is where it was on return", async () => {
  const story = article("Porto win the derby");
  const api = { "GET /feed": { items: [story] }, "GET /articles/:id": story };
  const { requests } = await renderApp("/", { api });
  fireEvent.press(await screen.findByText(story.title));
  fireEvent.press(await screen.findByRole("button", { name: "Read at source" }));
  expect(openBrowserAsync).toHaveBeenCalledWith(story.url);

  await becomeApp("background");
  requests.length = 0;
  await act(() => jest.advanceTimersByTimeAsync(120_000));
  expect(requests.map(({ route }) => route)).not.toContain("GET /health");
  await becomeApp("active");

  await waitFor(() => expect(requests.map(({ route }) => route)).toContain("GET /health"));
  expect(screen).toHavePathname("/article/a");
  fireEvent.press(screen.getByRole("button", { name: "Back" }));
  expect(screen).toHavePathname("/");
  expect(await screen.findByText(story.title)).toBeOnTheScreen();
});

test("an https link starts a new install at its screen, and Back leads into the app", async () => {
  const link = "https://scores.example.com/article/a?from=chat";
  const api = { "GET /articles/:id": article("Porto win the derby") };
  await renderApp(link, { api, preferences: { onboarded: false } });

  expect(await screen.findByText("Porto win the derby")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Back" }));
  expect(await screen.findByText("Choose your language")).toBeOnTheScreen();
});

test("https and footballnews links lead the running app to their screens", async () => {
  const listen = jest.spyOn(jest.requireMock("expo-linking"), "addEventListener");
  await renderApp("/profile");
  await screen.findByRole("button", { name: "Sign in" });

  for (const [url, path] of [
    ["https://scores.example.com/match/7?tab=lineups", "/match/7?tab=lineups"],
    ["https://scores.example.com/team/42", "/team/42"],
    ["https://scores.example.com/rumor/r1", "/rumor/r1"],
    ["https://scores.example.com/join/ABCD2345", "/join/ABCD2345"],
    ["footballnews://join/WXYZ6789", "/join/WXYZ6789"],
  ] as const) {
    const opened = listen.mock.lastCall![1] as (event: { url: string }) => Promise<void>;
    await act(() => opened({ url }));
    await waitFor(() => expect(screen).toHavePathnameWithParams(path));
  }
});
