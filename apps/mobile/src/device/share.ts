import { shareAsync } from "expo-sharing";
import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

export interface Picture {
  title: string;
  /** Without an extension. */
  fileName: string;
  /** The side of the square, in pixels. Lay the view out at this size over the pixel ratio. */
  size: number;
}

/** An address for a remote image that will show in a captured view, or null if there is none. */
export async function capturableImage(url: string | null): Promise<string | null> {
  return url;
}

/** Opens the share sheet with a PNG of the view. A browser without one downloads the file. */
export async function sharePicture(
  view: View,
  { title, fileName }: Picture,
): Promise<"offered" | "downloaded"> {
  const path = await captureRef(view, { format: "png", result: "tmpfile", fileName });
  // iOS gives a bare path, Android an address.
  const url = path.startsWith("file:") ? path : `file://${path}`;
  await shareAsync(url, { mimeType: "image/png", UTI: "public.png", dialogTitle: title });
  return "offered";
}
