import type { ReactNode } from "react";
import type { RemoteImageProps } from "./props";

// On the web, expo-image renders several times for each picture, which a scrolling list feels.
export function RemoteImage({ url, style, onError }: RemoteImageProps): ReactNode {
  return (
    <img
      // A new element, or it would show its last picture until the next one loads.
      key={url}
      src={url}
      alt=""
      decoding="async"
      draggable={false}
      // Each clip costs a scrolling list time, and a whole picture needs none.
      style={{
        flex: "none",
        overflow: style.objectFit === "contain" ? "visible" : "clip",
        ...style,
      }}
      onError={onError}
    />
  );
}
