import { lookup } from "node:dns";
import type { LookupFunction } from "node:net";
import ipaddr from "ipaddr.js";

export function isPublicAddress(address: string): boolean {
  return ipaddr.process(address).range() === "unicast";
}

/** Whether a URL's host is itself a private address. Other names are judged when they resolve. */
export function namesPrivateAddress({ hostname }: URL): boolean {
  const address = hostname.replace(/^\[|\]$/g, "");
  return hostname === "localhost" || (ipaddr.isValid(address) && !isPublicAddress(address));
}

export function privateAddressError(host: string): Error {
  return new Error(`${host} is a private address that the operator has not listed`);
}

/**
 * Resolves a name for a socket, refusing private answers. The socket connects to the very address
 * that was checked, so a name cannot answer one way to the check and another to the connection.
 */
export const lookupPublicAddress: LookupFunction = (hostname, options, callback) => {
  lookup(hostname, options, (error, answer, family) => {
    if (error) return callback(error, "");
    const addresses = typeof answer === "string" ? [answer] : answer.map(({ address }) => address);
    if (addresses.every(isPublicAddress)) callback(null, answer, family);
    else callback(privateAddressError(hostname), "");
  });
};
