import type { UserProfile } from "@football/domain/api/accounts";
import type { Language } from "@football/domain/languages";
import type { BrowserContext } from "@playwright/test";

/** What the device has stored before the app first opens. */
export interface Device {
  language?: Language;
  teams?: { id: number | string; name: string }[];
  /** From `server.signIn()`. */
  user?: UserProfile & { token: string };
  preferences?: object;
}

// redux-persist stores each field of a slice as JSON of its own.
function slice(state: object) {
  const fields = Object.entries(state).map(([name, value]) => [name, JSON.stringify(value)]);
  return JSON.stringify(Object.fromEntries(fields));
}

/** Makes the browser a device that has been through onboarding. */
export async function prepareDevice(context: BrowserContext, device: Device = {}) {
  const { language = null, teams = [], user, preferences } = device;
  const items = teams.map(({ id, name }) => ({
    targetType: "team",
    targetId: String(id),
    name,
    imageUrl: null,
    national: false,
  }));
  const stored: Record<string, string> = {
    "persist:preferences": slice({ onboarded: true, language, ...preferences }),
    "persist:follows": slice({ items }),
  };
  if (user) {
    const { id, displayName, createdAt, email } = user;
    const profile = { id, displayName, language: user.language, createdAt, email };
    stored["session-token"] = user.token;
    stored["persist:session"] = slice({ profile });
    stored["persist:follows"] = slice({ items, accountId: id, needsMerge: true });
  }
  await context.addInitScript((entries) => {
    if (!location.protocol.startsWith("http") || localStorage.length > 0) return;
    for (const [key, value] of Object.entries(entries)) localStorage.setItem(key, value);
  }, stored);
}

/** Recordings name pictures on other hosts, which a test must never contact. */
export async function abortOutsideRequests(context: BrowserContext) {
  await context.route(
    ({ hostname }) => hostname !== "127.0.0.1",
    (route) => route.abort(),
  );
}
