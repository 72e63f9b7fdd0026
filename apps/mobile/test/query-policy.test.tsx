import { act, screen } from "expo-router/testing-library";
import { ApiError } from "@football/client/api-error";
import { freshness } from "@football/client/freshness";
import { useServerPages, useServerQuery } from "@football/client/server-query";
import { ScrollBody } from "@football/ui/screen";
import { Text } from "@football/ui/text";
import { router } from "expo-router";
import { useEffect } from "react";
import { RefreshControl } from "react-native";
import { call } from "@football/client/call";
import type { ApiTable } from "./support/fake-api";
import { renderApp } from "./support/render-app";

const wait = (seconds: number) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const banner = () => screen.queryByText(/^Offline/);

function fail(): never {
  throw new ApiError("internal", "Down", 500);
}

function Reader({ name, read, pace }: { name: string; read: () => unknown; pace: number }) {
  const { data } = useServerQuery({ queryKey: [name], queryFn: async () => read(), pace });
  return <Text>{JSON.stringify({ [name]: data })}</Text>;
}

test("a query that two rows share polls once, and answers a pull", async () => {
  const read = jest.fn(() => "score");
  const row = <Reader name="match" read={read} pace={freshness.live} />;
  await renderApp(
    <ScrollBody>
      {row}
      {row}
    </ScrollBody>,
  );
  await wait(31);
  expect(read).toHaveBeenCalledTimes(3);
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(read).toHaveBeenCalledTimes(4);
});

test("a screen rests under another, and asks again on the return", async () => {
  const api: ApiTable = { "GET /rumors": { items: [] } as never };
  const { requests } = await renderApp("/rumors", { api });
  const asked = () => requests.filter(({ route }) => route === "GET /rumors").length;
  await wait(1);
  act(() => router.push("/search"));
  await wait(400);
  expect(asked()).toBe(1);
  act(() => router.back());
  await wait(1);
  expect(asked()).toBe(2);
});

test("while one route fails the banner holds still, with the time of what it left on screen", async () => {
  jest.useFakeTimers({ now: new Date("2026-03-14T13:42:00") });
  const api: ApiTable = { "GET /competitions": { items: [] } };
  const stuck = () => call("GET /competitions", {});
  await renderApp(
    <>
      <Reader name="scores" read={stuck} pace={freshness.live} />
      <Reader name="other" read={() => call("GET /alerts", { query: {} })} pace={freshness.live} />
    </>,
    { api },
  );
  await wait(1);
  api["GET /competitions"] = fail;
  await wait(20);
  for (let seconds = 0; seconds < 130; seconds++) {
    expect(banner()).toHaveTextContent("Offline, updated 13:42");
    await wait(1);
  }
  api["GET /competitions"] = { items: [] };
  await wait(20);
  expect(banner()).toBeNull();
});

test("a route that fails behind the screen shows no banner", async () => {
  await renderApp(<Text>Here</Text>, { api: { "GET /alerts": fail } });
  for (let seconds = 0; seconds < 25; seconds++) {
    expect(banner()).toBeNull();
    await wait(1);
  }
});

test("a next page that failed loads by itself when the server is back", async () => {
  function Pages() {
    const { data, fetchNextPage } = useServerPages({
      queryKey: ["pages"],
      queryFn: async ({ pageParam }) => {
        if (pageParam > 1) await call("GET /alerts", { query: {} });
        return pageParam;
      },
      initialPageParam: 1,
      getNextPageParam: (last) => last + 1,
      pace: Infinity,
    });
    useEffect(() => void setTimeout(() => void fetchNextPage(), 1000), [fetchNextPage]);
    return <Text>{data?.pages.join(" and ")}</Text>;
  }
  const api: ApiTable = { "GET /alerts": fail, "GET /health": fail };
  await renderApp(<Pages />, { api });
  await wait(10);
  expect(screen.getByText("1")).toBeOnTheScreen();
  delete api["GET /alerts"];
  delete api["GET /health"];
  await wait(6);
  expect(screen.getByText("1 and 2")).toBeOnTheScreen();
});
