// First, since it replaces expo-linking for the imports after it.
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { ApiError } from "@football/client/api-error";
import type { Follow } from "@football/domain/api/follows";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { makeRedirectUri } from "expo-auth-session";
import { readToken } from "../src/device/token";
import { redirectSystemPath } from "../src/features/accounts/incoming-link";
import type { Followed } from "../src/store/follows";
import { createAccountsServer } from "./accounts-server";
import type { ApiTable } from "./support/fake-api";
import { followedTeam } from "./support/follows";
import { renderApp, testProfile } from "./support/render-app";

const arsenal = followedTeam("42", "Arsenal");
const harbour = followedTeam("212", "Harbour Town");

function account(...follows: Followed[]): ApiTable {
  const list = { items: follows as Follow[] };
  return {
    "POST /auth/verify": { sessionToken: "fresh-token", profile: testProfile, newAccount: false },
    "POST /auth/sign-out": { ok: true },
    "GET /account": testProfile,
    "POST /follows/merge": list,
    "GET /follows": list,
  };
}

const wait = (seconds: number) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

async function press(label: string) {
  const button = await screen.findByText(label);
  await act(async () => fireEvent.press(button));
}

function refuse(status: number) {
  return (): never => {
    throw new ApiError("refused", "No", status);
  };
}

async function everythingStored() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test("a link signs in only after a press, merges follows and keeps the token in the keychain", async () => {
  const path = redirectSystemPath({
    path: `${makeRedirectUri({ path: "sign-in" })}?token=abc&utm=mail`,
  });
  expect(path).toBe("/sign-in?token=abc");
  const { requests } = await renderApp(path, {
    api: account(arsenal, harbour),
    follows: [arsenal],
  });
  const sent = (route: string) => requests.filter((request) => request.route === route);
  const confirm = await screen.findByText("Sign in here");
  expect(sent("POST /auth/verify")).toEqual([]);

  fireEvent.press(confirm);

  expect(await screen.findByText("Harbour Town")).toBeOnTheScreen();
  expect(sent("POST /follows/merge")).toMatchObject([
    {
      authorization: "Bearer fresh-token",
      body: { follows: [{ targetType: "team", targetId: "42" }] },
    },
  ]);
  expect(await readToken()).toBe("fresh-token");
  expect(await everythingStored()).not.toContain("fresh-token");
});

test("a refused token returns to the prompt and keeps the follows", async () => {
  const api = { "GET /account": refuse(401), "GET /follows": refuse(401) };
  await renderApp("/profile", { api, follows: [arsenal], signedIn: true });

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  expect(screen.getByText("Arsenal")).toBeOnTheScreen();
  expect(await readToken()).toBeNull();
});

test("an unfollow during an outage survives a restart and is sent by itself", async () => {
  const failing = {
    ...account(arsenal, harbour),
    "DELETE /follows/:targetType/:targetId": refuse(503),
  };
  await renderApp("/profile", { api: failing, signedIn: true });
  fireEvent.press(await screen.findByRole("button", { name: "Unfollow Harbour Town" }));
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(screen.queryByText("Harbour Town")).toBeNull();
  screen.unmount();

  const api: ApiTable = {
    ...account(arsenal),
    "DELETE /follows/:targetType/:targetId": { ok: true },
  };
  const { requests } = await renderApp("/profile", { api, restart: true });

  await waitFor(() =>
    expect(requests.filter(({ route }) => route.includes("/follows"))).toMatchObject([
      { route: "DELETE /follows/:targetType/:targetId", params: { targetId: "212" } },
      { route: "GET /follows" },
    ]),
  );
});

test("signing out revokes the token and leaves nothing of the account on the device", async () => {
  const { requests } = await renderApp("/profile", { api: account(harbour), signedIn: true });
  await screen.findByText("Harbour Town");

  await press("Sign out");
  await screen.findByRole("button", { name: "Sign in" });
  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(requests).toContainEqual(
    expect.objectContaining({ route: "POST /auth/sign-out", authorization: "Bearer test-token" }),
  );
  expect(await readToken()).toBeNull();
  expect(await everythingStored()).not.toMatch(
    new RegExp(`Harbour Town|${testProfile.email}|${testProfile.id}`),
  );
});

test("a restart keeps the code field, which says when the tries are spent", async () => {
  const api: ApiTable = {
    "POST /auth/email-link": { ok: true, delayed: true },
    "POST /auth/verify": () => {
      throw new ApiError("tries_spent", "No", 400);
    },
  };
  await renderApp("/sign-in", { api });
  fireEvent.changeText(await screen.findByLabelText("E-mail address"), "ana@example.com");
  await press("Send the link");
  await screen.findByText(/slower than usual/);
  await wait(1);
  screen.unmount();

  await renderApp("/sign-in", { api, restart: true });
  fireEvent.changeText(await screen.findByLabelText("Six-digit code"), "123456");
  expect(await screen.findByText(/^Too many wrong tries/)).toBeOnTheScreen();
});

describe("behind a failing network", () => {
  async function signInAsAna() {
    const server = createAccountsServer();
    const { token, profile } = server.openSession("ana");
    server.api["POST /auth/verify"] = { sessionToken: token, profile, newAccount: false };
    await renderApp("/sign-in?token=abc", { api: server.api, follows: [arsenal] });
    await press("Sign in here");
    await screen.findByText("Signed in as ana@example.com");
    await wait(10);
    return server;
  }

  const followRows = () => screen.queryAllByRole("button", { name: /^Unfollow ./ });

  async function askToDelete() {
    fireEvent.press(screen.getByText("Delete account"));
    await press("Delete for good");
  }

  test("a language chosen offline reaches the account", async () => {
    const server = await signInAsAna();
    server.network = "down";
    await press("Français");
    await wait(30);
    server.network = "up";
    await wait(20);
    expect(server.accounts.get("ana@example.com")?.profile.language).toBe("fr");
  });

  test("a deletion whose reply is lost is not claimed until the server shows it", async () => {
    const server = await signInAsAna();
    server.network = "loses replies";
    await askToDelete();
    await screen.findByText(/your account may still exist/);
    server.network = "up";
    expect(
      await screen.findByText("Your account was deleted", {}, { timeout: 20_000 }),
    ).toBeOnTheScreen();
    expect(followRows()).toHaveLength(0);
  });

  test("a session that had ended does not pass for a deletion", async () => {
    const server = await signInAsAna();
    server.sessions.clear();
    await askToDelete();
    expect(await screen.findByText(/Sign in again to delete/)).toBeOnTheScreen();
    expect(followRows()).toHaveLength(1);
  });
});
