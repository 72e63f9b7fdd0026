import type { ReactNode } from "react";
import type { RemoteImageProps } from "./props";

// On the web, expo-image renders several times for each picture, which a scrolling list feels.
export function RemoteImage({ url, fit, borderRadius, onError }: RemoteImageProps): ReactNode {
  return (
    <img
      // A new element, or a recycled row would show its last picture until the next one loads.
      key={url}
      src={url}
      alt=""
      decoding="async"
      loading="lazy"
      draggable={false}
      style={{ width: "100%", height: "100%", objectFit: fit, borderRadius }}
      onError={onError}
    />
  );
}
