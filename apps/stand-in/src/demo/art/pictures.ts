import { escapeXml } from "../../wire/feed-format";
import { CLUBS } from "../clubs/all-clubs";
import type { Club } from "../clubs/club";
import { Dice } from "../dice";
import { cyclic, range } from "../lookup";
import type { Footballer, People } from "../people/people";
import { badge } from "./emblems";
import { portrait } from "./portrait";
import { deepColor, INK, inKit, placed, svg } from "./svg";

export type Scene = "stadium" | "tactics" | "player" | "shirt" | "transfer";

export interface Picture {
  scene: Scene;
  variant: number;
  club: number;
  /** The visiting club in a stadium, and otherwise a player. */
  subject: number;
  suitor?: number;
}

// Thumbnails keep the middle square and lead cards cover the bottom, so subjects sit high and central.
const WIDTH = 640;
const HEIGHT = 400;
const SKIES = ["#0a1430", "#1b1440", "#0b2a3a", "#35203f", "#101b26", "#173a63"];
const SHIRT = "M36 8q14 9 28 0l16 5 17 24-14 9-8-10v58H25V36l-8 10-14-9 17-24z";

const wash = (top: string, bottom: string): string =>
  `<linearGradient id="wash" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient><path d="M0 0h640v400H0z" fill="url(#wash)"/>`;

function crowd(colors: string[], dice: Dice): string {
  const stands = colors.map((color) => {
    const heads = range(130).map(() => `M${dice.integer(0, WIDTH)} ${dice.integer(105, 240)}h0`);
    return `<path d="${heads.join("")}" stroke="#${color}" stroke-width="6" stroke-linecap="round" opacity=".4"/>`;
  });
  return `<path d="M0 80q320 44 640 0v175H0z" fill="${INK}"/>${stands.join("")}`;
}

function floodlitGround(home: Club, away: Club, variant: number): string {
  const mowing = range(5).map(
    (strip) => `M${strip * 128} 255h64l${(strip * 128 - 256) * 0.9} 145h-122z`,
  );
  const lamps = [70, 570].map(
    (x) =>
      `<circle cx="${x}" cy="46" r="150" fill="url(#glow)"/><path d="M${x - 24} 38h60M${x - 24} 52h60" stroke="#fff" stroke-width="9" stroke-linecap="round" stroke-dasharray="0 16"/>`,
  );
  return [
    wash(cyclic(SKIES, variant), deepColor(home)),
    crowd([...home.colors, away.colors[0], "c9b8a6"], new Dice("crowd", home.id, variant)),
    `<path d="M0 243h640v14H0z" fill="${deepColor(home)}"/><path d="M0 255h640v145H0z" fill="#23803f"/>`,
    `<path d="${mowing.join("")}" fill="#2c914b"/>`,
    `<g fill="none" stroke="#fff" stroke-width="3" opacity=".7"><path d="M0 265h640M320 265v135"/><ellipse cx="320" cy="335" rx="130" ry="36"/></g>`,
    `<radialGradient id="glow"><stop stop-color="#fff" stop-opacity=".55"/><stop offset="1" stop-color="#fff" stop-opacity="0"/></radialGradient>`,
    ...lamps,
  ].join("");
}

function rays(club: Club, variant: number): string {
  const beams = range(12).map(
    (beam) => `<path d="M0 0l600-70v140z" transform="rotate(${beam * 30 + variant * 5})"/>`,
  );
  return `${wash(deepColor(club), cyclic(SKIES, variant))}<g transform="translate(320 170)" fill="#fff" opacity=".07">${beams.join("")}</g><circle cx="320" cy="175" r="135" fill="#fff" opacity=".16"/>`;
}

