import { steps, type Features } from "./linear-model";
import type { Link } from "./linker/link";
import type { Reading } from "./linker/reading";

const STEM_LENGTH = 6;

function countFeatures({ words }: Reading, links: readonly Link[]): Features {
  return (["team", "player", "coach", "name"] as const).flatMap((kind) => {
    const named = links.filter((link) => link.kind === kind);
    const inTitle = named.filter(({ from }) => words[from]?.field === "title");
    return [
      ...steps(`#${kind}`, new Set(named.map(({ id }) => id)).size, [0, 1, 2]),
      ...steps(`#title ${kind}`, inTitle.length, [0, 1]),
    ];
  });
}

function cueFeatures({ words, cues }: Reading): Features {
  const all = cues.flat();
  const inTitle = [
    ...new Set(cues.filter((_, index) => words[index]?.field === "title").flat()),
  ].sort();
  return [
    ...[...new Set(all)].flatMap((cue) =>
      steps(`#${cue}`, all.filter((other) => other === cue).length, [0, 1, 2]),
    ),
    ...inTitle.map((cue) => `#title ${cue}`),
    ...inTitle.flatMap((cue, index) => inTitle.slice(index + 1).map((other) => `${cue}+${other}`)),
  ];
}

/**
 * What the article is about, for the classifiers. Names are masked, so that they learn how a
 * transfer is worded and not who was for sale. Summary signs start with "#".
 */
export function topicFeatures(reading: Reading, links: readonly Link[]): Features {
  const features = new Set([...countFeatures(reading, links), ...cueFeatures(reading)]);
  const linkAt = new Map(links.map((link) => [link.from, link]));
  let previous = "";
  for (let index = 0, word; (word = reading.words[index]);) {
    const link = linkAt.get(index);
    const stem = /^\d/.test(word.key) ? "0" : word.key.slice(0, STEM_LENGTH);
    const term = link ? link.kind.toUpperCase() : stem;
    if (!link) features.add(stem);
    if (!link && word.field === "title") features.add(`title ${stem}`);
    if (word.gap !== "stop") features.add(`${previous}_${term}`);
    previous = term;
    index = link?.to ?? index + 1;
  }
  return [...features];
}
