import { present, type Features } from "../../../platform/linear-model";
import { inAnyLanguage } from "../lexicon/cue-words";
import type { Cue } from "../lexicon/cues";
import type { Reading } from "./reading";
import type { Span } from "./spans";

/** What a town has and a club has not: "Câmara do Porto", "mayor of Liverpool". */
const institutions = inAnyLanguage({
  all: "metro hospital",
  en: "council mayor police airport university streets",
  es: "ayuntamiento alcalde alcaldesa aeropuerto universidad audiencia juzgado provincia puerto calles",
  pt: `camara autarquia prefeitura prefeito aeroporto universidade tribunal distrito concelho regiao
    zona baixa ruas praia bombeiros psp associacao af`,
  fr: "maire mairie prefecture aeroport universite tribunal parquet tramway rues region port",
});
/** What stands in a town, but may also belong to a club: "hotel no Porto", "hotel do Porto". */
const thingsInTown = inAnyLanguage({
  all: "hotel restaurant restaurante festival",
  en: "arrested born lands landed",
  es: "detenido nacio aterriza aterrizo funeral concierto",
  pt: "detido julgado nasceu aterra aterrou abre funeral concerto incendio",
  fr: "interpelle ne atterrit obseques concert",
});
const of = inAnyLanguage({ en: "of", es: "de", pt: "de do da", fr: "de d du" });
const within = inAnyLanguage({ en: "in", es: "en", pt: "em no na", fr: "a au" });
/** In words: "hotel de luxo no Porto". */
const REACH = 4;
const sportCues: readonly Cue[] = ["football", "turf", "role", "match", "goal", "staff", "market"];

/** Signs that a club's bare name stands for its town. */
export function placeSigns({ words, cueCounts }: Reading, { from }: Span): Features {
  const [noun = "", preposition = ""] = [from - 2, from - 1].map((at) => words[at]?.key);
  return present({
    "place institution": institutions.has(noun) && of.has(preposition),
    "place inside":
      within.has(preposition) &&
      words.slice(Math.max(0, from - REACH), from).some(({ key }) => thingsInTown.has(key)),
    "place offPitch": cueCounts.has("offPitch") && !sportCues.some((cue) => cueCounts.has(cue)),
  });
}
