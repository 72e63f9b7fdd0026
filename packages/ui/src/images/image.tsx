import { Image } from "expo-image";
import type { ReactNode } from "react";
import type { RemoteImageProps } from "./props";

export function RemoteImage({ url, fit, borderRadius, onError }: RemoteImageProps): ReactNode {
  return (
    <Image
      source={url}
      recyclingKey={url}
      accessibilityLabel=""
      contentFit={fit}
      style={{ width: "100%", height: "100%", borderRadius }}
      onError={onError}
    />
  );
}
