import { lazy } from "react";

export const GrowingFill = lazy(async () => ({ default: (await import("./parts")).GrowingFill }));
export const Swipeable = lazy(async () => ({ default: (await import("./parts")).Swipeable }));
