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

test("the news is asked for once at the start, and only where it shows", async ({
  page,
  server,
  open,
}) => {
  server.standIn
    .publisher({ name: "The Post", language: "en" })
    .publish({ title: "Football: a late goal" });
  await server.runJobs();
  let requests = 0;
  page.on("request", (request) => (requests += Number(request.url().includes("/api/feed"))));
  await open("/matches");
  await expect(page.getByRole("heading", { name: "Matches", exact: true })).toBeVisible();
  expect(requests).toBe(0);
  await page.goto(server.url);
  await expect(page.getByText("a late goal")).toBeVisible();
  expect(requests).toBe(1);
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

test("a skeleton stands for a screen whose code is on its way", async ({ page, open }) => {
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route("**/competitions-*.js", (route) => held.then(() => route.continue()));
  await open("/");
  await page.getByRole("tab", { name: "Competitions" }).click();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await expect(page.getByRole("heading")).toHaveCount(0);
  release();
  await expect(page.getByRole("heading", { name: "Competitions" })).toBeVisible();
});

test("digits in scores are of equal width, and names beyond Latin-1 keep the app's font", async ({
  page,
  server,
  open,
}) => {
  const match = server.standIn.match({ home: server.standIn.team({ name: "Beşiktaş" }) });
  await server.runJobs();
  const extended = page.waitForResponse(/montserrat-latin-ext.*woff2/);
  await open("/matches");
  expect((await extended).ok()).toBe(true);
  const widths = await page.getByTestId(`match-row-${match.id}`).evaluate(async (row) => {
    const time = [...row.querySelectorAll("span")].find((each) =>
      /\d:\d\d/.test(each.textContent),
    )!;
    await document.fonts.ready;
    const range = document.createRange();
    return ["11", "00"].map((digits) => {
      time.textContent = digits;
      range.selectNodeContents(time);
      return range.getBoundingClientRect().width;
    });
  });
  expect(widths[0]).toBeCloseTo(widths[1]!, 1);
});

test("the browser's Back closes a sheet with its screen", async ({ page, server, open }) => {
  await open("/", { user: await server.signIn() });
  await page.getByRole("tab", { name: "Predict" }).click();
  await page.getByRole("button", { name: "How to play" }).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.goBack();
  await expect(page.getByRole("heading", { name: "For you" })).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("the keyboard's focus follows a change of screen, and comes back", async ({
  page,
  server,
  open,
}) => {
  const match = server.standIn.match();
  await server.runJobs();
  await open("/matches");
  const row = page.getByTestId(`match-row-${match.id}`);
  await row.press("Enter");
  await expect(page.getByRole("heading", { level: 1 })).toBeFocused();
  await page.getByRole("tab", { name: "Facts" }).press("Space");
  await expect(page.getByRole("tab", { name: "Facts" })).toHaveAttribute("aria-selected", "true");
  await page.getByRole("button", { name: "Back" }).press("Enter");
  await expect(row).toBeFocused();
});

test("in a wide window the wheel scrolls over the margins too", async ({ page, server, open }) => {
  for (let count = 0; count < 15; count++) server.standIn.match();
  await server.runJobs();
  await page.setViewportSize({ width: 1400, height: 500 });
  await open("/matches");
  for (const [tab, first] of [
    ["Matches", page.getByTestId(/^match-row/).first()],
    ["Profile", page.getByRole("button", { name: "Sign in" })],
  ] as const) {
    await page.getByRole("tab", { name: tab }).click();
    await expect(first).toBeInViewport();
    const { x, y, width } = (await first.boundingBox())!;
    expect(x).toBeGreaterThanOrEqual(380);
    expect(x + width).toBeLessThanOrEqual(1020);
    await page.mouse.move(100, 350);
    await page.mouse.wheel(0, 120);
    await expect.poll(async () => (await first.boundingBox())?.y).toBeLessThan(y - 50);
  }
});

test("a badge that failed without a connection loads once there is one", async ({
  page,
  context,
  server,
  open,
}) => {
  const match = server.standIn.match();
  await server.runJobs();
  let reachable = false;
  await page.route("**/*", (route) =>
    route.request().resourceType() === "image" && !reachable ? route.abort() : route.fallback(),
  );
  const failed = page.waitForEvent("requestfailed");
  await open("/matches");
  await failed;
  const badges = page.getByTestId(`match-row-${match.id}`).locator("img");
  await expect(badges).toHaveCount(0);

  await context.setOffline(true);
  await expect(page.getByText(/offline/i)).toBeVisible();
  reachable = true;
  await context.setOffline(false);
  await expect(badges.first()).toHaveJSProperty("naturalWidth", 1);
  await expect(badges.last()).toHaveJSProperty("naturalWidth", 1);
});

test("Safari on an iPhone is sent to the home screen for notifications", async ({ page, open }) => {
  await page.addInitScript(() => {
    Reflect.deleteProperty(window, "Notification");
    Reflect.set(navigator, "standalone", false);
  });
  await open("/profile");
  await expect(page.getByText("Add to Home Screen")).toBeVisible();
  await expect(page.getByText("site settings")).toHaveCount(0);
});
