import { HOUR, MINUTE } from "@football/domain/time";
import { importAll } from "@football/server/test/match-day";
import { newsroom } from "@football/server/test/newsroom";
import type { TestServer } from "@football/server/test/test-server";
import { expect, test } from "./support/test";

const PORTO = "Porto captain returns to training before the league match";
const DERBY = "Arsenal beat Chelsea with a late goal in the Premier League";
const DERBY_AGAIN = "Late goal sees Arsenal beat Chelsea in the Premier League";
const TRANSFER = "Liverpool agree £40m transfer deal to sign Tomas Varnek from Benfica";

/** A football article that shares no word with another, and so is a story of its own. */
function unrelated(n: number) {
  const word = (salt: number) =>
    Array.from(String((n * salt) % 99_991), (digit) => "bakerstonm"[Number(digit)]).join("");
  return {
    title: [70_001, 31_337, 54_321].map(word).join(" "),
    url: `https://post.example/football/premier-league/${n}`,
  };
}

async function publishNews(server: TestServer) {
  const { standIn, clock } = server;
  const porto = standIn.team({ id: 212, name: "Porto", competition: 94, country: "Portugal" });
  for (const name of ["Arsenal", "Chelsea", "Liverpool"]) standIn.team({ name });
  standIn
    .team({ name: "Benfica", competition: 94, country: "Portugal" })
    .addPlayer({ firstname: "Tomas", lastname: "Varnek" });
  const post = standIn.publisher({ name: "The Post", language: "en" });
  post.publish({ title: PORTO, publishedAt: clock.now() - 30 * HOUR });
  post.publish({
    title: DERBY,
    summary: "A header settled it in stoppage time.",
    publishedAt: clock.now() - HOUR,
  });
  post.publish({ title: TRANSFER });
  standIn
    .publisher({ name: "The Herald", language: "en" })
    .publish({ title: DERBY_AGAIN, publishedAt: clock.now() - 2 * HOUR });
  await server.runJobs();
  return { porto, post };
}

test("with no follows, the feed shows trending news and asks for teams", async ({
  page,
  server,
  open,
}) => {
  await publishNews(server);
  await open("/");
  const cards = page.getByRole("article");
  await expect(cards.first()).toContainText(
    new RegExp(`Trending now2 sources${DERBY}.*${DERBY_AGAIN}`),
  );
  await expect(cards).toHaveCount(3);
  await page.getByRole("button", { name: "Pick your teams" }).click();
  await expect(page).toHaveURL(/\/search$/);
});

test("a follow lifts its news, and the chips and tags lead where they say", async ({
  page,
  server,
  open,
}) => {
  const { porto } = await publishNews(server);
  await open("/", { teams: [porto] });
  const cards = page.getByRole("article");
  await expect(cards.first()).toContainText(`Because you follow Porto${PORTO}`);
  await expect(page.getByRole("button", { name: "Pick your teams" })).toBeHidden();

  await page.getByRole("tab", { name: "Transfers" }).click();
  await expect(cards).toHaveText([new RegExp(TRANSFER)]);
  await page.getByRole("tab", { name: "My teams" }).click();
  await expect(cards).toHaveText([new RegExp(PORTO)]);

  await page.getByRole("link", { name: "Porto", exact: true }).click();
  await expect(page).toHaveURL(/\/team\/212$/);
  await page.getByRole("tab", { name: "News" }).click();
  await expect(page.getByRole("link", { name: PORTO })).toBeVisible();
});

test("an article can be read at its source and shared, and then shows as read", async ({
  page,
  context,
  server,
  open,
}) => {
  const { post } = await publishNews(server);
  const url = post.items.find(({ title }) => title === DERBY)?.url ?? "";
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await context.route(url, (route) => route.fulfill({ body: "The full story" }));
  await open("/");
  await page.getByRole("link", { name: DERBY }).click();
  await expect(page.getByText("A header settled it in stoppage time.").last()).toBeVisible();
  await expect(page.getByRole("heading", { name: "More on this story" })).toBeVisible();
  await expect(page.getByRole("link", { name: DERBY_AGAIN })).toBeVisible();

  await page.getByRole("button", { name: "Share" }).click();
  await expect(page.getByText("Link copied")).toBeVisible();
  expect(await page.evaluate("navigator.clipboard.readText()")).toBe(url);

  const opening = context.waitForEvent("page");
  await page.getByRole("button", { name: "Read at source" }).click();
  await expect(await opening).toHaveURL(url);

  await page.goBack();
  const readMark = page.getByRole("img", { name: "Read", exact: true });
  await expect(page.getByRole("link").filter({ has: readMark })).toHaveText([new RegExp(DERBY)]);
});

