import { classOf, isVerb, type Scene, sidesOf, skeletonOf, toneOf } from "./context";
import { grammarFeatures } from "./grammar";
import { option, type Option } from "./choices";
import { cuesIn, MAX_CANDIDATES, partiesIn, partyFeatures } from "./party-features";
import type { Party } from "./tokens";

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
        return {
          answer,
          features: [...to.features, ...from.features, ...pairFeatures(scene, answer)],
        };
      }),
  );
}
