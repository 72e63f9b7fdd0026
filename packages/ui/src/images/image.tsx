import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { RemoteImageProps } from "./props";

export function RemoteImage({ url, fit, onError }: RemoteImageProps): ReactNode {
  return (
    <Image
      source={url}
      recyclingKey={url}
      accessibilityLabel=""
      contentFit={fit}
      style={StyleSheet.absoluteFill}
      onError={onError}
    />
  );
}
