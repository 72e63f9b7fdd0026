import type { DrawnShirt } from "@football/domain/shirt-colours";
import { Avatar } from "@football/ui/avatar";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { markColors } from "./glyphs";
import { Mark } from "./marks";
import type { ShownPlayer } from "./sides";

interface PlayerDiscProps {
  player: ShownPlayer;
  shirt: DrawnShirt;
  size: number;
  /** The outline, which keeps a shirt apart from a ground of its own colour. */
  edge: string;
}

/** A shirt number, or initials without one. A photo covers it only once it has loaded. */
export function PlayerDisc({ player, shirt, size, edge }: PlayerDiscProps): ReactNode {
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const { photoUrl, number, name } = player;
  const pictured = photoUrl === loadedUrl;
  const photoSize = size - 2 * Math.round(size / 11);
  return (
    <Column
      aria-hidden
      position="relative"
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="$round"
      borderWidth={1.5}
      style={{ backgroundColor: shirt.colour, borderColor: edge }}
    >
      {!pictured && number === null && <Avatar name={name} size={photoSize} />}
      {!pictured && number !== null && (
        <Text
          weight="bold"
          fontSize={size * 0.4}
          lineHeight={size * 0.55}
          allowFontScaling={false}
          style={{ color: shirt.numberColour }}
        >
          {number}
        </Text>
      )}
      {photoUrl !== null && (
        <Image
          source={photoUrl}
          accessibilityLabel=""
          onLoad={() => setLoadedUrl(photoUrl)}
          style={{
            position: "absolute",
            width: photoSize,
            height: photoSize,
            borderRadius: size,
            opacity: Number(pictured),
            backgroundColor: markColors.card,
          }}
        />
      )}
      {pictured && number !== null && (
        <Mark
          outlined
          text={number}
          fill={shirt.colour}
          ink={shirt.numberColour}
          position="absolute"
          left={-6}
          bottom={-3}
          paddingHorizontal={1}
        />
      )}
    </Column>
  );
}
