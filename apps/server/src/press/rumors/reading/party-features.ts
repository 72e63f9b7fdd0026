import { contextFeatures, placeOf, type Scene } from "./context";
import type { Party, Token } from "./tokens";

export const MAX_CANDIDATES = 8;

export function partiesIn(tokens: readonly Token[], ...kinds: Party["kind"][]): Party[] {
  const parties = new Set<Party>();
  for (const { party } of tokens) if (party && kinds.includes(party.kind)) parties.add(party);
  return [...parties];
}

export function cuesIn(tokens: readonly Token[]): string[] {
  return tokens.filter(({ cue }) => cue).map((token) => `${placeOf(token)} ${token.cue}`);
}

export function partyFeatures(
  scene: Scene,
  party: Party,
  relate: (index: number) => string[],
): string[] {
  const { tokens, language } = scene;
  const places = tokens.filter((token) => token.party === party);
  const peers = partiesIn(tokens, party.kind);
  const order = Math.min(peers.indexOf(party), 3);
  const kind = party.id ? "listed" : party.kind;
  const features = [
    kind,
    `${kind} of ${Math.min(party.name.split(" ").length, 4)} words`,
    `${kind} number ${order} of ${Math.min(peers.length, 3)}`,
    `${language} ${kind} number ${order}`,
    `named ${Math.min(places.length, 3)} times`,
  ];
  for (const token of places) {
    const index = tokens.indexOf(token);
    const context = contextFeatures(scene, index);
    features.push(
      `in ${placeOf(token)}`,
      `${kind} in ${placeOf(token)}`,
      ...(token.sentence > 1 ? context.slice(0, 7) : context),
      ...relate(index),
    );
  }
  return features;
}
