// What a shared picture is drawn with. It is the same for everyone: it ignores dark mode, text
// size and screen density.
import { initials } from "@football/ui/avatar";
import { Text, type TextProps } from "@football/ui/text";
import { themes } from "@football/ui/theme";
import { Image } from "expo-image";
import { createContext, type ReactNode, use, useEffect, useState } from "react";
import { PixelRatio, View } from "react-native";
import { capturableImage } from "../device/share";

export const PICTURE_PIXELS = 1080;
export const pictureColors = themes.light;
export const px = (pixels: number): number => pixels / PixelRatio.get();

/** Counts the images that the capture must wait for. */
export const CountPending = createContext<(change: (count: number) => number) => void>(() => {});

interface PictureTextProps {
  /** In pixels. */
  size: number;
  weight?: TextProps["weight"];
  color?: string;
  align?: "left" | "center" | "right";
  children: string;
}

export function PictureText(props: PictureTextProps): ReactNode {
  const { size, weight = "semibold", color = pictureColors.onNavy, align = "center" } = props;
  const style = { color, textAlign: align, fontSize: px(size), lineHeight: px(size * 1.3) };
  return (
    <Text allowFontScaling={false} weight={weight} {...style}>
      {props.children}
    </Text>
  );
}

/** A badge on a white disc of this many pixels, or initials where it cannot be had. */
export function PictureBadge(props: { name: string; url: string | null; size: number }): ReactNode {
  const { name, url, size } = props;
  const countPending = use(CountPending);
  const [source, setSource] = useState<string | null>(null);
  const [state, setState] = useState<"pending" | "loaded" | "failed">("pending");
  useEffect(() => {
    void capturableImage(url).then((copy) => (copy ? setSource(copy) : setState("failed")));
  }, [url]);
  useEffect(() => {
    if (state !== "pending") return undefined;
    countPending((count) => count + 1);
    return () => countPending((count) => count - 1);
  }, [state, countPending]);

  return (
    <View
      style={{
        width: px(size),
        height: px(size),
        borderRadius: px(size / 2),
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: pictureColors.onNavy,
      }}
    >
      {state !== "loaded" && (
        <PictureText size={0.35 * size} weight="bold" color={pictureColors.navyDeep}>
          {initials(name)}
        </PictureText>
      )}
      {source && (
        <Image
          source={source}
          contentFit="contain"
          style={{ position: "absolute", width: px(0.68 * size), height: px(0.68 * size) }}
          onLoad={() => setState("loaded")}
          onError={() => setState("failed")}
        />
      )}
    </View>
  );
}
