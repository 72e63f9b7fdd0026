import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

export const networkFaults = ["refuses", "hangs", "returns rubbish"] as const;
export type NetworkFault = (typeof networkFaults)[number];

const RUBBISH = "HTTP/1.1 502 Bad Gateway\r\n\r\n";

/** Passes connections on to a test's own service, until told to fail. `url` leads through it. */
export async function startFaultyRelay(serviceUrl: string) {
  const url = new URL(serviceUrl);
  const service = { host: url.hostname, port: Number(url.port || 5432) };
  const links = new Map<Socket, Socket | undefined>();
  let fault: NetworkFault | undefined;

  // A spoiled connection stays so after the recovery, like one to a machine that has gone.
  function spoil(caller: Socket) {
    caller.unpipe().resume();
    links.get(caller)?.unpipe().resume();
    if (fault !== "hangs") links.get(caller)?.destroy();
    if (fault === "refuses") caller.resetAndDestroy();
    if (fault === "returns rubbish") caller.write(RUBBISH);
  }

  const relay = createServer({ allowHalfOpen: true, noDelay: true }, (caller) => {
    const onward = fault ? undefined : connect({ ...service, noDelay: true });
    links.set(caller, onward);
    caller.on("error", () => {});
    caller.on("close", () => fault !== "hangs" && onward?.destroy());
    if (onward) caller.pipe(onward.on("error", () => caller.destroy())).pipe(caller);
    else spoil(caller);
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;

  return {
    url: url.href,
    fail(kind: NetworkFault) {
      fault = kind;
      for (const caller of links.keys()) if (!caller.destroyed) spoil(caller);
    },
    recover: () => void (fault = undefined),
    async close(this: void) {
      for (const socket of [...links].flat()) socket?.destroy();
      await once(relay.close(), "close");
    },
  };
}
