import type { ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import { themes } from "./theme";

// It sits on grass, navy and cards alike, so it keeps one set of colours in both themes.
const { color: ink, background: paper, danger } = themes.light;

/** The mark of a goal, in red for an own goal. */
export function Ball({ size = 13, ownGoal }: { size?: number; ownGoal?: boolean }): ReactNode {
  const colour = ownGoal ? danger : ink;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Circle cx={12} cy={12} r={10.8} fill={paper} stroke={colour} strokeWidth={1.8} />
      <Path
        fill={colour}
        d="M12 7.2l4.6 3.3-1.8 5.4H9.2l-1.8-5.4zM8 2l4 2.4L16 2l-4-.8zM20.3 5.1l-1.1 4.6 3.5 3L22.3 8.7zM21.1 17.8l-4.6.4-1.9 4.3 3.7-1.8zM9.4 22.5l-1.9-4.3-4.6-.4 2.8 2.9zM1.3 12.7l3.5-3-1.1-4.6-2 3.6z"
      />
    </Svg>
  );
}
