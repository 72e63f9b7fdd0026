import type { ReactNode } from "react";
import { RemoteImage } from "./remote-image";
import { Column } from "./stack";
import { Text } from "./text";
import { useColors } from "./theme-provider";

interface AvatarProps {
  name: string;
  imageUrl?: string | null;
  size?: number;
}

export function initials(name: string): string {
  const letters = name.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}']*/gu) ?? [];
  const [first = "", ...others] = letters.map((word) => Array.from(word)[0]);
  return (first + (others.at(-1) ?? "")).toUpperCase();
}

function Picture({
  name,
  imageUrl,
  size = 40,
  round,
}: AvatarProps & { round: boolean }): ReactNode {
  const { infoFill } = useColors();
  const shape = round
    ? ({ objectFit: "cover", borderRadius: size / 2, backgroundColor: infoFill } as const)
    : ({ objectFit: "contain", borderRadius: 0 } as const);
  return (
    <RemoteImage url={imageUrl} style={{ width: size, height: size, ...shape }}>
      <Column
        aria-hidden
        width={size}
        height={size}
        alignItems="center"
        justifyContent="center"
        borderRadius="$round"
        backgroundColor="$infoFill"
      >
        <Text weight="bold" color="$info" fontSize={size * 0.38} lineHeight={size * 0.5}>
          {initials(name)}
        </Text>
      </Column>
    </RemoteImage>
  );
}

/** A person's round photo, or their initials. Hidden from screen readers: put the name beside it. */
export function Avatar(props: AvatarProps): ReactNode {
  return <Picture {...props} round />;
}

/** A team's or competition's badge, uncropped, or its initials. */
export function TeamBadge(props: AvatarProps): ReactNode {
  return <Picture {...props} round={false} />;
}
