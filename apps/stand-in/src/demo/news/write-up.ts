import type { Dice } from "../dice";
import { cyclic, found } from "../lookup";
import type { Phrasebook, Preposition } from "./phrases/phrasebook";
import type { Publisher } from "./publishers";
import type { Facts, Topic } from "./topic";

function wordsFor(facts: Facts, book: Phrasebook): Partial<Record<string, string | number>> {
  const { club, other, player, competition = 0, ailment } = facts;
  return {
    ...facts,
    club: club.pressName,
    other: other?.pressName,
    player: `${player.firstname} ${player.lastname}`,
    surname: player.lastname,
    position: book.positions[player.position],
    competition: book.competitions[competition] ?? book.otherLeague,
    ailment: ailment && book.ailments[ailment],
  };
}

/** One publisher's headline and summary. `dice` must be the same for all who cover the topic. */
export function writeUp(
  { kind, facts }: Topic,
  { phrasebook, desk }: Publisher,
  dice: Dice,
): { title: string; summary: string } {
  // Until a deal is struck, every desk has heard a slightly different figure.
  const guess = kind === "agreed" || kind === "official" ? 0 : cyclic([0, 2, -1, 0], desk);
  const words = wordsFor({ ...facts, fee: facts.fee && facts.fee + guess }, phrasebook);

  function sentence(choices: string): string {
    const template = cyclic(choices.split(/\n\s*/), dice.integer(0, 59) + desk);
    const text = template.replace(
      /\{(?:(the|of|to) )?(\w+)\}/g,
      (_, preposition: Preposition | undefined, gap: string) => {
        const word = String(found(words[gap]));
        return preposition ? found(phrasebook.inflect)(preposition, word) : word;
      },
    );
    return text.charAt(0).toUpperCase() + text.slice(1);
  }

  const { titles, leads, followUps } = phrasebook.wordings[kind];
  return { title: sentence(titles), summary: `${sentence(leads)} ${sentence(followUps)}` };
}
