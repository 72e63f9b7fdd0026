import { type GetProps, styled, View } from "@tamagui/core";
import type {} from "./tamagui-config";

/** Unlike in React Native, the parent of an absolute child needs `position="relative"`. */
export const Column = styled(View, {});

export const Row = styled(Column, { flexDirection: "row", alignItems: "center" });

export const Divider = styled(View, { height: 1, backgroundColor: "$divider" });

export type StackProps = GetProps<typeof Column>;
