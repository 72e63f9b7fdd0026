import { routes } from "@football/domain/api";
import { SECOND } from "@football/domain/time";
import { fetch } from "undici";
import { namesPrivateAddress } from "../../platform/addresses";
import { readAtMost, withTimeout } from "../../platform/bounded";
import { reasonOf } from "../../platform/error-reason";
import type { Settings } from "../../platform/settings";
import { about, type Finding } from "./finding";

const TIMEOUT = 10 * SECOND;
const MAX_BYTES = 64 * 1024;
const { ok, warning, fault } = about("Public address");

function judgeForm(publicUrl: string): Finding[] {
  const url = new URL(publicUrl);
  if (namesPrivateAddress(url)) {
    return [
      warning(`${publicUrl} is private, so links in mails and invites work only on this network.`),
    ];
  }
  return url.protocol === "https:"
    ? []
    : [fault(`${publicUrl} would carry session tokens in clear. Put an https proxy in front.`)];
}

async function askHealth(publicUrl: string, signal: AbortSignal): Promise<Finding> {
  const { status, headers, body } = await fetch(`${publicUrl}/api/health`, {
    redirect: "manual",
    signal,
  });
  const text = String(await readAtMost(body, MAX_BYTES));
  const elsewhere = headers.get("location");
  if (elsewhere)
    return fault(`${publicUrl} redirects to ${elsewhere}. Set PUBLIC_URL to where it ends.`);
  if (status >= 502)
    return warning(
      `${publicUrl} gives HTTP ${status}. Start the server behind the proxy, and check again.`,
    );
  const isJson = status === 200 && headers.get("content-type")?.includes("json");
  const health = routes["GET /health"].response
    .pick({ mode: true })
    .safeParse(isJson && JSON.parse(text)).data;
  if (!health)
    return fault(
      `something else answers at ${publicUrl} (HTTP ${status}). Have the proxy pass every path to the server.`,
    );
  return health.mode === "live"
    ? ok(`${publicUrl} reaches a live server`)
    : fault(`${publicUrl} reaches a ${health.mode} server. Restart it with PROVIDER_KEY.`);
}

export async function checkAddress({ publicUrl }: Settings): Promise<Finding[]> {
  if (!publicUrl)
    return [fault("PUBLIC_URL is not set. Set it to the address that fans will open.")];
  const answer = await withTimeout(TIMEOUT, undefined, (signal) =>
    askHealth(publicUrl, signal),
  ).catch((error: unknown) => {
    const reason = reasonOf(error);
    return /certificate|SSL/i.test(reason)
      ? fault(`${publicUrl} has no valid certificate (${reason}). Mend the proxy's https.`)
      : warning(
          `nothing answers at ${publicUrl} (${reason}). Start the server and its proxy, and check again.`,
        );
  });
  return [...judgeForm(publicUrl), answer];
}
