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
