import { pick } from "@football/server/test/game-world";
import { expect, test } from "./support/test";

test("an owner creates a league, sees a friend's pick once play starts, and removes them", async ({
  page,
  server,
  open,
}) => {
  const match = server.standIn.match();
  await server.runJobs();
  const user = await server.signIn({ displayName: "Ana" });
  const friend = await server.signIn({ displayName: "Ben" });
  await pick(friend, match.id, "4-2");
  await open("/predict", { user });

  await page.getByRole("button", { name: "Private leagues" }).click();
  await page.getByRole("button", { name: "Create a league" }).click();
  await page.getByRole("button", { name: "Create", exact: true }).click();
  await expect(page.getByText("Use 3 to 30 characters.")).toBeVisible();
  await page.getByRole("textbox", { name: "League name" }).fill("The Office");
  await page.keyboard.press("Enter");
  const code = await page.getByTestId("league-code").innerText();
  await friend.call("POST /leagues/join", { body: { code } });

  await page.getByRole("tab", { name: "Picks" }).click();
  await expect(page.getByText("hidden until kickoff")).toBeVisible();
  await expect(page.getByText("4–2")).toHaveCount(0);
  match.kickOff();
  await server.runJobs();
  await page.getByRole("tab", { name: "Table" }).click();
  await page.getByRole("tab", { name: "Picks" }).click();
  await expect(page.getByText("4–2")).toBeVisible();

  await page.getByRole("tab", { name: "Members" }).click();
  await page.getByRole("button", { name: "Remove Ben" }).click();
  await page.getByRole("button", { name: "Remove", exact: true }).click();
  await expect(page.getByTestId("league-code")).not.toHaveText(code);
  expect((await friend.call("GET /leagues")).items).toEqual([]);
});

test("an invite link leads into the league, which can be left again", async ({
  page,
  server,
  open,
}) => {
  const owner = await server.signIn({ displayName: "Ana" });
  const league = await owner.call("POST /leagues", { body: { name: "The Office" } });
  await open("/join/AAAA2222", { user: await server.signIn({ displayName: "Ben" }) });
  await expect(page.getByText("This invite does not work")).toBeVisible();

  await page.goto(league.inviteUrl);
  await page.getByRole("button", { name: "Join the league" }).click();
  await expect(page.getByTestId("leaderboard-own-row")).toContainText("Ben (you)");

  await page.getByRole("tab", { name: "Members" }).click();
  await page.getByRole("button", { name: "Leave the league" }).click();
  await page.getByRole("button", { name: "Leave", exact: true }).click();
  await expect(page.getByText("Play against your friends")).toBeVisible();
});
