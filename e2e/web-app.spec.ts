import { expect, test } from "./support/test";

test("the web app opens at any path, under a content security policy that it obeys", async ({
  page,
  open,
}) => {
  const violations: string[] = [];
  page.on("console", (message) => {
    if (message.text().includes("Content Security Policy")) violations.push(message.text());
  });
  const document = page.waitForResponse((response) => response.url().endsWith("/matches"));
  await open("/matches");

  await expect(page.getByRole("tab", { name: "Competitions" })).toBeVisible();
  expect((await document).headers()["content-security-policy"]).toContain("default-src 'self'");
  expect(violations).toEqual([]);
});

test("the keyboard does not reach a tab that was left", async ({ page, open }) => {
  await open("/matches");
  const day = page.getByRole("tab", { description: "Tomorrow", includeHidden: true });
  await expect(day).toBeVisible();
  await page.getByRole("tab", { name: "Profile" }).click();
  await expect(day).toBeHidden();
  await day.focus();
  await expect(day).not.toBeFocused();
});

test("a chosen chip moves fully into view", async ({ page, open }) => {
  await page.setViewportSize({ width: 320, height: 700 });
  await open("/", { language: "es" });
  const chip = page.getByRole("tab", { name: "Tendencias" });
  await expect(chip).not.toBeInViewport({ ratio: 1 });
  await page.getByRole("tab", { name: "Fichajes" }).click();
  await expect(chip).toBeInViewport({ ratio: 1 });
});

test.describe(() => {
  test.use({ locale: "en-US", serverOptions: { time: "2026-03-14T15:00:00Z" } });
  test("a browser in the United States gets the 12-hour clock", async ({ page, server, open }) => {
    const match = server.standIn.match({ kickoff: Date.parse("2026-03-14T19:45:00Z") });
    await server.runJobs();
    await open("/matches");
    await expect(page.getByTestId(`match-row-${match.id}`)).toContainText("7:45 PM");
  });
});
