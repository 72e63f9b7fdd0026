export interface RemoteImageProps {
  url: string;
  fit: "cover" | "contain";
  /** Cheaper to draw than a parent that clips. */
  borderRadius: number;
  onError: () => void;
}
