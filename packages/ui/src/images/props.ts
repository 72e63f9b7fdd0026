export interface RemoteImageProps {
  url: string;
  fit: "cover" | "contain";
  onError: () => void;
}
