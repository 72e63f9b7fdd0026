import { ApiError } from "@football/client/api-error";
import type { Article } from "@football/domain/api/news";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { openBrowserAsync } from "expo-web-browser";
import { RefreshControl, Share } from "react-native";
import { teamTarget } from "../src/features/follows/use-follows";
import { renderApp } from "./support/render-app";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const porto = { id: "212", name: "FC Porto", shortName: "Porto", badgeUrl: null, national: false };

function article(id: string, title: string, overrides: Partial<Article> = {}): Article {
  return {
    id,
    title,
    url: `https://post.example/${id}`,
    sourceName: "The Post",
    summary: "A header settled it.",
    imageUrl: null,
    language: "en",
    publishedAt: new Date().toISOString(),
    category: "news",
    teamIds: [porto.id],
    playerIds: [],
    teams: [porto],
    players: [],
    storyId: id,
    publisherCount: 1,
    trendScore: 0,
    move: null,
    hidden: false,
    ...overrides,
  };
}

const win = article("a", "Porto win the derby", { publisherCount: 2 });
const sameStory = article("b", "Derby goes to Porto", { storyId: "a" });

it("groups a story under its reason, and refreshes with a pull", async () => {
  let items = [win, sameStory];
  const { requests } = await renderApp("/", {
    follows: [teamTarget(porto)],
    api: { "GET /feed": () => ({ items }) },
  });
  expect(await screen.findByText(sameStory.title)).toBeOnTheScreen();
  expect(screen.getAllByText("Because you follow Porto")).toHaveLength(1);
  expect(screen.getByText("2 sources")).toBeOnTheScreen();
  expect(requests.find(({ route }) => route === "GET /feed")?.query).toMatchObject({
    filter: "all",
    teams: "212",
  });

  items = [article("c", "Porto name their squad"), ...items];
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(await screen.findByText("Porto name their squad")).toBeOnTheScreen();
});

it("asks for trending news and offers teams when nothing is followed", async () => {
  const { requests } = await renderApp("/", { api: { "GET /feed": { items: [win] } } });
  expect(await screen.findByRole("button", { name: "Pick your teams" })).toBeOnTheScreen();
  expect(requests.find(({ route }) => route === "GET /feed")?.query.filter).toBe("trending");
});

it("opens an article from its card while offline, with its source and share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const offline = () => {
    throw new ApiError("network", "offline", 0);
  };
  await renderApp("/", { api: { "GET /feed": { items: [win] }, "GET /articles/:id": offline } });
  fireEvent.press(await screen.findByText(win.title));
  expect(await screen.findByText(win.summary)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole("button", { name: "Read at source" }));
  expect(openBrowserAsync).toHaveBeenCalledWith(win.url);
  fireEvent.press(screen.getByRole("button", { name: "Share" }));
  expect(JSON.stringify(share.mock.calls)).toContain(win.url);
});
