export { styled } from "@tamagui/core";
