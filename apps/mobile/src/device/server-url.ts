import Constants from "expo-constants";

// While developing, the server runs on the machine that serves the bundle.
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "") ?? "localhost";

/** The server's address, without `/api`. */
export const serverUrl = (
  process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${developmentHost}:3000`
).replace(/\/+$/, "");
