import { Image } from "expo-image";
import type { ReactNode } from "react";

interface RemoteImageProps {
  url: string;
  style: {
    width: number | `${number}%`;
    maxWidth?: number;
    height?: number;
    aspectRatio?: number;
    borderRadius: number;
    objectFit: "cover" | "contain";
    /** Shows until the picture has loaded. */
    backgroundColor?: string;
    opacity?: number;
  };
  onError: () => void;
}

/** A picture from another host. It is decoration: put what it shows in words beside it. */
export function RemoteImage({
  url,
  style: { objectFit, ...style },
  onError,
}: RemoteImageProps): ReactNode {
  return (
    <Image
      source={url}
      recyclingKey={url}
      accessibilityLabel=""
      contentFit={objectFit}
      draggable={false}
      style={style}
      onError={onError}
    />
  );
}
