import type { Cue } from "../../vocabulary/wording";
import { classOf, isVerb, placeOf, type Scene, sidesOf, skeletonOf, toneOf } from "./context";
import { grammarFeatures } from "./grammar";
import { option, type Option } from "./choices";
import { cuesIn, MAX_CANDIDATES, partiesIn, partyFeatures } from "./party-features";
import { hasCue, type Party } from "./tokens";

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
function squadFeatures({ tokens, player, language }: Scene, club: Party): string[] {
  if (!player?.teamId || !tokens.some(({ party }) => party?.id === player.teamId)) return [];
  const relation = club.id === player.teamId ? "own club" : "not own club";
  const toned = `${relation}, ${toneOf(tokens)}`;
  return [relation, toned, `${relation}, ${language}`, `${toned}, ${language}`];
}

/** Where one club heads the article or stands alone in it, the article's verbs are about that club. */
function topicFeatures({ tokens }: Scene, club: Party): string[] {
  const clubs = partiesIn(tokens, "team");
  if (club !== clubs[0]) return [];
  const topic = clubs.length === 1 ? "only club" : "first club";
  return tokens.filter(isVerb).map(({ cue }) => `${topic}, ${cue}`);
}

/** "Porto clear out. X joins Montréal": where he goes to another name, this club is the one he leaves. */
function elsewhereFeatures({ tokens }: Scene, club: Party): string[] {
  const arrivals = tokens.filter(
    (token) => token.sentence < 2 && hasCue(token, "joins", "toJoin", "newcomer"),
  );
  return arrivals.flatMap((token) => {
    const index = tokens.indexOf(token);
    const goal = tokens.slice(index + 1, index + 4).find(({ party }) => party)?.party;
    if (!goal || goal.kind === "player" || goal.kind === "coach") return [];
    const relation = goal === club ? "goes here" : "goes elsewhere";
    return [relation, `${relation}, ${placeOf(token)} ${token.mood}`];
  });
}

/** Gossip that names a club and no side: whether its words are those of buying or of leaving. */
function driftFeatures({ tokens }: Scene, club: Party): string[] {
  const clubs = partiesIn(tokens, "team");
  const says = (...cues: Cue[]): boolean => tokens.some((token) => hasCue(token, ...cues));
  const buying = says("signs", "toSign", "wants", "wanted", "bid", "newcomer", "needs");
  const leaving = says("leaves", "toLeave", "sells", "stays", "renews", "future", "asks");
  const place = `club ${Math.min(clubs.indexOf(club), 1)} of ${Math.min(clubs.length, 2)}`;
  return [`${place}, buying ${buying}, leaving ${leaving}`];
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
  const shape = [`${Boolean(from)} ${Boolean(to)}`];
  if (sentence === undefined) return shape;
  const outline = tokens
    .filter((token) => token.sentence === sentence)
    .filter(
      (token) => isVerb(token) || (token.party && [from, to, scene.player].includes(token.party)),
    )
    .map((token) => (token.party === from ? "SELLER" : classOf({ ...scene, to }, token)));
  const runs = outline.flatMap((_, start) =>
    [3, 4].map((length) => outline.slice(start, start + length)),
  );
  return [
    ...shape,
    outline
      .filter((part) => ["SELLER", "BUYER", "PLAYER"].includes(part))
      .slice(0, 3)
      .join(" "),
    ...new Set(
      runs
        .filter((run) => run.includes("SELLER") && run.includes("BUYER"))
        .map((run) => run.join(" ")),
    ),
  ];
}

/** What the constructions say together, which is surer where they all agree. */
function verdictFeatures(features: string[]): string[] {
  const verdict = ["surely buyer", "buyer", "surely seller", "seller"].filter((role) =>
    features.includes(role),
  );
  const leans = (side: string): number => verdict.filter((role) => role.endsWith(side)).length;
  const isSure = verdict.some((role) => role.startsWith("surely"));
  const lean = Math.sign(leans("buyer") - leans("seller"));
  return [`verdict ${verdict.join()}`, `lean ${lean}`, `lean ${lean}, sure ${isSure}`];
}

function clubFeatures(scene: Scene, club: Party): string[] {
  const features = partyFeatures(scene, club, (index) => [
    ...pathsToPlayer(scene, index),
    ...grammarFeatures(scene, index),
  ]);
  return [
    ...features,
    ...verdictFeatures(features),
    ...topicFeatures(scene, club),
    ...elsewhereFeatures(scene, club),
    ...driftFeatures(scene, club),
    ...squadFeatures(scene, club),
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
    .map((party) => ({ party, features: clubFeatures(scene, party) }));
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
        const pair = { question: "pair", features: pairFeatures(scene, answer) };
        return { answer, evidence: [...to.evidence, ...from.evidence, pair] };
      }),
  );
}
