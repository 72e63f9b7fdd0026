import { readFile } from "node:fs/promises";
import { pick } from "@football/server/test/game-world";
import { playOut, schedule } from "@football/server/test/league-world";
import { readSignInMail, startSmtpInbox } from "@football/server/test/smtp-inbox";
import type { Page } from "@playwright/test";
import { abortOutsideRequests } from "./support/device";
import { test as base, expect } from "./support/test";

const test = base.extend<{ inbox: Awaited<ReturnType<typeof startSmtpInbox>> }>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
  async inbox({}, provide) {
    const inbox = await startSmtpInbox();
    await provide(inbox);
    await inbox.close();
  },
  serverOptions: ({ inbox }, provide) => provide({ environment: { SMTP_URL: inbox.url } }),
});

const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });
const tab = (page: Page, name: string) => page.getByRole("tab", { name, exact: true });

async function pickAndSubmit(page: Page, score: string) {
  await button(page, `Pick ${score}`).first().click();
  await expect(page.getByText("1 not submitted")).toBeVisible();
  await button(page, "Submit 1 pick").click();
  await expect(page.getByText("All picked")).toBeVisible();
}

async function download(page: Page, name: string) {
  const [file] = await Promise.all([page.waitForEvent("download"), button(page, name).click()]);
  return readFile(await file.path());
}

