import { act, screen } from "expo-router/testing-library";
import { call, currentSessionToken } from "@football/client/call";
import { freshness } from "@football/client/freshness";
import { routeQuery } from "@football/client/route-query";
import { useServerQuery } from "@football/client/server-query";
import { Text } from "@football/ui/text";
import AsyncStorage from "@react-native-async-storage/async-storage";
import fc from "fast-check";
import { useEffect } from "react";
import { type AppData, beginSession, signOut } from "../src/features/accounts/session";
import { deleteAccount } from "../src/features/accounts/use-account-deletion";
import { useAppData } from "../src/features/accounts/use-session";
import { bellSet } from "../src/store/bells";
import { draftChanged } from "../src/store/drafts";
import { followed } from "../src/store/follows";
import { useAppSelector } from "../src/store/hooks";
import { articleRead } from "../src/store/read-articles";
import { createAccountsServer, networks } from "./accounts-server";
import { followedTeam } from "./support/follows";
import { renderApp } from "./support/render-app";

let app: AppData;

/** Shows all that the app holds in its store, and a private reply. */
function Everything() {
  const data = useAppData();
  useEffect(() => void (app = data), [data]);
  const reply = useServerQuery(routeQuery("GET /account", {}, freshness.live)).data;
  const state = useAppSelector((all) => JSON.stringify({ ...all, departures: undefined }));
  return <Text testID="everything">{state + JSON.stringify(reply)}</Text>;
}

async function shownAndStored() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key !== "persist:departures");
  return (
    JSON.stringify(screen.getByTestId("everything").props.children) +
    JSON.stringify(await AsyncStorage.multiGet(keys))
  );
}

const wait = (milliseconds: number) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

const step = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom("ana signs in", "bea signs in") },
  { weight: 3, arbitrary: fc.constantFrom("uses the app", "saves a change") },
  { weight: 3, arbitrary: fc.constantFrom(...networks) },
  { weight: 4, arbitrary: fc.constantFrom("signs out", "deletes", "revoked", "deleted elsewhere") },
  { weight: 2, arbitrary: fc.constantFrom("waits", "waits", "restarts") },
);

type Step = typeof step extends fc.Arbitrary<infer Drawn> ? Drawn : never;

async function play(steps: Step[]) {
  const server = createAccountsServer();
  await renderApp(<Everything />, { api: server.api });
  /** Whose each piece of data is. Null is a guest's, which the next account takes. */
  const owners = new Map<string, string | null>();
  /** Follows that must reach their account in the end. */
  const promised = new Set<string>();
  let holder: string | null = null;
  const profile = () => app.store.getState().session.profile;
  const dropPromises = () => owners.forEach((id, mark) => id === holder && promised.delete(mark));

  for (const [index, what] of steps.entries()) {
    const current = profile();
    await act(async () => {
      if (what === "ana signs in" || what === "bea signs in") {
        const session = server.openSession(what.slice(0, 3));
        holder = session.profile.id;
        owners.forEach((id, mark) => id === null && owners.set(mark, holder));
        owners.set(holder, holder);
        await beginSession(app, session.token, session.profile);
      } else if (what === "uses the app") {
        const mark = `mark-${index}-end`;
        owners.set(mark, holder);
        if (server.sessions.has(currentSessionToken() ?? "")) promised.add(mark);
        app.store.dispatch(followed(followedTeam(mark, mark)));
        app.store.dispatch(draftChanged({ matchId: mark, homeGoals: 1, awayGoals: 0 } as never));
        app.store.dispatch(bellSet({ matchId: mark, on: true } as never));
        app.store.dispatch(articleRead(mark));
      } else if (what === "saves a change") {
        // As a saved pick does, it puts its reply into the cache whenever that comes.
        call("PATCH /account", { body: {} }).then(
          (reply) => app.queryClient.setQueryData(["saved"], reply),
          () => {},
        );
      } else if (what === "signs out" && current) {
        holder = null;
        await signOut(app);
      } else if (what === "deletes" && current) {
        dropPromises();
        deleteAccount(app).catch(() => {});
      } else if ((what === "revoked" || what === "deleted elsewhere") && current) {
        dropPromises();
        if (what === "revoked") server.revoke(server.accounts.get(current.email));
        else server.remove(current.email);
      } else if (networks.includes(what as never)) server.network = what as never;
    });
    if (what === "restarts") {
      screen.unmount();
      jest.clearAllTimers();
      await renderApp(<Everything />, { api: server.api, restart: true });
    }
    await wait(what === "waits" ? 20_000 : 1100);
    // A deletion takes effect when the device learns of it.
    if (app.store.getState().follows.accountId === null) holder = null;

    const held = await shownAndStored();
    const strangers = [...owners].filter(([mark, id]) => id !== holder && held.includes(mark));
    expect(strangers).toEqual([]);
    for (const {
      profile: { id },
      follows,
    } of server.accounts.values()) {
      expect([...follows].filter((mark) => owners.get(mark) !== id)).toEqual([]);
    }
  }

  server.network = "up";
  for (let rounds = 0; rounds < 3; rounds++) await wait(16_000);
  expect([...server.sessions.keys()].filter((token) => token !== currentSessionToken())).toEqual(
    [],
  );
  const stored = [...server.accounts.values()].flatMap(({ follows }) => [...follows]);
  expect(stored).toEqual(expect.arrayContaining([...promised]));
  screen.unmount();
  jest.clearAllTimers();
}

test("nothing of one user is shown to or stored for another, and every token left is revoked", async () => {
  const numRuns = Number(process.env.FUZZ_RUNS ?? 8);
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 25 }), play), {
    seed: 13,
    // A reply to one user that comes when the next has signed in is too rare to be drawn.
    examples: [[["ana signs in", "slow", "saves a change", "bea signs in", "waits"]]],
    numRuns,
    endOnFailure: true,
  });
}, 300_000);
