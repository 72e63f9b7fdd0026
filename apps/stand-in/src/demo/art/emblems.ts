import { escapeXml } from "../../wire/feed-format";
import type { Competition } from "../../world/model";
import type { Club } from "../clubs/club";
import { cyclic } from "../lookup";
import { deepColor, inKit } from "./svg";

const SHIELD = "M50 3c12 6 26 8 40 8v37c0 24-17 41-40 49C27 89 10 72 10 48V11c14 0 28-2 40-8z";
const ROUNDEL = "M50 4a46 46 0 1 0 .01 0z";
const PENNANT = "M17 5h66a6 6 0 0 1 6 6v55L50 97 11 66V11a6 6 0 0 1 6-6z";
const STAR = "l2.4 5 5.4.7-4 3.8 1 5.4-4.8-2.6-4.8 2.6 1-5.4-4-3.8 5.4-.7z";

/** An invented badge in the club's colours, in a square of 100. */
export function badge(club: Club): string {
  const shape = club.national ? ROUNDEL : cyclic([SHIELD, ROUNDEL, SHIELD, PENNANT], club.id);
  const deep = deepColor(club);
  const isPlain = club.pattern === "plain";
  const lettering = isPlain ? `#${club.colors[1]}` : "#fff";
  const ground = isPlain
    ? `<path d="M50 17${STAR}M30 70h40v3H30z" fill="${lettering}"/>`
    : `<rect x="15" y="35" width="70" height="30" rx="5" fill="${deep}" stroke="#fff" stroke-width="2"/>`;
  return [
    inKit(club, "badge", shape),
    `<path d="${shape}" fill="none" stroke="#fff" stroke-width="6" stroke-linejoin="round"/>`,
    `<path d="${shape}" fill="none" stroke="${deep}" stroke-width="3.5" stroke-linejoin="round"/>`,
    ground,
    `<text x="50" y="${isPlain ? 61 : 58}" font-size="${club.code.length > 3 ? 20 : 24}" fill="${lettering}">${escapeXml(club.code)}</text>`,
  ].join("");
}

/** By competition id: its mark's ground, its accent and its letters. */
const MARKS: Partial<Record<number, string>> = {
  2: "0b1f66 7fb8ff UCL",
  3: "1a1a1a ff7a1a UEL",
  5: "3c4a5e f2c94c UNL",
  11: "12345c d9b65d SUD",
  14: "1769aa 9be7ff UYL",
  39: "3d195b 2ee6a6 ENG",
  61: "14235c d6f541 FRA",
  71: "0b6b3a ffdf00 BRA",
  78: "c20f1a ffffff GER",
  88: "12284b ff8a2b NED",
  94: "0a5c36 ff5a5a POR",
  128: "2a6fae ffffff ARG",
  135: "0a4a9e 5fd4ff ITA",
  140: "c8321f ffd166 ESP",
  144: "1a1a1a ffd400 BEL",
  197: "0d5eaf ffffff GRE",
  203: "b80d1a ffffff TUR",
  235: "24365f ff6b6b RUS",
  333: "005bbb ffd500 UKR",
  531: "233044 c9d3e0 USC",
};

const TROPHY = "M38 16h24v12a12 12 0 0 1-9 11.6V45h7v5H40v-5h7v-5.4A12 12 0 0 1 38 28z";

export function competitionMark({ id }: Competition): string {
  const [ground, accent, letters] = (MARKS[id] ?? "").split(" ");
  return [
    `<rect x="2" y="2" width="96" height="96" rx="24" fill="#${ground}"/>`,
    `<path d="${TROPHY}" fill="#${accent}"/>`,
    `<path d="M38 20h-6q0 12 9 13M62 20h6q0 12-9 13" fill="none" stroke="#${accent}" stroke-width="3"/>`,
    `<text x="50" y="81" font-size="27" fill="#fff">${letters}</text>`,
  ].join("");
}