test("three members play two rounds and a roll-over, and are chased by mail", async ({
  page: ana,
  browser,
  server,
  inbox,
  open,
}) => {
  const [first, second] = await schedule(server, [{ hours: 30 }, { hours: 200, matchday: 2 }]);
  const cleo = await server.signIn({ displayName: "Cleo", email: "cleo@example.com" });
  await cleo.call("PATCH /account", { body: { language: "es" } });
  const bensPhone = await browser.newContext();
  await abortOutsideRequests(bensPhone);
  const ben = await bensPhone.newPage();
  const mailsAfter = async (hours: number) => {
    server.clock.advance(hours * 3_600_000);
    await server.runJobs("league-reminders", "league-nudges");
    return inbox.mails.splice(0).sort((a, b) => String(a.subject).localeCompare(String(b.subject)));
  };

  const code =
    await test.step("Ana creates the league, though the first reply is lost", async () => {
      await open("/predict", { user: await server.signIn({ displayName: "Ana" }) });
      await button(ana, "Private leagues").click();
      await button(ana, "Create a league").click();
      await button(ana, "Create").click();
      await expect(ana.getByText("Use 3 to 30 characters.")).toBeVisible();
      await ana.getByRole("textbox", { name: "League name" }).fill("The Office");
      let isLost = false;
      await ana.route("**/api/leagues", async (route) => {
        if (isLost || route.request().method() !== "POST") return route.continue();
        isLost = true;
        await route.fetch();
        await route.abort();
      });
      await button(ana, "Create").click();
      await expect(ana.getByRole("dialog").getByRole("alert")).toBeVisible();
      await button(ana, "Create").click();
      await expect(ana.getByText("Your league is ready.")).toBeVisible();
      expect(await server.db.selectFrom("leagues").select("id").execute()).toHaveLength(1);
      return ana.getByTestId("league-code").innerText();
    });
  const league = await cleo.call("POST /leagues/join", { body: { code, reminders: true } });
  const show = (page: Page, name: string) =>
    page.goto(`${server.url}/league/${league.id}?tab=${name}`);

  await test.step("Ben goes from the link through sign-in to the open round", async () => {
    await ben.goto(league.inviteUrl);
    for (const text of ["The Office", "Premier League (England)", "2 members"]) {
      await expect(ben.getByText(text)).toBeVisible();
    }
    await button(ben, "Sign in to join").click();
    await ben.getByLabel("E-mail address").fill("ben@example.com");
    await button(ben, "Send the link").click();
    await expect.poll(() => inbox.mails).toHaveLength(1);
    await ben.getByLabel("Six-digit code").fill(readSignInMail(inbox.mails.pop()?.text).code);
    await ben.getByRole("textbox", { name: /name/i }).fill("Ben");
    await ben.keyboard.press("Enter");
    await ben.getByRole("switch", { name: /Reminder e-mails/ }).click();
    await button(ben, "Join the league").click();
    await pickAndSubmit(ben, "1–1");
  });

  await test.step("Cleo is reminded once, and once more by Ana", async () => {
    await ana.goto(`${server.url}/predict`);
    await expect(button(ana, "My leagues")).toBeVisible();
    await expect(ana.getByText(/^Next deadline: /)).toBeVisible();
    await pickAndSubmit(ana, "2–1");
    const reminder = { to: { text: cleo.email }, subject: "The Office: 1 partido por pronosticar" };
    expect(await mailsAfter(7)).toMatchObject([reminder]);

    await show(ana, "rounds");
    await expect(ana.getByText("Cleo · 1 match")).toBeVisible();
    await expect(ana.getByRole("img", { name: /^Ben, .*hidden until play/ })).toBeVisible();
    await ana.context().grantPermissions(["clipboard-read", "clipboard-write"]);
    await button(ana, "Nudge the group chat").click();
    await expect(ana.getByText("Message copied.")).toBeVisible();
    expect(await ana.evaluate(() => navigator.clipboard.readText())).toContain("picks from Cleo.");
    await button(ana, "E-mail 1 member a reminder").click();
    await expect(ana.getByText("You have used this round’s extra reminder.")).toBeVisible();
    expect(await mailsAfter(1)).toMatchObject([reminder]);
    await pick(cleo, first.id, "0-2");
    await playOut(server, first, "2-1");
  });

  await test.step("the next mails carry the recap, and Ben unsubscribes", async () => {
    const [toBen, toCleo] = await mailsAfter(150);
    expect(toBen?.text).toContain("Ana won it with 5 points.");
    expect(toCleo?.text).toContain("La ganó Ana con 5 puntos.");
    await ben.goto(toBen?.text?.match(/^http\S+unsubscribe\S+/m)?.[0] ?? "");
    await button(ben, "Unsubscribe").click();
    await expect(ben.getByText("No more e-mails from “The Office”")).toBeVisible();
    await show(ana, "rounds");
    await button(ana, "E-mail 1 member a reminder").click();
    await expect(ana.getByText("You have used this round’s extra reminder.")).toBeVisible();
    expect(await mailsAfter(1)).toMatchObject([{ to: { text: cleo.email } }]);
  });

  await test.step("the second round has its winner, a picture and an export", async () => {
    await pick(cleo, second.id, "3-0");
    await playOut(server, second, "4-1");
    await show(ana, "table");
    await expect(ana.getByRole("group", { name: "Recap: Matchday 2" })).toContainText("Cleo");
    await expect(ana.getByText("Your league is ready.")).toBeHidden();
    const png = await download(ana, "Share the recap");
    expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, 1080]);
    const csv = String(await download(ana, "Export for a spreadsheet (CSV)"));
    expect(csv).toMatch(/^\ufeffRank,Name,.*\r\n1,Ana,5,1,1,2–1 \(5\),\r\n2,Cleo,3,0,1,/);
    await ana.getByTestId("league-row").filter({ hasText: "Cleo" }).click();
    await expect(ana.getByRole("group", { name: "You won" })).toContainText("1");
    await expect(ana.getByRole("img", { name: "Cleo: 3–0, 3 points" })).toBeVisible();
  });

  await test.step("the roll-over crowns Ana and starts again", async () => {
    server.standIn.rollOver();
    await schedule(server, [{ hours: 1500 }]);
    await show(ben, "table");
    await expect(ben.getByText("Champion of season 1")).toBeVisible();
    await expect(ben.getByText("Not ranked yet")).toHaveCount(3);
    await ben.getByRole("button", { name: /^Ana Season 1/ }).click();
    await expect(ben.getByTestId("league-own-row")).toHaveAccessibleDescription(/^No\. 3, Ben/);
    await tab(ben, "Rounds").click();
    await button(ben, "Previous round").click();
    await expect(ben.getByRole("img", { name: /^Ana, .*2–1, 5 points/ })).toBeVisible();
  });
  await bensPhone.close();
});
