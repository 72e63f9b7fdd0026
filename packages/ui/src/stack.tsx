import { type GetProps, styled, View } from "@tamagui/core";
import type {} from "./tamagui-config";

export const Column = styled(View, { position: "relative" });

export const Row = styled(Column, { flexDirection: "row", alignItems: "center" });

export const Divider = styled(View, { height: 1, backgroundColor: "$divider" });

export type StackProps = GetProps<typeof Column>;
