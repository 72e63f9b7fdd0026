import type { Json } from "./reply";

/**
 * Stands for this server in stored addresses, so that they survive a change of its port or host.
 * The domain is reserved, and can never be anyone's.
 */
export const OWN_ORIGIN = "https://this-server.invalid";

/** Puts the server's real address in place of a stand-in origin, wherever a reply's values start with it. */
export function replacingOrigin(origin: string, publicUrl: string): (json: Json) => Json {
  const [stored, real] = [`"${origin}/`, `"${new URL(`${publicUrl}/`).href}`];
  return (json) => {
    if (typeof json === "string") return json.replaceAll(stored, real);
    if (!json.includes(stored)) return json;
    // Both addresses are ASCII, so the text around them need not be decoded.
    return Buffer.from(json.toString("latin1").replaceAll(stored, real), "latin1");
  };
}
