import type { UserProfile } from "@football/domain/api/accounts";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, renderRouter } from "expo-router/testing-library";
import type { ReactNode } from "react";
import { Linking } from "react-native";
import { saveToken } from "../../src/device/token";
import { RootLayout } from "../../src/shell/root-layout";
import type { Followed } from "../../src/store/follows";
import type { Preferences } from "../../src/store/preferences";
import { answerApi, type ApiRequest, type ApiTable } from "./fake-api";

export const testProfile: UserProfile = {
  id: "6f1c1c1e-8a53-4c55-9d0a-3f2f6f0c9b11",
  displayName: "Fan 4821",
  language: "en",
  createdAt: "2026-01-01T00:00:00.000Z",
  email: "fan@example.com",
};

interface Scene {
  api?: ApiTable;
  signedIn?: boolean;
  follows?: Followed[];
  preferences?: Partial<Preferences>;
  /** Starts from what the last render stored, as a restart does. */
  restart?: boolean;
}

/** Stores a slice the way redux-persist does. */
export function storeSlice(name: string, state: object): Promise<void> {
  const fields = Object.entries(state).map(([key, value]) => [key, JSON.stringify(value)]);
  return AsyncStorage.setItem(`persist:${name}`, JSON.stringify(Object.fromEntries(fields)));
}

async function prepareDevice({ signedIn, follows = [], preferences }: Scene) {
  await AsyncStorage.clear();
  await storeSlice("preferences", { onboarded: true, ...preferences });
  await storeSlice("follows", { items: follows, accountId: signedIn ? testProfile.id : null });
  if (!signedIn) return;
  await storeSlice("session", { profile: testProfile });
  await saveToken("test-token");
}

/** Has the system hand the app a link at its start. iOS is asked through Expo. */
function launchWith(link: string) {
  jest.spyOn(jest.requireMock("expo-linking"), "getLinkingURL").mockReturnValueOnce(link);
  jest.spyOn(Linking, "getInitialURL").mockResolvedValueOnce(link);
  // Any text here would overrule the system.
  return null as never;
}

/**
 * Starts the real app at a path, from a whole link, or with one element as its only screen. Timers are fake from
 * then on, so wait with `findBy…` and `waitFor`.
 */
export async function renderApp(
  target: string | ReactNode,
  scene: Scene = {},
): Promise<{ requests: ApiRequest[] }> {
  if (!scene.restart) await prepareDevice(scene);
  const requests = answerApi(scene.api ?? {});
  if (typeof target === "string") {
    renderRouter("./src/app", { initialUrl: target.startsWith("/") ? target : launchWith(target) });
  } else renderRouter({ _layout: () => <RootLayout />, index: () => <>{target}</> });
  await act(() => jest.advanceTimersByTimeAsync(10));
  return { requests };
}
