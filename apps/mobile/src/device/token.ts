import * as SecureStore from "expo-secure-store";

/** The current session's. Tokens that wait to be revoked have names of their own. */
const CURRENT = "session-token";

export function readToken(name = CURRENT): Promise<string | null> {
  return SecureStore.getItemAsync(name, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK });
}

export function saveToken(token: string, name = CURRENT): Promise<void> {
  return SecureStore.setItemAsync(name, token, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
  });
}

export function deleteToken(name = CURRENT): Promise<void> {
  return SecureStore.deleteItemAsync(name);
}
