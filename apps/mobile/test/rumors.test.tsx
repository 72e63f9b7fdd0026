import type { RumorPage } from "@football/domain/api/rumors";
import { fireEvent, screen } from "expo-router/testing-library";
import { openBrowserAsync } from "expo-web-browser";
import { Share } from "react-native";
import { renderApp } from "./support/render-app";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const now = new Date().toISOString();
const rumor: RumorPage = {
  id: "r1",
  playerId: "7",
  fromTeamId: null,
  toTeamId: "42",
  player: { id: "7", name: "Tiago Valadim", imageUrl: null },
  from: { id: null, name: "Hammarby", imageUrl: null },
  to: { id: "42", name: "Arsenal", imageUrl: null },
  stage: "official",
  corroborated: false,
  claimedBy: "Folha da Bola",
  reached: "official",
  reported: ["interest", "official"],
  position: "forward",
  age: 23,
  kind: "loan",
  confirmed: false,
  stale: false,
  closed: false,
  fees: null,
  sourceCount: 1,
  reportCount: 1,
  firstReportedAt: now,
  updatedAt: now,
  transfer: null,
  rivals: [],
  reports: [
    {
      articleId: "a",
      sourceName: "Folha da Bola",
      url: "https://folha.example/a",
      language: "pt",
      title: "Valadim é reforço do Arsenal",
      stage: "official",
      fee: null,
      publishedAt: now,
      trackRecord: { cameTrue: 14, settled: 20 },
    },
  ],
};

it("opens a rumor from the board, then a source and the share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await renderApp("/rumors", {
    api: { "GET /rumors": { items: [rumor], total: 1 }, "GET /rumors/:id": rumor },
  });
  fireEvent.press(
    await screen.findByLabelText(
      /from Hammarby to Arsenal: Reported as done · Loan · According to Folha da Bola.*Forward · 23/,
    ),
  );

  expect(await screen.findByText(/Only Folha da Bola says so/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Talks: not reported")).toBeOnTheScreen();
  expect(screen.getByLabelText("Article in Portuguese")).toBeOnTheScreen();
  fireEvent.press(screen.getByText("Valadim é reforço do Arsenal"));
  expect(openBrowserAsync).toHaveBeenCalledWith("https://folha.example/a");
  fireEvent.press(screen.getByLabelText("Share"));
  expect(JSON.stringify(share.mock.lastCall)).toMatch(/Tiago Valadim.*\/rumor\/r1/);
});

it("offers teams to a fan who follows nobody, and asks for no board of their own", async () => {
  const { requests } = await renderApp("/rumors", {
    api: { "GET /rumors": { items: [], total: 0 } },
  });
  expect(await screen.findByText("No rumors yet")).toBeOnTheScreen();
  fireEvent.press(screen.getByText("Clubs and players"));
  fireEvent.press(await screen.findByText("Following"));
  expect(await screen.findByText("Pick your teams")).toBeOnTheScreen();
  expect(requests.filter(({ route }) => route === "GET /rumors")).toHaveLength(1);
});

it("opens done deals from For you", async () => {
  const { player, from, to, position, age } = rumor;
  const fee = { amount: 7.2e6, currency: "EUR" as const };
  const deal = { id: "d1", player, from, to, position, age, fee, rumorId: null };
  await renderApp("/", {
    api: {
      "GET /rumors": { items: [], total: 0 },
      "GET /transfers": { items: [{ ...deal, kind: "permanent", date: "2026-07-01" }] },
    },
  });
  fireEvent.press(await screen.findByLabelText("Transfer centre"));
  fireEvent.press(await screen.findByText("Done deals"));
  expect(await screen.findByLabelText(/Confirmed · Transfer · €7.2m · .*2026/)).toBeOnTheScreen();
});
