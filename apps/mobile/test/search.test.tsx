import { fireEvent, screen } from "expo-router/testing-library";
import type { ApiTable } from "./support/fake-api";
import { renderApp } from "./support/render-app";

const sevilla = {
  id: "536",
  name: "Sevilla",
  shortName: "Sevilla",
  badgeUrl: null,
  national: false,
  country: "Spain",
  competitionIds: [],
};

const api: ApiTable = {
  "GET /competitions/:id/teams": { items: [sevilla] },
  "GET /teams/:id": { ...sevilla, squad: [] },
  "GET /search": ({ query }) =>
    query.q === "sev"
      ? { competitionIds: ["2"], teams: [sevilla], players: [] }
      : new Promise<never>(() => {}),
};

it("opens a club from its grid, and follows it only by the star", async () => {
  await renderApp("/search", { api });
  fireEvent.press(await screen.findByRole("button", { name: "Follow Sevilla" }));
  expect(await screen.findByRole("button", { name: "Following Sevilla" })).toBeOnTheScreen();
  fireEvent.press(screen.getByText("Sevilla"));
  expect(screen).toHavePathname("/team/536");
  expect(await screen.findByText("Following")).toBeOnTheScreen();
});

it("finds teams and competitions, and shows no old result under a new query", async () => {
  await renderApp("/search", { api });
  const field = await screen.findByLabelText("Search teams and players");
  fireEvent.changeText(field, "sev");
  expect(await screen.findByText("Competitions")).toBeOnTheScreen();
  expect(screen.getByText("Spain")).toBeOnTheScreen();

  fireEvent.changeText(field, "slow to answer");
  expect(screen.queryByText("Sevilla")).toBeNull();

  fireEvent.changeText(field, "sev");
  fireEvent.press(await screen.findByText("UEFA Champions League"));
  expect(screen).toHavePathname("/competition/2");
});
