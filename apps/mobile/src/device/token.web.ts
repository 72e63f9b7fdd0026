// Browsers have no keychain. The page's content security policy keeps other scripts out.
import AsyncStorage from "@react-native-async-storage/async-storage";

const KEY = "session-token";

export function readToken(): Promise<string | null> {
  return AsyncStorage.getItem(KEY);
}

export function saveToken(token: string): Promise<void> {
  return AsyncStorage.setItem(KEY, token);
}

export function deleteToken(): Promise<void> {
  return AsyncStorage.removeItem(KEY);
}
