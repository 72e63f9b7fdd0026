import type { Fee, MoveKind } from "@football/domain/api/rumors";
import type { ArticleText, Tags } from "../../tagging/types";
import type { Cue } from "../../vocabulary/wording";
import { type ClearMove, isClear, type Move, type Named } from "../move";
import { likeliest, type Scorer, scorerOf, weigh } from "./choices";
import type { Clause } from "./clauses";
import { isPredicate, type Scene } from "./context";
import learnedWeights from "./moves.weights.json" with { type: "json" };
import { isNoMove } from "./other-business";
import { isStatedOutright } from "./outright";
import { parse, passageOf, tokensOf } from "./passages";
import { listedWith } from "./people";
import { feeOptions, playerOptions } from "./questions";
import { isMereTalk, readStage } from "./read-stage";
import { readSides } from "./sides";
import type { Party } from "./tokens";

/** How likely an answer must be before we print it. Chosen by cross-validation. */
const floors = { player: 0.25, fee: 0.3, furtherPlayer: 0.4, outright: 0.7 };
const MAX_FURTHER_PLAYERS = 6;

// Loan verbs count as selling or joining, so their stems tell a loan and not their cues.
const loanStem = /loan|cesión|cedid|\bced(e|ió|eu)\b|préstamo|empr[eé]st|(?<!ap)prêt/;

const shippedScorer = scorerOf(learnedWeights);

interface Reading {
  clauses: Clause[];
  language: string;
  scoreOf: Scorer;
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

/** Where an article tells of several players, a sum is one player's only in a clause that is his alone. */
function readFee(reading: Reading, passage: Clause[], player: Party | null): Fee | "free" | null {
  const { clauses, language, scoreOf } = reading;
  const tellsOfOthers = clauses.some(
    ({ movers, tokens }) => tokens.some(isPredicate) && movers.some((mover) => mover !== player),
  );
  const isHis = ({ tokens, movers }: Clause): boolean =>
    !player || (movers.includes(player) && listedWith(tokens, player).length === 0);
  const tokens = tokensOf(tellsOfOthers ? passage.filter(isHis) : passage);
  return likeliest(weigh(feeOptions({ tokens, language, player }), scoreOf), floors.fee);
}

function readMoveOf(reading: Reading, player: Party | null, leads: boolean): Move | null {
  const { clauses, language, scoreOf } = reading;
  const passage = passageOf(clauses, player, leads);
  if (isNoMove(passage, player)) return null;
  const scene: Scene = { tokens: tokensOf(passage), language, player };
  const { from, to, certainty, otherSuitors, involved } = readSides(scene, scoreOf);
  if (!to && (isMereTalk(scene) || !(player ?? involved))) return null;
  const fee = readFee(reading, passage, player);
  const claim = { passage, player, from, to };
  const stage = readStage({ ...scene, to }, claim, scoreOf);
  const outright = certainty >= floors.outright && isStatedOutright(claim);
  if (!leads && !outright) return null;
  // Once a deal is settled or off, the other clubs are those that once wanted him.
  const isRace = stage === "interest" || stage === "talks" || stage === "bid";
  return {
    player: named(player),
    vouched: player?.kind === "player" || player?.vouched === true,
    outright,
    from: named(from),
    to: named(to),
    stage,
    kind: readKind(scene, fee),
    fee: fee === "free" ? null : fee,
    otherSuitors: isRace ? otherSuitors.map(({ id, name }) => ({ id, name })) : [],
  };
}

function likeliestPlayer(clauses: Clause[], reading: Reading, floor: number): Party | null {
  const scene = { tokens: tokensOf(clauses), language: reading.language };
  return likeliest(weigh(playerOptions(scene), reading.scoreOf), floor);
}

/** The players, other than the lead one, who have a main clause of their own with news of a move. */
function furtherPlayers(reading: Reading, lead: Party | null): Party[] {
  const { clauses } = reading;
  const candidates = clauses
    .filter(({ link, tokens }) => link !== "background" && (tokens[0]?.sentence ?? 0) < 2)
    .flatMap(({ tokens, movers }) =>
      lead && movers.includes(lead) ? listedWith(tokens, lead) : movers,
    );
  return [...new Set(candidates)].slice(0, MAX_FURTHER_PLAYERS).filter((player) => {
    const passage = passageOf(clauses, player, false);
    const tokens = tokensOf(passage);
    const subject = likeliestPlayer(passage, reading, floors.furtherPlayer);
    const peers = [player, ...listedWith(tokens, player)];
    return tokens.some(isPredicate) && peers.some((each) => each === subject);
  });
}

function open(article: ArticleText, tags: Tags, scoreOf: Scorer): Reading | null {
  if (tags.category !== "transfer" || !tags.football || tags.women) return null;
  const reading = { clauses: parse(article, tags), language: article.language, scoreOf };
  return isMatchReport({ ...reading, tokens: tokensOf(reading.clauses) }) ? null : reading;
}

/** The lead move of an article on men's transfers, with null for whatever it leaves unclear. */
export function readMove(article: ArticleText, tags: Tags, scoreOf = shippedScorer): Move | null {
  const reading = open(article, tags, scoreOf);
  return (
    reading && readMoveOf(reading, likeliestPlayer(reading.clauses, reading, floors.player), true)
  );
}

/** Every move that the article makes clear, the lead one first. */
export function readMoves(article: ArticleText, tags: Tags): ClearMove[] {
  const reading = open(article, tags, shippedScorer);
  if (!reading) return [];
  const lead = likeliestPlayer(reading.clauses, reading, floors.player);
  return [
    readMoveOf(reading, lead, true),
    ...furtherPlayers(reading, lead).map((player) => readMoveOf(reading, player, false)),
  ].filter(isClear);
}
