import { once } from "node:events";
import type { Server } from "node:http";
import { type AddressInfo, isIPv6 } from "node:net";
import { SECOND } from "@football/domain/time";
import { OperatorError } from "../operator-error";

const SHUTDOWN_GRACE = 5 * SECOND;

/** Gives the server's address. `settingNames` is what the operator must change if the port is taken. */
export async function listen(
  http: Server,
  { host, port }: { host: string; port: number },
  settingNames: string,
): Promise<string> {
  try {
    await once(http.listen(port, host), "listening");
  } catch (cause) {
    const message = `Cannot listen on ${host}:${port}. Set ${settingNames} to another. ${String(cause)}`;
    throw new OperatorError(message, { cause });
  }
  const everywhere = host === "0.0.0.0" || host === "::";
  const name = everywhere ? "localhost" : isIPv6(host) ? `[${host}]` : host;
  return `http://${name}:${(http.address() as AddressInfo).port}`;
}

export async function stopListening(http: Server): Promise<void> {
  const deadline = Date.now() + SHUTDOWN_GRACE;
  const sweep = setInterval(() => {
    if (Date.now() < deadline) http.closeIdleConnections();
    else http.closeAllConnections();
  }, 50);
  await once(http.close(), "close");
  clearInterval(sweep);
}
