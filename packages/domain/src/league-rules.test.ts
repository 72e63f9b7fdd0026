import { expect, test } from "vitest";
import { isLeagueName, readInviteCode } from "./league-rules";

test.each([
  "ABCD2345",
  " abcd-2345\n",
  "abcd 2345",
  "Join my league: https://scores.example/join/ABCD2345?from=chat",
])("reads the invite code in %j", (text) => {
  expect(readInviteCode(text)).toBe("ABCD2345");
});

test.each(["", "ABCD", "ABCD23456", "ABCD234!"])("finds no invite code in %j", (text) => {
  expect(readInviteCode(text)).toBeNull();
});

test("a league's name may hold accents and emoji, but no hidden characters", () => {
  expect(isLeagueName("Família 👨‍👩‍👧 ⚽")).toBe(true);
  expect(isLeagueName("ab")).toBe(false);
  expect(isLeagueName("abc\u202e")).toBe(false);
});
