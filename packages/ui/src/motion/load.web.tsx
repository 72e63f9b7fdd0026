import { type ComponentProps, lazy, type ReactNode } from "react";
import { View } from "react-native";
import type * as Parts from "./parts";

/** For a browser that went offline before it had the moving ones. */
const stillParts: typeof Parts = {
  GrowingFill: ({ share, color, radius }: ComponentProps<typeof Parts.GrowingFill>): ReactNode => (
    <View style={{ width: `${share * 100}%`, backgroundColor: color, borderRadius: radius }} />
  ),
  Swipeable: ({ children }) => children,
};

const load = (): Promise<typeof Parts> => import("./parts").catch(() => stillParts);

export const GrowingFill = lazy(async () => ({ default: (await load()).GrowingFill }));
export const Swipeable = lazy(async () => ({ default: (await load()).Swipeable }));
