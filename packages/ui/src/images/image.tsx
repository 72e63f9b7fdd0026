import { Image } from "expo-image";
import type { ReactNode } from "react";
import type { RemoteImageProps } from "./props";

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
      style={style}
      onError={onError}
    />
  );
}
