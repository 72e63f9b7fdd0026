import { SECOND } from "@football/domain/time";
import { Agent, getGlobalDispatcher, type Dispatcher } from "undici";
import {
  lookupPublicAddress,
  namesPrivateAddress,
  privateAddressError,
} from "../../platform/addresses";
import { readAtMost, withTimeout } from "../../platform/bounded";
import type { Context } from "../../platform/context";
import type { Picture } from "./tables";

const TIMEOUT = 5 * SECOND;
const MAX_BYTES = 1024 * 1024;
/** Not SVG, which can hold scripts. */
const pictureType = /^image\/(png|jpeg|webp|gif)\b/;

const publicAgent = new Agent({ connect: { lookup: lookupPublicAddress } });

/** The only private machine that a reply may send us to is the one that the operator named. */
function agentFor(url: URL, providerUrl: string): Dispatcher {
  if (url.hostname === new URL(providerUrl).hostname) return getGlobalDispatcher();
  if (namesPrivateAddress(url)) throw privateAddressError(url.host);
  return publicAgent;
}

export function downloadPicture({ fetch, settings }: Context, source: string): Promise<Picture> {
  return withTimeout(TIMEOUT, undefined, async (signal) => {
    const dispatcher = agentFor(new URL(source), settings.provider.url);
    const { status, headers, body } = await fetch(source, {
      dispatcher,
      redirect: "error",
      signal,
    });
    const type = pictureType.exec(headers.get("content-type") ?? "")?.[0];
    if (status !== 200 || !type) {
      await body?.cancel();
      throw new Error(status === 200 ? "not a picture" : `HTTP ${status}`);
    }
    const bytes = await readAtMost(body, MAX_BYTES);
    if (!bytes?.length) throw new Error("empty or too large");
    return { type, bytes };
  });
}
