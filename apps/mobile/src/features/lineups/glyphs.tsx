import { themes } from "@football/ui/theme";
import type { ReactNode } from "react";
import Svg, { Path, Rect } from "react-native-svg";

/** Marks sit on grass, navy and cards alike, so they keep one set of colours in both themes. */
export const markColors = themes.light;
const { color: ink, background: paper, redCard, yellowCard } = markColors;

const GLYPH_SIZE = 13;
const frame = { width: GLYPH_SIZE, height: GLYPH_SIZE, viewBox: "0 0 24 24" };

export function Boot(): ReactNode {
  return (
    <Svg {...frame}>
      <Path
        fill={ink}
        d="M2 6.5c2 1.7 4.6 1.7 6.5-1l4.5 4.3c2.6 1.5 5.4 2.3 8 2.9 2.3.6 2.4 3.8-.3 3.8H3c-1.6-2.6-1.6-6.6-1-10zM3.5 17.3h2.6l-.5 2.5H4zM8 17.3h2.6l-.5 2.5H8.5zM14 17.3h2.6l-.5 2.5h-1.6zM18.3 17.3h2.6l-.5 2.5h-1.6z"
      />
    </Svg>
  );
}

/** A yellow card, a red one, or a red one over the yellow that led to it. */
export function Cards({ yellow, red }: { yellow: boolean; red: boolean }): ReactNode {
  const card = { width: 14, height: 19, rx: 3, stroke: paper, strokeWidth: 1.8 };
  const shift = yellow && red ? 3.5 : 0;
  return (
    <Svg {...frame} width={16} height={16}>
      {yellow && <Rect {...card} x={5 - shift} y={2.5 - shift / 3} fill={yellowCard} />}
      {red && <Rect {...card} x={5 + shift} y={2.5 + shift / 3} fill={redCard} />}
    </Svg>
  );
}

export function SwapArrow({ direction }: { direction: "on" | "off" }): ReactNode {
  const on = direction === "on";
  return (
    <Svg {...frame} width={9} viewBox="4 0 16 24">
      <Path
        d={on ? "M12 20V5M6 11l6-6 6 6" : "M12 4v15M6 13l6 6 6-6"}
        fill="none"
        stroke={on ? markColors.live : markColors.danger}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function Star(): ReactNode {
  return (
    <Svg {...frame} width={9} height={9}>
      <Path
        fill={markColors.onAction}
        d="M12 1l3.4 7.2 7.6 1-5.6 5.4 1.4 7.8L12 18.6l-6.8 3.8 1.4-7.8L1 9.2l7.6-1z"
      />
    </Svg>
  );
}
