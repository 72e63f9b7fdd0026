import { Image } from "expo-image";
import { createContext, type ReactNode, use, useState } from "react";

/** A count that rises when the connection returns. Pictures that had failed then try again. */
export const Reconnections = createContext(0);

interface RemoteImageProps {
  url: string | null | undefined;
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
  /** Stands for a picture that is missing or does not load. */
  children: ReactNode;
}

/** It is decoration: put what it shows in words beside it. */
export function RemoteImage({
  url,
  style: { objectFit, ...style },
  children,
}: RemoteImageProps): ReactNode {
  // It holds the address, because a recycled list row moves on to another picture.
  const attempt = `${use(Reconnections)} ${url}`;
  const [failed, setFailed] = useState<string>();
  if (!url || failed === attempt) return children;
  return (
    <Image
      source={url}
      recyclingKey={url}
      accessibilityLabel=""
      contentFit={objectFit}
      draggable={false}
      style={style}
      onError={() => setFailed(attempt)}
    />
  );
}