function tacticsBoard(club: Club, variant: number): string {
  const dice = new Dice("tactics", club.id, variant);
  const spots = [1, 4, 3, 3].flatMap((size, line) =>
    range(size).map((place) => ({
      x: 65 + line * 135 + dice.integer(-14, 14),
      y: 200 + (place - (size - 1) / 2) * 88 + dice.integer(-10, 10),
    })),
  );
  const runs = spots
    .slice(-5)
    .map(({ x, y }) => `M${x} ${y}q50 ${dice.integer(-45, 45)} 95 ${(200 - y) / 3}`);
  return [
    wash("#1f7a45", "#0f4a2c"),
    `<g fill="none" stroke="#fff" stroke-width="3" opacity=".45"><path d="M24 24h592v352H24zM320 24v352M24 110h90v180H24M616 110h-90v180h90"/><circle cx="320" cy="200" r="56"/></g>`,
    `<path d="${runs.join("")}" fill="none" stroke="#ffe27a" stroke-width="4" stroke-linecap="round" stroke-dasharray="2 10"/>`,
    ...spots.map(({ x, y }) => placed(x - 30, y - 30, 0.6, `<use href="#kit"/>`)),
    `<defs><g id="kit">${shirt(club)}</g></defs>`,
  ].join("");
}

const shirt = (club: Club): string =>
  `${inKit(club, "shirt", SHIRT)}<path d="${SHIRT}" fill="none" stroke="#fff" stroke-width="1.2" stroke-linejoin="round"/>`;

function namedShirt(club: Club, { lastname, number }: Footballer): string {
  const fill = club.pattern === "plain" ? `#${club.colors[1]}` : "#fff";
  const panel =
    club.pattern === "plain"
      ? ""
      : `<rect x="28" y="22" width="44" height="52" rx="3" fill="${deepColor(club)}"/>`;
  const size = Math.min(7, 54 / lastname.length).toFixed(1);
  return `${shirt(club)}${panel}<g fill="${fill}"><text x="50" y="32" font-size="${size}">${escapeXml(lastname.toUpperCase())}</text><text x="50" y="66" font-size="34">${number}</text></g>`;
}

const framedPortrait = (player: Footballer, club: Club): string =>
  `<clipPath id="frame"><circle cx="50" cy="50" r="48"/></clipPath><circle cx="50" cy="50" r="50" fill="#fff"/><circle cx="50" cy="50" r="48" fill="#d5dce6"/><g clip-path="url(#frame)">${portrait(player.id, club)}</g>`;

function sceneOf({ scene, variant, ...ids }: Picture, people: People): string | undefined {
  const club = CLUBS.get(ids.club);
  const other = CLUBS.get(ids.suitor ?? ids.subject);
  const player = people.player(ids.subject);
  if (!club) return undefined;
  if (scene === "tactics") return tacticsBoard(club, variant);
  if (scene === "stadium" && other) {
    const badges = placed(155, 70, 1.55, badge(club)) + placed(330, 70, 1.55, badge(other));
    return floodlitGround(club, other, variant) + badges;
  }
  if (!player) return undefined;
  if (scene === "shirt")
    return rays(club, variant) + placed(180, 30, 2.8, namedShirt(club, player));
  if (scene === "transfer" && other) {
    return [
      rays(other, variant),
      placed(215, 65, 2.1, framedPortrait(player, club)),
      placed(45, 115, 1.1, badge(club)) + placed(485, 115, 1.1, badge(other)),
      `<path d="M174 156l14 14-14 14M448 156l14 14-14 14" fill="none" stroke="#fff" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"/>`,
    ].join("");
  }
  return [
    floodlitGround(club, club, variant),
    placed(200, 45, 2.4, framedPortrait(player, club)),
    placed(375, 195, 0.9, badge(club)),
  ].join("");
}

export function drawPicture(picture: Picture, people: People): string | undefined {
  const content = sceneOf(picture, people);
  return content && svg(WIDTH, HEIGHT, content);
}

export const pictureName = ({ scene, variant, club, subject, suitor }: Picture): string =>
  [scene, variant, club, subject, ...(suitor ? [suitor] : [])].join("-");

export function readPictureName(name: string): Picture | undefined {
  if (!/^(stadium|tactics|player|shirt|transfer)(-\d{1,9}){3,4}$/.test(name)) return undefined;
  const [scene, ...numbers] = name.split("-");
  const [variant = 0, club = 0, subject = 0, suitor] = numbers.map(Number);
  return { scene: scene as Scene, variant, club, subject, suitor };
}