test("English fills a thin French feed, below it and tagged", async ({ page, server, open }) => {
  const french = "Ligue 1 : le gardien arrête un penalty en fin de match";
  server.standIn
    .publisher({ name: "La Gazette", language: "fr" })
    .publish({ title: french, publishedAt: server.clock.now() - 50 * HOUR });
  await publishNews(server);
  await open("/", { language: "fr" });
  const cards = page.getByRole("article");
  await expect(cards.first()).toContainText(french);
  await expect(cards.first().getByRole("img", { name: "En anglais" })).toBeHidden();
  await expect(
    cards.filter({ hasText: DERBY }).getByRole("img", { name: "En anglais" }),
  ).toHaveCount(2);
});

test("scrolling reaches the last page, and a refresh starts again with what is new", async ({
  page,
  server,
  open,
}) => {
  const { publisher, poll } = newsroom(server);
  const post = publisher("The Post");
  for (let n = 1; n <= 45; n++) {
    post.publish({
      ...unrelated(n),
      publishedAt: server.clock.now() - n * 5 * HOUR,
    });
  }
  await poll();
  await open("/");
  await page.getByText(unrelated(1).title).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText("You’re all caught up")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await expect(page.getByText(unrelated(45).title)).toBeVisible();

  post.publish({ title: DERBY });
  await poll(2 * MINUTE);
  await page.getByRole("button", { name: "Refresh the news" }).click();
  await expect(page.getByText(DERBY)).toBeInViewport();
});

test("a story's source count is what its fold opens", async ({ page, server, open }) => {
  server.standIn
    .publisher({ name: "El Diario", language: "es" })
    .publish({ title: "El Liverpool acuerda con el Benfica el fichaje de Tomas Varnek" });
  await publishNews(server);
  await open("/");
  const card = page.getByRole("article").filter({ hasText: TRANSFER });
  await expect(card).toContainText("2 sources");
  await card.getByRole("button", { name: "1 more article" }).click();
  await expect(card).toContainText(/In other languages.*El Diario/);
});

test("the list keeps its place through new articles and a new follow", async ({
  page,
  server,
  open,
}) => {
  const { post } = await publishNews(server);
  for (let n = 1; n <= 8; n++) {
    post.publish({ ...unrelated(n), publishedAt: server.clock.now() - n * 3 * HOUR });
  }
  await newsroom(server).poll();
  await open("/");
  const headline = page.getByRole("link", { name: PORTO });
  await expect(async () => {
    await page.getByTestId("feed-list").evaluate((list) => list.scrollBy(0, 600));
    await expect(headline).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [50] });
  const place = await headline.boundingBox();
  await headline.click();

  const fresh = "Porto name their squad for the league match";
  post.publish({ title: fresh });
  await newsroom(server).poll();
  await page.getByRole("button", { name: /^Follow/ }).click();
  await page.goBack();
  const newStories = page.getByRole("button", { name: "New stories" });
  await expect(newStories).toBeVisible();
  expect((await headline.boundingBox())?.y).toBe(place?.y);
  await expect(page.getByText(fresh)).toBeHidden();

  await newStories.click();
  await expect(page.getByText(fresh)).toBeInViewport();
  await expect(newStories).toBeHidden();
});

test("For you opens with the fan's matches, and an article and its match lead to each other", async ({
  page,
  server,
  open,
}) => {
  const { standIn, clock } = server;
  const [home, away] = [standIn.team({ name: "Arsenal" }), standIn.team({ name: "Chelsea" })];
  standIn.match({ home, kickoff: clock.now() + 72 * HOUR });
  const match = standIn.match({ home, away, kickoff: clock.now() - 3 * HOUR });
  match.kickOff().playTo(88).goal("home");
  match.finish();
  await importAll(server);
  standIn.publisher({ name: "The Post", language: "en" }).publish({ title: DERBY });
  await newsroom(server).poll();
  await open("/", { teams: [home] });
  await expect(page.getByRole("group", { name: "Your matches" })).toContainText(
    /Arsenal1.*Chelsea0.*Predict the score/,
  );
  await expect(page.getByRole("article")).toContainText("Arsenal 1 – 0 Chelsea");

  await page.getByRole("link", { name: DERBY }).click();
  await page.getByTestId(`match-card-${match.id}`).click();
  await expect(page.getByRole("link", { name: `Report ${DERBY}` })).toBeVisible();
});

test("left open, an untouched list holds still and offers what is new", async ({
  page,
  server,
  open,
}) => {
  const { post } = await publishNews(server);
  await page.clock.install();
  await open("/");
  await expect(page.getByRole("article")).toHaveCount(3);
  post.publish(unrelated(1));
  await newsroom(server).poll();
  await page.clock.fastForward(3 * MINUTE);
  const newStories = page.getByRole("button", { name: "New stories" });
  await expect(newStories).toBeVisible();
  await expect(page.getByRole("article")).toHaveCount(3);
  await newStories.click();
  await expect(page.getByRole("article")).toHaveCount(4);
});
