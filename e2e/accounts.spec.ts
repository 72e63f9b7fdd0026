import { readSignInMail } from "@football/server/test/smtp-inbox";
import type { TestServer } from "@football/server/test/test-server";
import type { Page } from "@playwright/test";
import { expect, test } from "./support/test";

const EMAIL = "ana@example.com";
const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });
const followRows = (page: Page) => page.getByRole("button", { name: /^Unfollow / });

async function requestMail(page: Page, server: TestServer) {
  await button(page, "Sign in").click();
  await page.getByLabel("E-mail address").fill(" Ana@Example.com ");
  await button(page, "Send the link").click();
  await expect(page.getByLabel("Six-digit code")).toBeVisible();
  await expect.poll(() => server.mails).toHaveLength(1);
  return readSignInMail(server.mails[0]?.text);
}

test("check 10: a guest's three follows join the account's one without a duplicate", async ({
  page,
  server,
  open,
}) => {
  const teams = ["Arsenal", "Chelsea", "Fulham"].map((name) =>
    server.standIn.team({ name, competition: 39 }),
  );
  await server.runJobs();
  const account = await server.signIn({ email: EMAIL });
  const [arsenal, chelsea] = teams.map(({ id }) => ({
    targetType: "team" as const,
    targetId: String(id),
  }));
  await account.call("PUT /follows/:targetType/:targetId", { params: arsenal! });
  const accountFollows = async () =>
    (await account.call("GET /follows")).items.map(({ name }) => name);
  await open("/profile", { teams });

  const { code } = await requestMail(page, server);
  await page.getByLabel("Six-digit code").fill(code === "000000" ? "000001" : "000000");
  await expect(page.getByRole("alert")).toHaveText(/wrong or has expired/);
  await page.getByLabel("Six-digit code").fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByText(EMAIL, { exact: true })).toBeVisible();
  await expect
    .poll(async () => new Set(await accountFollows()))
    .toEqual(new Set(["Arsenal", "Chelsea", "Fulham"]));
  expect(await accountFollows()).toHaveLength(3);
  await expect(followRows(page)).toHaveCount(3);

  await test.step("removals sync one by one, in both directions", async () => {
    await account.call("DELETE /follows/:targetType/:targetId", { params: chelsea! });
    await button(page, "Unfollow Fulham").click();
    await expect(followRows(page)).toHaveCount(1);
    expect(await accountFollows()).toEqual(["Arsenal"]);
  });
});

test("a scanner does not spend the link; the user's press does, once, and leads back", async ({
  page,
  server,
  open,
  browser,
  context,
  request,
}) => {
  await open("/predict");
  const { link } = await requestMail(page, server);

  await request.head(link);
  await request.get(link);
  const scanner = await browser.newPage();
  await scanner.goto(link);
  await expect(button(scanner, "Open in the app")).toBeVisible();
  server.clock.advance(120_000);

  const tab = await context.newPage();
  await tab.goto(link);
  await button(tab, "Sign in here").click();
  await server.signIn({ displayName: "José" });
  await tab.getByLabel("Display name").fill("jose");
  await button(tab, "Save").click();
  await expect(tab.getByRole("alert")).toHaveText(/taken/);
  await tab.getByLabel("Display name").fill("Ana Sofía");
  await button(tab, "Save").click();
  await expect(tab).toHaveURL(`${server.url}/predict`);

  await button(scanner, "Sign in here").click();
  await button(scanner, "Get a new link").click();
  await expect(scanner.getByLabel("E-mail address")).toBeVisible();
  await scanner.close();

  await test.step("the tab that asked for the mail is signed in too", async () => {
    await expect(page).toHaveURL(`${server.url}/predict`);
    await page.getByRole("tab", { name: "Profile" }).click();
    await expect(page.getByText("Ana Sofía").filter({ visible: true })).toBeVisible();
  });
});

test("a swipe unfollows, and deleting the account asks first", async ({ page, server, open }) => {
  const teams = ["Arsenal", "Chelsea"].map((name) =>
    server.standIn.team({ name, competition: 39 }),
  );
  await server.runJobs();
  const user = await server.signIn();
  await open("/profile", { teams, user });

  // The word behind each row is there once the gesture code has loaded.
  await expect(page.getByText("Unfollow", { exact: true })).toHaveCount(2);
  const row = await page.getByText("Chelsea", { exact: true }).boundingBox();
  await page.mouse.move(280, row!.y + 10);
  await page.mouse.down();
  await page.mouse.move(40, row!.y + 10, { steps: 12 });
  await page.mouse.up();
  await expect(followRows(page)).toHaveCount(1);
  await expect(page).toHaveURL(/profile$/);

  await button(page, "Delete account").click();
  await page.getByRole("dialog").getByText("Cancel").click();
  await expect(user.call("GET /account")).resolves.toMatchObject({ id: user.id });
  await button(page, "Delete account").click();
  await button(page, "Delete for good").click();

  await expect(button(page, "Sign in")).toBeVisible();
  await expect(followRows(page)).toHaveCount(0);
  await expect(user.call("GET /account")).rejects.toThrow("401");
});

test("a link for another account warns, switches every tab and revokes the first session", async ({
  page,
  context,
  server,
  open,
}) => {
  const arsenal = server.standIn.team({ name: "Arsenal", competition: 39 });
  await server.runJobs();
  const [bea, ana] = [
    await server.signIn({ email: "bea@example.com" }),
    await server.signIn({ email: EMAIL }),
  ];
  await open("/profile", { teams: [arsenal], user: bea });
  await expect.poll(async () => (await bea.call("GET /follows")).items).toHaveLength(1);
  await server.call("POST /auth/email-link", { body: { email: EMAIL } });

  const tab = await context.newPage();
  await tab.goto(readSignInMail(server.mails[0]?.text).link);
  await expect(tab.getByText(/signed in as bea@example.com. If this link/)).toBeVisible();
  await button(tab, "Sign in here").click();

  for (const each of [tab, page]) {
    await expect(each.getByText(EMAIL, { exact: true })).toBeVisible();
    await expect(followRows(each)).toHaveCount(0);
  }
  await expect.poll(() => bea.call("GET /account").catch(String)).toContain("401");
  expect((await ana.call("GET /follows")).items).toEqual([]);
});

test("signing out offline sends the last change and revokes the token once back online", async ({
  page,
  context,
  server,
  open,
}) => {
  const teams = ["Arsenal", "Chelsea"].map((name) =>
    server.standIn.team({ name, competition: 39 }),
  );
  await server.runJobs();
  const [here, elsewhere] = [
    await server.signIn({ email: EMAIL }),
    await server.signIn({ email: EMAIL }),
  ];
  const accountFollows = async () =>
    (await elsewhere.call("GET /follows")).items.map(({ name }) => name);
  await open("/profile", { teams, user: here });
  await expect.poll(accountFollows).toHaveLength(2);
  await expect(page.getByText("Unfollow", { exact: true })).toHaveCount(2);

  await context.setOffline(true);
  await button(page, "Unfollow Chelsea").click();
  await button(page, "Sign out").click();
  await expect(button(page, "Sign in")).toBeVisible();
  await context.setOffline(false);

  await expect.poll(() => here.call("GET /account").catch(String)).toContain("401");
  expect(await accountFollows()).toEqual(["Arsenal"]);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(here.token);
});
