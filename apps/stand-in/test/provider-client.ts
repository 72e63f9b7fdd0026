import type { StandIn } from "../src/wire/stand-in-server";

export const call = (standIn: StandIn, path: string, signal?: AbortSignal) =>
  fetch(standIn.providerUrl + path, {
    headers: { "x-apisports-key": standIn.providerKey },
    signal,
  });

interface Envelope<Item> {
  errors: object;
  paging: { current: number; total: number };
  response: Item[];
}

export async function ask<Item = unknown>(standIn: StandIn, path: string) {
  return (await (await call(standIn, path)).json()) as Envelope<Item>;
}
