import { contextFeatures, placeOf, type Scene } from "./context";
import type { Party, Token } from "./tokens";

export const MAX_CANDIDATES = 8;

export function partiesIn(tokens: readonly Token[], ...kinds: Party["kind"][]): Party[] {
  const parties = new Set(tokens.flatMap(({ party }) => party ?? []));
  return [...parties].filter(({ kind }) => kinds.includes(kind));
}

export function cuesIn(tokens: readonly Token[]): string[] {
  return tokens.flatMap((token) => (token.cue ? `${placeOf(token)} ${token.cue}` : []));
}

export function partyFeatures(
  scene: Scene,
  party: Party,
  relate: (index: number) => string[],
): string[] {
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
