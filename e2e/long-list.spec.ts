import { HOUR } from "@football/domain/time";
import { expect, test } from "./support/test";

const STORIES = 60;

function ownWords(story: number) {
  const stem = String.fromCodePoint(97 + (story % 26), 97 + Math.floor(story / 26));
  return ["ando", "elim", "orva", "usken", "ibra", "ytol", "ames", "ekko", "olun"]
    .slice(story % 5)
    .map((ending) => stem + ending)
    .join(" ");
}

test.beforeEach(async ({ page, server, open }) => {
  const post = server.standIn.publisher({ name: "The Post", language: "en" });
  for (let n = 1; n <= STORIES; n++) {
    post.publish({
      // Words of its own make each a story of its own, and cards of several heights.
      title: `Football: goal ${n}. ${ownWords(n)}`,
      publishedAt: server.clock.now() - n * 5 * HOUR,
    });
  }
  await server.runJobs();
  await open("/");
  await page.getByText("goal 1.").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText(`goal ${STORIES}.`)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
});

test("a long list holds only the rows near the screen, in reading order", async ({ page }) => {
  await expect(page.getByText("goal 20.")).toHaveCount(0);
  const texts = await page.getByRole("article").allTextContents();
  const numbers = texts.map((text) => Number(/goal (\d+)/.exec(text)?.[1]));
  expect(numbers).toEqual(numbers.map((_, place) => STORIES - numbers.length + 1 + place));

  await page.getByRole("tab", { name: "For you" }).click();
  await expect(page.getByText("goal 1.")).toBeInViewport();
  await expect(page.getByText(`goal ${STORIES}.`)).toHaveCount(0);
});

test("a list is as the reader left it after an article and after another tab", async ({ page }) => {
  const card = page.getByRole("link", { name: `goal ${STORIES - 6}.` });
  const top = async () => (await card.boundingBox())?.y;
  await card.hover();
  const before = await top();

  await card.click();
  await expect(page.getByRole("button", { name: "Read at source" })).toBeVisible();
  await page.goBack();
  await expect.poll(top).toBe(before);

  await page.getByRole("tab", { name: "Profile" }).click();
  await expect(page.getByRole("heading", { name: "Profile" })).toBeVisible();
  await page.getByRole("tab", { name: "For you" }).click();
  await expect.poll(top).toBe(before);
});
