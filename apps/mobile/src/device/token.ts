import * as SecureStore from "expo-secure-store";

const KEY = "session-token";

export function readToken(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK });
}

export function saveToken(token: string): Promise<void> {
  return SecureStore.setItemAsync(KEY, token, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
  });
}

export function deleteToken(): Promise<void> {
  return SecureStore.deleteItemAsync(KEY);
}
