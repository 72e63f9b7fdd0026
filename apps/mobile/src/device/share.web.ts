import { SECOND } from "@football/domain/time";
import type { View } from "react-native";
import { download } from "./files.web";
import type { Picture } from "./share";

const IMAGE_SIZE = 256;
const IMAGE_PATIENCE = 2 * SECOND;

async function copyImage(url: string): Promise<string> {
  const image = Object.assign(new Image(), { crossOrigin: "anonymous", src: url });
  await image.decode();
  const canvas = Object.assign(document.createElement("canvas"), {
    width: IMAGE_SIZE,
    height: IMAGE_SIZE,
  });
  const scale = IMAGE_SIZE / Math.max(image.width, image.height);
  const [width, height] = [image.width * scale, image.height * scale];
  canvas
    .getContext("2d")
    ?.drawImage(image, (IMAGE_SIZE - width) / 2, (IMAGE_SIZE - height) / 2, width, height);
  return canvas.toDataURL();
}

/** The capture stretches images and leaves a hole for one it may not read, so it gets a copy. */
export async function capturableImage(url: string | null): Promise<string | null> {
  if (!url) return null;
  const gaveUp = new Promise<null>((resolve) => setTimeout(resolve, IMAGE_PATIENCE, null));
  return Promise.race([copyImage(url).catch(() => null), gaveUp]);
}

export async function sharePicture(
  view: View,
  { title, fileName, size }: Picture,
): Promise<"offered" | "downloaded"> {
  const { captureRef } = await import("react-native-view-shot");
  const png = await captureRef(view, {
    format: "png",
    result: "base64",
    width: size,
    height: size,
  });
  const bytes = Uint8Array.from(atob(png), (character) => character.charCodeAt(0));
  const file = new File([bytes], `${fileName}.png`, { type: "image/png" });

  if (typeof navigator.canShare === "function" && navigator.canShare({ files: [file] })) {
    // Closing the sheet is not a failure. A browser may also refuse, if drawing took too long.
    const opened = await navigator.share({ files: [file], title }).then(
      () => true,
      (error: unknown) => error instanceof DOMException && error.name === "AbortError",
    );
    if (opened) return "offered";
  }
  download(file);
  return "downloaded";
}
