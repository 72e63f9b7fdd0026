import type { Fee } from "@football/domain/api/rumors";
import { type RumorStage, rumorStages } from "@football/domain/rumor-stages";
import { present } from "../../../platform/linear-model";
import type { Cue } from "../../vocabulary/wording";
import { couldBeFee } from "../evidence/fees";
import {
  classOf,
  contextFeatures,
  doneCues,
  isVerb,
  nearlyDoneCues,
  placeOf,
  type Scene,
  sidesOf,
  toneOf,
} from "./context";
import { option, type Option } from "./choices";
import { cuesIn, MAX_CANDIDATES, partiesIn, partyFeatures } from "./party-features";
import { isBystander, moversIn } from "./people";
import { hasCue, type Mood, type Party, type Token } from "./tokens";

function roleFeatures(tokens: readonly Token[], party: Party): string[] {
  const order = moversIn(tokens).indexOf(party);
  const isMentioned = tokens.some((token, at) => token.party === party && isBystander(tokens, at));
  return present({
    [`mover ${Math.min(order, 2)}`]: true,
    bystander: isMentioned,
    "only a bystander": isMentioned && order < 0,
    vouched: party.vouched,
  });
}

/** Who is moving? */
export function playerOptions(scene: Scene): Option<Party | null>[] {
  const { tokens } = scene;
  const candidates = partiesIn(tokens, "player", "name").slice(0, MAX_CANDIDATES);
  const listed = Math.min(partiesIn(tokens, "player").length, 4);
  return [
    option(null, "no player", [
      "always",
      `among ${listed}`,
      ...cuesIn(tokens.filter(({ sentence }) => sentence === 0)),
    ]),
    ...candidates.map((party) =>
      option(party, "player", [
        ...partyFeatures(scene, party, () => []),
        ...roleFeatures(tokens, party),
      ]),
    ),
  ];
}

/** Few articles show each mood, so the model learns them in three groups. */
const moodNames: Record<Mood, string> = {
  fact: "",
  quoted: "",
  recalled: "",
  asked: "maybe ",
  supposed: "maybe ",
  opined: "maybe ",
  hoped: "maybe ",
  negated: "not ",
  failed: "not ",
};

const ladder: Cue[][] = [
  doneCues,
  nearlyDoneCues,
  ["bid"],
  ["talks", "close"],
  ["wants", "wanted"],
];

/** A report's stage is its furthest, which a sum of its words' weights cannot express. */
function furthestFact(tokens: readonly Token[]): number {
  return ladder.findIndex((cues) =>
    tokens.some((token) => token.mood === "fact" && hasCue(token, ...cues)),
  );
}

function stageFeatures(scene: Scene): string[] {
  const { tokens, language } = scene;
  const title = tokens.filter(({ sentence }) => sentence === 0);
  const features = tokens.flatMap((token, index) => {
    if (!token.cue)
      return token.sentence < 2 && /^\p{L}{3}/u.test(token.word) ? [`word ${token.word}`] : [];
    const { before, after } = sidesOf(scene, index);
    const mood = moodNames[token.mood ?? "fact"];
    const cue = `${mood}${token.cue}`;
    const aboutPlayer = [...before.slice(0, 5), ...after.slice(0, 5)].some(
      ({ party }) => party && party === scene.player,
    );
    return [
      cue,
      `any ${token.cue}`,
      `${placeOf(token)} ${cue}`,
      `phrase ${mood}${token.word}`,
      `${cue} then ${classOf(scene, after[0])}`,
      `${cue} then verb ${classOf(scene, after.slice(0, 4).find(isVerb))}`,
      ...(aboutPlayer ? [`${cue} by the player`] : []),
    ];
  });
  return [
    "always",
    language,
    `first verb ${tokens.find(isVerb)?.cue}`,
    `furthest ${furthestFact(tokens)}`,
    `furthest in title ${furthestFact(title)}`,
    `buyer ${Boolean(scene.to)}`,
    ...(title.some(({ word }) => word === "?") ? ["question"] : []),
    ...features,
  ];
}

/** How far has it come? */
export function stageOptions(scene: Scene): Option<RumorStage | null>[] {
  const features = stageFeatures(scene);
  return [null, ...rumorStages].map((stage) => option(stage, stage ?? "no stage", features));
}

/** A done deal's clause is the new club's, and wages are never a fee. */
function isOtherMoney(scene: Scene, index: number): boolean {
  const fee = scene.tokens[index]?.fee;
  if (fee?.amount && !couldBeFee(fee)) return true;
  const { before, after } = sidesOf(scene, index);
  // "€17m (£14.5m) a season" says it of both sums.
  const next = after.find(({ fee: other, word }) => !other && word !== "(" && word !== ")");
  const cues = [...before.slice(0, 4), ...(next ? [next] : [])].map(({ cue }) => cue);
  const isNewClause =
    toneOf(scene.tokens) === "done" &&
    before.slice(0, 4).some(({ word }) => /^(cláusula|multa|blindado|clause)/.test(word));
  return isNewClause || cues.includes("wages");
}

/** Which sum, if any, is the fee? */
export function feeOptions(scene: Scene): Option<Fee | "free" | null>[] {
  const { tokens } = scene;
  const sums = tokens
    .flatMap((token, index) =>
      (token.fee || token.cue === "free") && !isOtherMoney(scene, index) ? { token, index } : [],
    )
    .slice(0, MAX_CANDIDATES);
  return [
    option(null, "no fee", ["always"]),
    ...sums.map(({ token, index }, order) =>
      option(token.fee?.amount ? token.fee : ("free" as const), "fee", [
        token.fee ? "sum" : `free ${token.word}`,
        `in ${placeOf(token)}`,
        `number ${order}`,
        ...contextFeatures(scene, index),
        ...tokens
          .slice(Math.max(0, index - 4), index + 4)
          .flatMap(({ cue }) => (cue ? `near ${cue}` : [])),
      ]),
    ),
  ];
}
