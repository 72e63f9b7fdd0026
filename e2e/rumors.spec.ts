import { importAll } from "@football/server/test/match-day";
import { transferMarket } from "@football/server/test/transfer-market";
import { expect, test } from "./support/test";

test("reports in three languages become one rumor, which the provider confirms", async ({
  page,
  server,
  open,
}) => {
  const { report, porto, arsenal, valadim } = await transferMarket(server);
  const cards = page.getByTestId(/^rumor-card-/);
  const toArsenal = cards.filter({ hasText: "Arsenal" });
  // The app keeps replies for a minute, also across a reload.
  const reloadLater = async () => {
    await page.clock.fastForward("02:00");
    await page.reload();
  };
  await page.clock.install();

  await report("pt", "Arsenal quer contratar Tiago Valadim, do FC Porto");
  await report("fr", "Mercato : la Juventus s'intéresse à Tiago Valadim");
  await open("/");
  await page.getByRole("button", { name: "Transfer centre" }).click();
  await expect(cards).toHaveCount(2);
  await expect(toArsenal).toContainText("Interest");

  await report("es", "El Arsenal ofrece 50 millones al Porto por Tiago Valadim");
  await report("en", "Arsenal agree €60m fee with Porto for Tiago Valadim");
  await reloadLater();
  await expect(toArsenal).toContainText("Agreed");
  await expect(toArsenal).toContainText("According to Evening Courier");
  await expect(toArsenal).toContainText("€50–60m");
  await expect(cards).toHaveCount(2);

  await toArsenal.click();
  await expect(page.getByTestId(/^rumor-report-/)).toContainText([
    "Arsenal agree €60m fee",
    "El Arsenal ofrece 50 millones",
    "Arsenal quer contratar",
  ]);
  await expect(page.getByRole("listitem", { name: "Agreed: reported" })).toBeVisible();
  await expect(page.getByRole("listitem", { name: "Talks: not reported" })).toBeVisible();
  await page.getByRole("button", { name: /^Follow .*Valadim/ }).click();

  server.standIn.transfer({ player: valadim, from: porto, to: arsenal });
  await importAll(server);
  await reloadLater();
  await expect(page.getByText(/The transfer records show this move/)).toBeVisible();
  await expect(page.getByRole("button", { name: /^Following .*Valadim/ })).toBeVisible();
  await page.getByRole("button", { name: /Juventus\s*Went elsewhere/ }).click();
  await expect(page.getByText(/show a move to Arsenal instead/)).toBeVisible();

  await page.goto(`${server.url}/team/42?tab=transfers`);
  await expect(page.getByTestId(/^deal-row-/)).toContainText(["From FC Porto · Transfer"]);
  await expect(page.getByTestId(/^rumor-row-/)).toHaveCount(0);
});

test("a followed rumor alerts when a second publisher backs it, unless switched off", async ({
  page,
  server,
  open,
}) => {
  const { report } = await transferMarket(server);
  const publish = async (...article: Parameters<typeof report>) => {
    await report(...article);
    await server.runJobs("transfer-alerts");
    const poll = page.waitForResponse(/\/api\/alerts\?after/);
    await page.clock.fastForward("00:11");
    await poll;
  };
  await page.clock.install();
  await report("en", "Arsenal agree fee for Tiago Valadim");
  await server.runJobs("transfer-alerts");
  await open("/rumors");
  await page.getByTestId(/^rumor-card-/).click();
  await page.getByRole("switch", { name: /Follow this rumor/ }).click();

  await report("es", "La Juventus cierra el fichaje de Nuno Quaresmo");
  await report("fr", "Mercato : la Juventus trouve un accord pour Nuno Quaresmo");
  await publish("pt", "Arsenal chega a acordo por Tiago Valadim");
  await expect(page.getByText("Agreed, now backed by a second source")).toHaveCount(1);
  await expect(page.getByText(/Valadim → Arsenal/)).toBeVisible();
  await expect(page.getByText(/At least two sources say/)).toBeVisible();

  await page.goto(`${server.url}/profile`);
  await page.getByRole("switch", { name: "Transfers" }).click();
  await publish("en", "Arsenal's move for Tiago Valadim collapses");
  await expect(page.getByText(/Valadim → Arsenal/)).toHaveCount(0);
});

test("a card shows long club names whole on a narrow phone", async ({ page, server, open }) => {
  const buyer = "Borussia Mönchengladbach";
  server.standIn.team({ name: buyer, country: "Germany", competition: 78 });
  const { report } = await transferMarket(server);
  await report("en", `${buyer} bid €30m for Tiago Valadim`);
  await page.setViewportSize({ width: 320, height: 640 });
  await open("/rumors");
  for (const club of ["FC Porto", buyer]) {
    const name = page.getByTestId(/^rumor-card-/).getByText(club, { exact: true });
    expect(await name.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
    await expect(name).toBeInViewport({ ratio: 1 });
  }
});

test("a rumor ends in a denial, read in French", async ({ page, server, open }) => {
  const { report, juventus } = await transferMarket(server);
  await report("en", "Arsenal bid €30m for Tiago Valadim");
  await report("es", "La Juventus negocia con el Porto por Nuno Quaresmo");
  await report("pt", "Juventus desiste da contratação de Nuno Quaresmo");
  await open("/rumors", { language: "fr", teams: [juventus] });
  const cards = page.getByTestId(/^rumor-card-/);
  await expect(cards).toHaveCount(2);

  await page.getByRole("button", { name: /^Clubs et joueurs/ }).click();
  await page.getByRole("radio", { name: "Mes suivis" }).click();
  await expect(cards).toContainText(["Quaresmo"]);
  await expect(cards).toHaveCount(1);
  await page.getByRole("button", { name: /^Étape/ }).click();
  await page.getByRole("radio", { name: "Offre" }).click();
  await page.getByRole("button", { name: "Effacer les filtres" }).click();

  await cards.filter({ hasText: "Démenti" }).click();
  await expect(page.getByText(/Le transfert a été démenti/)).toBeVisible();
  await expect(page.getByTestId(/^rumor-report-/)).toContainText([
    "Juventus desiste",
    "La Juventus negocia",
  ]);

  await page.getByRole("button", { name: /Provenance\s*FC Porto/ }).click();
  await page.getByRole("tab", { name: "Transferts" }).click();
  await expect(page.getByRole("heading", { name: "Départs évoqués" })).toBeVisible();
  await expect(page.getByTestId(/^rumor-row-/)).toHaveCount(2);
});
