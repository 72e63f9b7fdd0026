import { type End, type HalfPitch, isSideways } from "@football/domain/pitch-geometry";
import { useColors } from "@football/ui/theme-provider";
import type { ReactNode } from "react";
import Svg, { G, Path, Rect } from "react-native-svg";

const STRIPES = 8;
const CORNER = 14;

/** The lines of the top half, whose edges are the touchlines. Boxes keep their real proportions. */
function markings(width: number, height: number): string {
  const middle = width / 2;
  const metre = Math.min(width, height) / 68;
  const box = (across: number, deep: number): string =>
    `M${middle - (across * metre) / 2} 0v${deep * metre}h${across * metre}V0`;
  const radius = 9.15 * metre;
  const arc = (halfChord: number, y: number, sweep: number): string =>
    `M${middle - halfChord} ${y}a${radius} ${radius} 0 0 ${sweep} ${2 * halfChord} 0`;
  return [
    `M0 ${height}H${width}`,
    box(40.3, 16.5),
    box(18.3, 5.5),
    arc(7.3 * metre, 16.5 * metre, 0),
    arc(radius, height, 1),
    `M${CORNER} 0A${CORNER} ${CORNER} 0 0 1 0 ${CORNER}`,
    `M${width - CORNER} 0A${CORNER} ${CORNER} 0 0 0 ${width} ${CORNER}`,
  ].join("");
}

interface TurfProps {
  half: HalfPitch;
  end: End;
  /** A navy tactics board in place of grass, so that a guess never looks like the real thing. */
  board: boolean;
}

export function Turf({ half, end, board }: TurfProps): ReactNode {
  const colors = useColors();
  const { width, height } = half;
  const [breadth, length] = isSideways(end) ? [height, width] : [width, height];
  const stripe = length / STRIPES;
  const firstStripe = end === "top" || end === "left" ? 0 : stripe;
  // Every half is drawn as the top one, and then turned.
  const turns: Record<End, string | undefined> = {
    top: undefined,
    bottom: `matrix(1 0 0 -1 0 ${height})`,
    left: "matrix(0 1 1 0 0 0)",
    right: `matrix(0 1 -1 0 ${width} 0)`,
  };
  return (
    <Svg aria-hidden width={width} height={height}>
      <Rect width={width} height={height} fill={board ? colors.navy : colors.pitch} />
      <G transform={turns[end]}>
        {!board &&
          Array.from({ length: STRIPES / 2 }, (_, index) => (
            <Rect
              key={index}
              y={firstStripe + 2 * index * stripe}
              width={breadth}
              height={stripe}
              fill={colors.pitchStripe}
            />
          ))}
        <Path
          d={markings(breadth, length)}
          fill="none"
          stroke={colors.pitchLine}
          strokeOpacity={0.6}
          strokeWidth={2}
          strokeDasharray={board ? "6 6" : undefined}
        />
      </G>
    </Svg>
  );
}
