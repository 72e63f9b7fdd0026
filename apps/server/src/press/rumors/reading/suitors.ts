import { type Scene, sidesOf } from "./context";
import type { Party, Token } from "./tokens";

const conjunctions = new Set(["and", "y", "e", "et", "ou"]);
const listWords = new Set([...conjunctions, ",", "encore", "de", "del", "du", "d'", "do", "da"]);

/** The clubs that go on a list, with the words that join them: ", du Barça et du Real". */
function restOfList(tokens: Token[]): Token[] {
  const end = tokens.findIndex(({ party, word }) => party?.kind !== "team" && !listWords.has(word));
  const run = end < 0 ? tokens : tokens.slice(0, end);
  return run.slice(0, run.findLastIndex(({ party }) => party) + 1);
}

/** Whether these words tell of clubs' present interest in this player, and not of his own wishes. */
function tellsOfInterest({ player }: Scene, tokens: Token[]): boolean {
  const cues = new Set(tokens.map(({ cue }) => cue));
  return (
    (cues.has("wants") || cues.has("wanted")) &&
    !(["not", "denies", "former", "toJoin"] as const).some((cue) => cues.has(cue)) &&
    tokens.every(({ party }) => party?.kind !== "player" || party === player)
  );
}

/** The clubs that are listed together with the buyer as wanting the player: "Arsenal and Milan eye…". */
export function listedSuitors(scene: Scene): Party[] {
  const { tokens, player, to } = scene;
  const clubs = tokens.flatMap(({ party }, index) => {
    if (!to || party !== to) return [];
    const { before, after } = sidesOf(scene, index);
    const list = [...restOfList(before), ...restOfList(after)];
    const isList = list.some(({ word }) => conjunctions.has(word));
    return isList && tellsOfInterest(scene, [...before, ...after])
      ? list.flatMap((token) => token.party ?? [])
      : [];
  });
  return [...new Set(clubs)].filter(
    (club) => club !== to && !(club.id && club.id === player?.teamId),
  );
}
