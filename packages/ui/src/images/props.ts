export interface RemoteImageProps {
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
