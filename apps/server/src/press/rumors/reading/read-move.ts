import type { Fee, MoveKind } from "@football/domain/api/rumors";
import type { RumorStage } from "@football/domain/rumor-stages";
import type { ArticleText, Tags } from "../../tagging/types";
import type { Move, Named } from "../move";
import { doneCues, type Scene } from "./context";
import { type Direction, directionOptions } from "./direction";
import { likeliest, weigh, type Weights } from "./model";
import learnedWeights from "./moves.weights.json" with { type: "json" };
import { feeOptions, playerOptions, stageOptions } from "./questions";
import { listedSuitors } from "./suitors";
import { type Party, tokenize } from "./tokens";
import type { Cue } from "./wording/wording";

/** How likely an answer must be before we print it. Chosen by cross-validation. */
const floors = {
  player: 0.25,
  to: 0.3,
  from: 0.8,
  anyClub: 0.5,
  unknownClub: 0.75,
  stage: 0.12,
  agreed: 0.45,
  official: 0.67,
  fee: 0.3,
};
/** A club more likely than this to be on the other side of the deal is left out. */
const MAX_REVERSAL_RISK = 0.15;

// Loan verbs count as selling or joining, so their stems tell a loan and not their cues.
const loanStem = /loan|cesión|cedid|\bced(e|ió|eu)\b|préstamo|empr[eé]st|(?<!ap)prêt/;

const shippedWeights: Weights = new Map(Object.entries(learnedWeights));

interface Clubs extends Direction {
  otherSuitors: Party[];
  /** Some club buys or sells, even if its side is too uncertain to print. */
  involved: boolean;
}

function readClubs(scene: Scene, weights: Weights): Clubs {
  const beliefs = weigh(directionOptions(scene), weights);
  const chanceAs = (side: keyof Direction, club: Party): number =>
    beliefs.reduce(
      (sum, { answer, probability }) => sum + (answer[side] === club ? probability : 0),
      0,
    );
  const likeliestAs = (role: keyof Direction, opposite: keyof Direction): Party | null => {
    const club = likeliest(
      beliefs.map(({ answer, probability }) => ({ answer: answer[role], probability })),
      floors[role],
    );
    if (!club || chanceAs(opposite, club) > MAX_REVERSAL_RISK) return null;
    // A name that no list knows is as often a coach's as a club's.
    return club.kind === "name" && chanceAs(role, club) < floors.unknownClub ? null : club;
  };
  const to = likeliestAs("to", "from");
  const otherSuitors = listedSuitors({ ...scene, to }).filter(
    (club) => chanceAs("from", club) <= MAX_REVERSAL_RISK,
  );
  const noClub = beliefs.find(({ answer }) => !answer.from && !answer.to)?.probability ?? 0;
  return {
    from: likeliestAs("from", "to"),
    to,
    otherSuitors,
    involved: 1 - noClub >= floors.anyClub,
  };
}

/** A rumor never goes back, so its last two stages need a word that says so, and more belief. */
function readStage(scene: Scene, weights: Weights): RumorStage | null {
  const says = (cues: Cue[]): boolean => scene.tokens.some(({ cue }) => cue && cues.includes(cue));
  const done = says([...doneCues, "leaves"]);
  const beliefs = weigh(stageOptions(scene), weights);
  const official = beliefs.find(({ answer }) => answer === "official")?.probability ?? 0;
  return likeliest(
    beliefs.filter(({ answer, probability }) => {
      if (answer === "official") return done && probability >= floors.official;
      if (answer !== "agreed") return true;
      return (
        (done || says(["agreed", "imminent", "medical"])) && probability + official >= floors.agreed
      );
    }),
    floors.stage,
  );
}

function readKind({ tokens }: Scene, fee: Fee | "free" | null): MoveKind | null {
  // The first word on the matter decides: "signs permanently after his loan" is no loan.
  const stated = tokens.find(
    ({ cue, word, sentence }) =>
      sentence < 2 && (cue === "permanent" || (cue && loanStem.test(word))),
  );
  if (stated && stated.cue !== "permanent") return "loan";
  if (fee === "free") return "free";
  return (stated ?? fee) ? "permanent" : null;
}

/** Goals are "signed" and "offered" too, so beside a scoreline only the market's own words count. */
function isMatchReport({ tokens }: Scene): boolean {
  const marketCues: Cue[] = ["move", "toSign", "toJoin", "loan", "official", "talks"];
  return (
    tokens.some(({ word }) => /^\d-\d$/.test(word)) &&
    !tokens.some(({ cue, fee }) => fee ?? (cue && marketCues.includes(cue)))
  );
}

function named(party: Party | null): Named | null {
  return party && { id: party.id, name: party.name };
}

/** The lead move of an article on men's transfers; null for any other, and for a mere round-up. */
export function readMove(article: ArticleText, tags: Tags, weights = shippedWeights): Move | null {
  if (tags.category !== "transfer" || !tags.football || tags.women) return null;
  const scene: Scene = { tokens: tokenize(article, tags), language: article.language };
  if (isMatchReport(scene)) return null;
  const player = likeliest(weigh(playerOptions(scene), weights), floors.player);
  const { from, to, otherSuitors, involved } = readClubs({ ...scene, player }, weights);
  if (!player && !to && !involved) return null;
  const fee = likeliest(weigh(feeOptions({ ...scene, player }), weights), floors.fee);
  const stage = readStage({ ...scene, player, to }, weights);
  // Once a deal is settled or off, the other clubs are those that once wanted him.
  const isRace = stage === "interest" || stage === "talks" || stage === "bid";
  return {
    player: named(player),
    from: named(from),
    to: named(to),
    stage,
    kind: readKind(scene, fee),
    fee: fee === "free" ? null : fee,
    otherSuitors: isRace ? otherSuitors.map(({ id, name }) => ({ id, name })) : [],
  };
}
