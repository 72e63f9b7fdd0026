import { ApiError } from "@football/client/api-error";
import { routes } from "@football/domain/api";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "expo-router/testing-library";
import { useEffect } from "react";
import { useStore } from "react-redux";
import { saveToken } from "../../src/device/token";
import type { AppState } from "../../src/store/store";
import type { ApiTable } from "../support/fake-api";
import { renderApp } from "../support/render-app";
import first from "./0.1.0/device.json";
import second from "./0.2.0/device.json";

const releases = { "0.1.0": first, "0.2.0": second };

function fail(): never {
  throw new ApiError("network", "No connection", 0);
}

// Every route, so that whatever shows came from the store.
const offline: ApiTable = Object.fromEntries(Object.keys(routes).map((route) => [route, fail]));

describe.each(Object.entries(releases))(
  "the device store of release %s",
  (release, { time, storage }) => {
    async function open(target: Parameters<typeof renderApp>[0]) {
      const { "session-token": token, ...slices } = storage;
      await AsyncStorage.clear();
      await AsyncStorage.multiSet(Object.entries(slices));
      await saveToken(token);
      jest.useFakeTimers({ now: new Date(time) });
      await renderApp(target, { api: offline, restart: true });
      await act(() => jest.advanceTimersByTimeAsync(2000));
    }

    test("gives back the account, settings, follows, drafts, bells and read marks", async () => {
      let read: (() => AppState) | undefined;
      function Probe() {
        const store = useStore<AppState>();
        useEffect(() => void (read = () => store.getState()), [store]);
        return null;
      }
      await open(<Probe />);
      expect(read?.()).toMatchObject({
        session: { profile: { displayName: "Ana Simões" } },
        preferences: { onboarded: true, language: "en", theme: "dark" },
        follows: { items: [{ name: "Tiago Valadim" }, { name: "Arsenal" }] },
        drafts: { byMatch: { "1000002": { homeGoals: 3, awayGoals: 1 } } },
        bells: { items: [{ matchId: "1000003", on: true }] },
        readArticles: { ids: expect.arrayContaining([expect.any(String)]) },
        alerts: { deviceId: expect.any(String), cursor: expect.any(String) },
      });
      if (release === "0.1.0") return;
      expect(read?.()).toMatchObject({
        followedRumors: { ids: [expect.any(String)] },
        newsChoices: { muted: [{ sourceName: expect.any(String) }] },
        ownXis: { items: [{ matchId: "1000002", teamId: "42" }] },
      });
    });

    test.each([
      ["/", /£30m bid for Porto striker/],
      ["/matches", /Juventus/],
      ["/match/1000001", /Harbour Town/],
      ["/predict", /Harbour Town/],
      ["/team/42", /Harbour Town/],
      ["/rumors", /Valadim/],
    ])("fills %s without a connection", async (path, text) => {
      await open(path);
      expect(screen.getAllByText(text)).not.toEqual([]);
    });
  },
);
