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
  reached: "official",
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
      title: null,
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
    await screen.findByLabelText(/from Hammarby to Arsenal: Reported as done · Loan/),
  );

  fireEvent.press(await screen.findByText(/14 of 20/));
  expect(openBrowserAsync).toHaveBeenCalledWith("https://folha.example/a");
  fireEvent.press(screen.getByLabelText("Share"));
  expect(JSON.stringify(share.mock.lastCall)).toMatch(/Tiago Valadim.*\/rumor\/r1/);
});

it("offers teams to a fan who follows nobody, and asks for no board of their own", async () => {
  const { requests } = await renderApp("/rumors", {
    api: { "GET /rumors": { items: [], total: 0 } },
  });
  expect(await screen.findByText("No rumors yet")).toBeOnTheScreen();
  fireEvent.press(screen.getByText("My teams and players"));
  expect(await screen.findByText("Pick your teams")).toBeOnTheScreen();
  expect(requests.filter(({ route }) => route === "GET /rumors")).toHaveLength(1);
});
