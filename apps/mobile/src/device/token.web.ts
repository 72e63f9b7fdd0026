// Browsers have no keychain. The page's content security policy keeps other scripts out.
import AsyncStorage from "@react-native-async-storage/async-storage";

/** The current session's. Tokens that wait to be revoked have names of their own. */
const CURRENT = "session-token";

export function readToken(name = CURRENT): Promise<string | null> {
  return AsyncStorage.getItem(name);
}

export function saveToken(token: string, name = CURRENT): Promise<void> {
  return AsyncStorage.setItem(name, token);
}

export function deleteToken(name = CURRENT): Promise<void> {
  return AsyncStorage.removeItem(name);
}
