import { openBrowserAsync } from "expo-web-browser";
import { Platform, Share } from "react-native";

/** Opens a publisher's page in the in-app browser. */
export async function openLink(url: string): Promise<void> {
  await openBrowserAsync(url);
}

/** Opens the share sheet. A browser without one copies the link. */
export async function shareLink(title: string, url: string): Promise<"offered" | "copied"> {
  // Android shares only the message.
  await Share.share(
    Platform.OS === "ios" ? { message: title, url } : { title, message: `${title}\n${url}` },
  );
  return "offered";
}

/** The same for a text that holds its own link. */
export async function shareMessage(message: string): Promise<"offered" | "copied"> {
  await Share.share({ message });
  return "offered";
}
