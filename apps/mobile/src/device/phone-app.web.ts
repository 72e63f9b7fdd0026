import config from "../../app.json";

export const openInPhoneApp: ((path: string) => void) | null = (path) =>
  window.location.assign(`${config.expo.scheme}:/${path}`);
