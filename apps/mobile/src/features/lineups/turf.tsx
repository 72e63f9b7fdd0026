import type { End, HalfPitch } from "@football/domain/pitch-geometry";
import { useColors } from "@football/ui/theme-provider";
import type { ReactNode } from "react";
import Svg, { G, Path, Rect } from "react-native-svg";

const BORDER = 7;
const STRIPES = 8;
const CORNER = 9;

/** The lines of the top half. Boxes keep a real pitch's proportions to its width. */
function markings({ width, height }: HalfPitch): string {
  const [left, right, middle] = [BORDER, width - BORDER, width / 2];
  const metre = Math.min(right - left, height) / 68;
  const box = (across: number, deep: number): string =>
    `M${middle - (across * metre) / 2} ${BORDER}v${deep * metre}h${across * metre}v${-deep * metre}`;
  const radius = 9.15 * metre;
  const arc = (halfChord: number, y: number, sweep: number): string =>
    `M${middle - halfChord} ${y}a${radius} ${radius} 0 0 ${sweep} ${2 * halfChord} 0`;
  return [
    `M${left} ${height}V${BORDER}H${right}V${height}Z`,
    box(40.3, 16.5),
    box(18.3, 5.5),
    arc(7.3 * metre, BORDER + 16.5 * metre, 0),
    arc(radius, height, 1),
    `M${left + CORNER} ${BORDER}a${CORNER} ${CORNER} 0 0 1 ${-CORNER} ${CORNER}`,
    `M${right - CORNER} ${BORDER}a${CORNER} ${CORNER} 0 0 0 ${CORNER} ${CORNER}`,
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
  const stripe = height / STRIPES;
  const firstStripe = end === "top" ? 0 : stripe;
  return (
    <Svg aria-hidden width={width} height={height}>
      <Rect width={width} height={height} fill={board ? colors.navy : colors.pitch} />
      <G transform={end === "bottom" ? `translate(0 ${height}) scale(1 -1)` : undefined}>
        {!board &&
          Array.from({ length: STRIPES / 2 }, (_, index) => (
            <Rect
              key={index}
              y={firstStripe + 2 * index * stripe}
              width={width}
              height={stripe}
              fill={colors.pitchStripe}
            />
          ))}
        <Path
          d={markings(half)}
          fill="none"
          stroke={colors.pitchLine}
          strokeOpacity={0.7}
          strokeWidth={1.5}
          strokeDasharray={board ? "5 5" : undefined}
        />
      </G>
    </Svg>
  );
}
