import type { Fee } from "@football/domain/api/rumors";
import { type RumorStage, rumorStages } from "@football/domain/rumor-stages";
import {
  classOf,
  contextFeatures,
  isVerb,
  placeOf,
  type Scene,
  sidesOf,
  skeletonOf,
} from "./context";
import type { Option } from "./model";
import type { Party, Token } from "./tokens";
import type { Cue } from "./wording/wording";

const MAX_CANDIDATES = 8;
const doneCues = new Set<Cue>(["signs", "joins", "sells", "announces", "official", "newcomer"]);

function option<Answer>(answer: Answer, question: string, features: string[]): Option<Answer> {
  return { answer, features: [...new Set(features)].map((feature) => `${question}: ${feature}`) };
}

function partiesIn(tokens: readonly Token[], ...kinds: Party["kind"][]): Party[] {
  const parties = new Set(tokens.flatMap(({ party }) => party ?? []));
  return [...parties].filter(({ kind }) => kinds.includes(kind));
}

function cuesIn(tokens: readonly Token[]): string[] {
  return tokens.flatMap((token) => (token.cue ? `${placeOf(token)} ${token.cue}` : []));
}

function partyFeatures(scene: Scene, party: Party, relate: (index: number) => string[]): string[] {
  const { tokens, language } = scene;
  const places = tokens.flatMap((token, index) => (token.party === party ? { token, index } : []));
  const peers = partiesIn(tokens, party.kind);
  const order = Math.min(peers.indexOf(party), 3);
  const kind = party.id ? "listed" : party.kind;
  return [
    kind,
    `${kind} of ${Math.min(party.name.split(" ").length, 4)} words`,
    `${kind} number ${order} of ${Math.min(peers.length, 3)}`,
    `${language} ${kind} number ${order}`,
    `named ${Math.min(places.length, 3)} times`,
    ...places.flatMap(({ token, index }) => [
      `in ${placeOf(token)}`,
      `${kind} in ${placeOf(token)}`,
      ...(token.sentence > 1
        ? contextFeatures(scene, index).slice(0, 7)
        : contextFeatures(scene, index)),
      ...relate(index),
    ]),
  ];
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
      option(
        party,
        "player",
        partyFeatures(scene, party, () => []),
      ),
    ),
  ];
}

/** The grammar that joins a club to the player in the same sentence. */
function pathsToPlayer(scene: Scene, index: number): string[] {
  return Object.entries(sidesOf(scene, index)).flatMap(([side, tokens]) => {
    const distance = tokens.findIndex(({ party }) => party && party === scene.player);
    if (distance < 0) return [];
    const between = tokens.slice(0, distance);
    const verbs = between.filter(isVerb);
    return [
      `player ${side}`,
      `player ${side} ${skeletonOf(scene, between).join(" ")}`,
      `player ${side} verbs ${skeletonOf(scene, verbs).join(" ")}`,
      ...verbs.map(({ cue }) => `player ${side} past ${cue}`),
    ];
  });
}

/** The catalogue's club for the player is the seller, until the catalogue has caught up with a move. */
function squadFeatures({ tokens, player }: Scene, club: Party): string[] {
  if (!player?.teamId || !tokens.some(({ party }) => party?.id === player.teamId)) return [];
  const relation = club.id === player.teamId ? "own club" : "not own club";
  const done = tokens.some(({ cue, sentence }) => cue && doneCues.has(cue) && sentence < 2);
  return [relation, `${relation}, ${done ? "done" : "open"}`];
}

/** The grammar that joins the two clubs, where one sentence names both. */
function pairFeatures(scene: Scene, { from, to }: Direction): string[] {
  const { tokens } = scene;
  const sentence = tokens.find(
    (one) =>
      to &&
      one.party === to &&
      tokens.some((other) => from && other.party === from && other.sentence === one.sentence),
  )?.sentence;
  const shape = [`pair: ${Boolean(from)} ${Boolean(to)}`];
  if (sentence === undefined) return shape;
  const outline = tokens
    .filter((token) => token.sentence === sentence)
    .flatMap((token) => {
      if (token.party === from) return "SELLER";
      const kept =
        isVerb(token) || (token.party && (token.party === to || token.party === scene.player));
      return kept ? classOf({ ...scene, to }, token) : [];
    });
  const runs = outline.flatMap((_, start) =>
    [3, 4].map((length) => outline.slice(start, start + length)),
  );
  return [
    ...shape,
    `pair: ${outline
      .filter((part) => ["SELLER", "BUYER", "PLAYER"].includes(part))
      .slice(0, 3)
      .join(" ")}`,
    ...new Set(
      runs
        .filter((run) => run.includes("SELLER") && run.includes("BUYER"))
        .map((run) => `pair: ${run.join(" ")}`),
    ),
  ];
}

export interface Direction {
  from: Party | null;
  to: Party | null;
}

/** From where to where? Both are asked at once, since a club that sells is not the one that buys. */
export function directionOptions(scene: Scene): Option<Direction>[] {
  const candidates = partiesIn(scene.tokens, "team", "name")
    .filter((party) => party !== scene.player)
    .slice(0, MAX_CANDIDATES)
    .map((party) => ({
      party,
      features: [
        ...partyFeatures(scene, party, (index) => pathsToPlayer(scene, index)),
        ...squadFeatures(scene, party),
      ],
    }));
  const nobody = {
    party: null,
    features: ["nobody", ...cuesIn(scene.tokens).map((cue) => `nobody ${cue}`)],
  };
  const optionsFor = (role: string): Option<Party | null>[] =>
    [nobody, ...candidates].map(({ party, features }) => option(party, role, features));
  const sellers = optionsFor("from");
  return optionsFor("to").flatMap((to) =>
    sellers
      .filter((from) => from.answer === null || from.answer !== to.answer)
      .map((from) => {
        const answer = { from: from.answer, to: to.answer };
        return {
          answer,
          features: [...to.features, ...from.features, ...pairFeatures(scene, answer)],
        };
      }),
  );
}

function stageFeatures(scene: Scene): string[] {
  const { tokens, language } = scene;
  const title = tokens.filter(({ sentence }) => sentence === 0);
  const features = tokens.flatMap((token, index) => {
    if (!token.cue)
      return token.sentence < 2 && /^\p{L}{3}/u.test(token.word) ? [`word ${token.word}`] : [];
    const { before, after } = sidesOf(scene, index);
    const near = before.slice(0, 3).map(({ cue }) => cue);
    const mood = near.includes("not") ? "not " : near.includes("maybe") ? "maybe " : "";
    const cue = `${mood}${token.cue}`;
    const aboutPlayer = [...before.slice(0, 5), ...after.slice(0, 5)].some(
      ({ party }) => party && party === scene.player,
    );
    return [
      cue,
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

/** Which sum, if any, is the fee and not a wage or a new contract's release clause? */
export function feeOptions(scene: Scene): Option<Fee | "free" | null>[] {
  const sums = scene.tokens
    .flatMap((token, index) => (token.fee || token.cue === "free" ? { token, index } : []))
    .slice(0, MAX_CANDIDATES);
  return [
    option(null, "no fee", ["always"]),
    ...sums.map(({ token, index }, order) =>
      option(token.fee ?? ("free" as const), "fee", [
        token.fee ? "sum" : `free ${token.word}`,
        `in ${placeOf(token)}`,
        `number ${order}`,
        ...contextFeatures(scene, index),
        ...scene.tokens
          .slice(Math.max(0, index - 4), index + 4)
          .flatMap(({ cue }) => (cue ? `near ${cue}` : [])),
      ]),
    ),
  ];
}
