import { expect, test } from "./support/test";

test.describe("on a device set to Spanish", () => {
  test.use({ locale: "es-ES" });

  test("check 1: onboarding starts in Spanish, and its choices last", async ({ page, server }) => {
    const players = [{ firstname: "Iker", lastname: "Núñez" }];
    server.standIn.match({
      competition: 140,
      home: server.standIn.team({ name: "Sevilla", competition: 140, players }),
      away: server.standIn.team({ name: "Málaga", competition: 140 }),
    });
    await server.runJobs();
    await page.goto(server.url);
    const next = page.getByRole("button", { name: "Continuar" });

    await expect(page.getByRole("radio", { checked: true })).toHaveText("Español");
    await expect(page.getByRole("radio")).toHaveCount(4);
    await next.click();

    await page.getByRole("checkbox", { name: "Sevilla" }).click();
    await page.getByRole("textbox", { name: "Buscar equipos" }).fill("malaga");
    await expect(page.getByRole("checkbox")).toHaveCount(1);
    await page.getByRole("checkbox", { name: "Málaga" }).click();
    await next.click();

    await page.getByRole("checkbox", { name: "Núñez" }).click();
    await next.click();
    await page.getByRole("button", { name: "Omitir" }).click();
    await expect(page.getByRole("tab", { name: "Para ti" })).toBeVisible();

    await page.goto(`${server.url}/profile`);
    for (const name of [/Sevilla/, /Málaga/, /Núñez/]) {
      await expect(
        page.getByRole("button", { name: "Dejar de seguir" }).and(page.getByLabel(name)),
      ).toBeVisible();
    }
  });
});

test.describe("on a device set to German", () => {
  test.use({ locale: "de-DE" });

  test("it falls back to English, and every step can be skipped", async ({ page, server }) => {
    await page.goto(server.url);
    await expect(page.getByRole("radio", { checked: true })).toHaveText("English");

    await page.getByRole("radio", { name: "Français" }).click();
    for (const step of [1, 2, 3, 4]) {
      await expect(page.getByLabel(`Étape ${step} sur 4`)).toBeVisible();
      await page.getByRole("button", { name: "Passer" }).click();
    }

    await expect(page.getByRole("tab", { name: "Pour vous" })).toBeVisible();
    await expect(page.locator("html")).toHaveAttribute("lang", "fr");
  });
});
