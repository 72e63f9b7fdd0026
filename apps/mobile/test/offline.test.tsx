import { ApiError } from "@football/client/api-error";
import { useTeam } from "@football/client/catalog";
import { Text } from "@football/ui/text";
import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { act, screen } from "expo-router/testing-library";
import { useFollows } from "../src/features/follows/use-follows";
import { CACHE_CAP } from "../src/store/query-cache";
import type { ApiTable } from "./support/fake-api";
import { followedTeam } from "./support/follows";
import { renderApp } from "./support/render-app";

function Team({ id }: { id: string }) {
  return <Text>{useTeam(id).data?.name}</Text>;
}

function FollowCount() {
  return <Text>{useFollows().length} follows</Text>;
}

function teams(padding = 0): ApiTable {
  return {
    "GET /teams/:id": ({ params: { id = "" } }) => ({
      id,
      name: `Team ${id}`,
      shortName: "x".repeat(padding),
      badgeUrl: null,
      national: false,
      country: null,
      competitionIds: [],
      squad: [],
    }),
  };
}

function fail(): never {
  throw new ApiError("internal", "Down", 503);
}

const down = {
  "GET /health": fail,
  "GET /alerts": fail,
  "GET /teams/:id": fail,
  "PUT /devices/:deviceId": fail,
};
const wait = (seconds: number) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

test("after a restart on a 5xx the last data shows, and one answer clears the banner", async () => {
  await renderApp(<Team id="1" />, { api: teams() });
  await wait(2);
  screen.unmount();

  const api: ApiTable = { ...down };
  await renderApp(<Team id="1" />, { api, restart: true });
  await wait(20);
  expect(screen.getByText("Team 1")).toBeOnTheScreen();
  expect(screen.getByText(/^Offline, updated \d\d:\d\d$/)).toBeOnTheScreen();

  // The phone still believes that it has no internet.
  const believed = { isConnected: true, isInternetReachable: false } as never;
  for (const [listener] of jest.mocked(NetInfo).addEventListener.mock.calls) listener(believed);
  for (const route of Object.keys(down)) Reflect.deleteProperty(api, route);
  Object.assign(api, teams());
  await wait(6);
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test("2.4 MB of replies are capped, and an unreadable cache costs no follow or language", async () => {
  const follows = ["1", "2", "3"].map((id) => followedTeam(id, id));
  const many = Array.from({ length: 24 }, (_, id) => <Team key={id} id={`${id}`} />);
  await renderApp(many, { api: teams(100_000), follows, preferences: { language: "es" } });
  await wait(2);
  screen.unmount();
  const { length } = (await AsyncStorage.getItem("persist:cache")) ?? "";
  expect(length).toBeGreaterThan(CACHE_CAP / 2);
  expect(length).toBeLessThan(CACHE_CAP * 1.1);

  await AsyncStorage.setItem("persist:cache", '{"queries":"[{\\"quer');
  const complaint = jest.spyOn(console, "log").mockImplementation();
  await renderApp(<FollowCount />, { api: down, restart: true });
  complaint.mockRestore();

  expect(await screen.findByText("3 follows")).toBeOnTheScreen();
  expect(await screen.findByText("Sin conexión")).toBeOnTheScreen();
});
