import { ApiError } from "@football/client/api-error";
import type { Article } from "@football/domain/api/news";
import { contrast } from "@football/domain/shirt-colours";
import { themes } from "@football/ui/theme";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { openBrowserAsync } from "expo-web-browser";
import { RefreshControl, Share } from "react-native";
import { clubLook } from "../src/features/feed/club-look";
import { foldStories } from "../src/features/feed/stories";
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
    publisher: "the post",
    matchId: null,
    matchRole: null,
    storyId: id,
    articleCount: 1,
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

it("folds a story into one place, keeps every article once, and lets no later page add to a card", () => {
  const on = (storyId: string, id: string, publisher = "the post") =>
    article(id, id, { storyId, publisher });
  const pages = [
    [on("x", "muted", "the rag"), on("y", "1"), on("x", "2"), on("y", "3")],
    [on("y", "3"), on("x", "4"), on("z", "5")],
  ];
  const stories = foldStories(pages, [{ publisher: "the rag", sourceName: "The Rag" }]);
  const ids = (articles: Article[]) => articles.map(({ id }) => id).join();
  expect(stories.map(({ head, beneath, folded }) => [head.id, ids(beneath), ids(folded)])).toEqual([
    ["1", "3", ""],
    ["2", "", "4"],
    ["5", "", ""],
  ]);
});

it("keeps a poster's text readable on any shirt", () => {
  const steps = ["00", "33", "66", "88", "aa", "cc", "ff"];
  const shirts = steps.flatMap((r) => steps.flatMap((g) => steps.map((b) => `#${r}${g}${b}`)));
  const contrasts = Object.values(themes).flatMap((colors) =>
    shirts.map((colour) =>
      contrast(clubLook({ colour, numberColour: null }, colors).ground, colors.onNavyMuted),
    ),
  );
  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
});

it("offers another language where the feed is empty, and mutes a publisher from its article", async () => {
  const spanish = article("s", "El Oporto gana el derbi", { language: "es" });
  await renderApp("/", {
    api: {
      "GET /feed": ({ query }) =>
        query.also ? { items: [spanish, win] } : { items: [], moreIn: ["es"] },
      "GET /articles/:id": {
        ...spanish,
        publisher: "the post",
        coverage: [],
        coverageElsewhere: [],
      },
    },
  });
  fireEvent.press(await screen.findByRole("button", { name: "Also show news in Spanish" }));
  fireEvent.press(await screen.findByText(spanish.title));
  fireEvent.press(await screen.findByRole("button", { name: "Mute The Post" }));
  fireEvent.press(screen.getByRole("button", { name: "Back" }));
  expect(await screen.findByText("No news yet")).toBeOnTheScreen();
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
