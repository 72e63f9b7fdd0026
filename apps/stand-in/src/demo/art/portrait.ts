import type { Club } from "../clubs/club";
import { Dice } from "../dice";
import { inKit, INK } from "./svg";

const COMPLEXIONS = [
  { skin: "#f3cfb3", shade: "#e0b394", hair: ["#2a1d15", "#6b4423", "#c79a4e", "#a2502a"] },
  { skin: "#e8b994", shade: "#d29e77", hair: ["#1c1512", "#3d2817", "#6b4423"] },
  { skin: "#d49f73", shade: "#ba845a", hair: ["#1c1512", "#3d2817"] },
  { skin: "#a9714a", shade: "#8f5b39", hair: ["#15110f"] },
  { skin: "#7a4b30", shade: "#633a24", hair: ["#15110f"] },
];

const HAIRCUTS = [
  "M32 42c-3-18 6-26 18-26s21 8 18 26c-1-7-3-11-5-13-8 2-18 2-26 0-2 2-4 6-5 13z",
  "M32 42c-4-16 2-27 16-28 8-3 24 3 20 28-1-6-2-10-5-14-8 4-18 5-27 3-2 3-3 6-4 11z",
  "M33 38c-1-13 6-19 17-19s18 6 17 19c-3-8-7-11-17-11s-14 3-17 11z",
  "M32 43c-7-6-5-16-1-20 0-8 9-12 13-11 5-3 13-2 16 2 9 1 11 8 11 12 3 6 1 13-3 17-1-6-3-10-6-13H38c-3 3-5 7-6 13z",
  "M33 38c-2-9 1-14 4-16 1-8 10-11 18-10 9 1 14 10 12 26-2-6-4-9-6-10H39c-3 2-5 5-6 10z",
];
const BEARD = "M33 45c0 13 7 21 17 21s17-8 17-21c-2 6-4 9-8 9-4-3-14-3-18 0-4 0-6-3-8-9z";
const SHOULDERS = "M10 100c1-16 8-22 20-25l11-4h18l11 4c12 3 19 9 20 25z";

/** An invented player's head and shoulders in a club's shirt, in a square of 100. */
export function portrait(playerId: number, club: Club): string {
  const dice = new Dice("portrait", playerId);
  const { skin, shade, hair: shades } = dice.pick(COMPLEXIONS);
  const hair = dice.pick(shades);
  return [
    inKit(club, "shoulders", SHOULDERS),
    `<path d="M39 71l11 14 11-14z" fill="#${club.colors[1]}"/>`,
    `<path d="M42 58h16v13l-8 9-8-9z" fill="${shade}"/>`,
    `<ellipse cx="50" cy="45" rx="20" ry="5" fill="${shade}"/>`,
    `<path d="M33 38c0-24 34-24 34 0v7c0 12-8 20-17 20s-17-8-17-20z" fill="${skin}"/>`,
    `<path d="${BEARD}" fill="${hair}" opacity="${dice.pick([0, 0, 0.25, 0.85])}"/>`,
    `<path d="${dice.pick(HAIRCUTS)}" fill="${hair}"/>`,
    `<g fill="none" stroke-linecap="round" stroke-width="1.6">`,
    `<path d="M39 38l7-.6M54 37.4l7 .6" stroke="${hair}"/>`,
    `<path d="M50 44l-2 6h3" stroke="${shade}"/><path d="M45 56q5 3 10 0" stroke="#7c3b32"/></g>`,
    `<circle cx="43" cy="42.5" r="1.6" fill="${INK}"/><circle cx="57" cy="42.5" r="1.6" fill="${INK}"/>`,
  ].join("");
}
