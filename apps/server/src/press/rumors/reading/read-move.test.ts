import { type Language, languages } from "@football/domain/languages";
import fc from "fast-check";
import { expect, it } from "vitest";
import { createTagger } from "../../tagging/tagger";
import { isClear } from "../move";
import { readMove } from "./read-move";

const club = (name: string, country: string) => ({ id: name, name, country, national: false });
const tagger = createTagger({
  teams: [
    club("Porto", "Portugal"),
    club("Arsenal", "England"),
    club("Juventus", "Italy"),
    { id: "Portugal", name: "Portugal", country: "Portugal", national: true },
  ],
  // With no club of his own, only the words can tell the direction.
  players: [
    { id: "Valadim", name: "Tiago Valadim", teamId: null, nationality: "Portugal" },
    { id: "Quaresmo", name: "Nuno Quaresmo", teamId: null, nationality: "Portugal" },
  ],
});

function read(language: Language, written: string) {
  const [title = "", text = ""] = written.split(" | ");
  const article = { title, text, language };
  return readMove(article, tagger.tag(article));
}

it.each<[Language, string, string]>([
  ["en", "Arsenal keen to sign Porto's Portugal winger Tiago Valadim", "interest"],
  ["en", "Porto receive €86m bid from Arsenal for Tiago Valadim", "bid"],
  ["en", "Porto reject Arsenal bid for Tiago Valadim", "bid"],
  ["en", "Tiago Valadim joins Arsenal from Porto as Nuno Quaresmo eyes Juventus", "official"],
  ["en", "Porto in talks with Arsenal over the sale of Tiago Valadim", "talks"],
  ["en", "Arsenal deny they will sign Tiago Valadim from Porto", "denied"],
  ["en", "Arsenal lead Juventus in race to sign Porto midfielder Tiago Valadim", "interest"],
  ["es", "El Arsenal negocia el fichaje de Tiago Valadim, extremo del Porto", "talks"],
  ["es", "Tiago Valadim no fichará por el Arsenal y seguirá en el Porto", "denied"],
  ["es", "El Porto negocia con el Arsenal la venta de Tiago Valadim", "talks"],
  ["es", "Oficial: el Porto vende a Tiago Valadim al Arsenal", "official"],
  ["pt", "Arsenal negocia com o Porto a contratação de Tiago Valadim", "talks"],
  ["pt", "Porto negocia com o Arsenal a saída de Tiago Valadim", "talks"],
  ["pt", "Arsenal contrata Tiago Valadim ao Porto", "official"],
  ["pt", "Porto aceita vender Tiago Valadim ao Arsenal | Há acordo pela transferência.", "agreed"],
  ["pt", "Arsenal abandona a corrida por Tiago Valadim, do Porto", "denied"],
  ["pt", "Arsenal desiste da contratação de Tiago Valadim, do Porto", "denied"],
  ["fr", "Porto négocie avec Arsenal la vente de Tiago Valadim", "talks"],
  ["fr", "Transferts : Tiago Valadim (Porto) va s'engager avec Arsenal", "agreed"],
  ["fr", "Mercato : Porto repousse une offre d'Arsenal pour Tiago Valadim", "bid"],
  ["fr", "Mercato : Tiago Valadim ne rejoindra pas Arsenal et reste à Porto", "denied"],
])("reads Porto to Arsenal in %s: %s", (language, written, stage) => {
  expect(read(language, written)).toMatchObject({
    player: { id: "Valadim" },
    from: { id: "Porto" },
    to: { id: "Arsenal" },
    stage,
  });
});

it.each<[Language, string, string, number?]>([
  [
    "en",
    "Arsenal sign Tiago Valadim for €60m | He gets a €150m release clause.",
    "permanent",
    60e6,
  ],
  ["en", "Arsenal sign Tiago Valadim on a free transfer", "free"],
  ["en", "Arsenal sign Tiago Valadim permanently on a free transfer", "free"],
  ["es", "Oficial: Tiago Valadim, cedido al Arsenal", "loan"],
  ["pt", "Porto empresta Tiago Valadim ao Arsenal", "loan"],
  [
    "pt",
    "Tiago Valadim assina pelo Arsenal | Fica com cláusula de rescisão de 80 milhões.",
    "none",
  ],
  ["fr", "Mercato : Tiago Valadim s'apprête à signer à Arsenal", "none"],
  ["fr", "Mercato : Arsenal prêt à offrir 60 M€ pour Tiago Valadim", "permanent", 60e6],
])("reads the terms in %s: %s", (language, written, kind, amount) => {
  const move = read(language, written);
  expect(move?.to?.id).toBe("Arsenal");
  expect([move?.kind ?? "none", move?.fee?.amount]).toEqual([kind, amount]);
});

it.each<[Language, string, ...string[]]>([
  ["en", "Arsenal and Juventus keen to sign Porto winger Tiago Valadim", "Arsenal", "Juventus"],
  [
    "fr",
    "Mercato : Tiago Valadim (Porto) dans le viseur d'Arsenal et de la Juventus",
    "Arsenal",
    "Juventus",
  ],
  ["pt", "Mercado: Tiago Valadim, do Porto, na mira de Arsenal e Juventus", "Arsenal", "Juventus"],
  [
    "en",
    "Arsenal and Porto in transfer talks as Arsenal push to sign Porto's Tiago Valadim",
    "Arsenal",
  ],
  ["en", "Arsenal want to sign Tiago Valadim and Juventus eye Nuno Quaresmo", "Arsenal"],
])("finds every suitor in %s: %s", (language, written, ...suitors) => {
  const move = read(language, written);
  const found = [move?.to, ...(move?.otherSuitors ?? [])];
  expect(new Set(found.map((each) => each?.id))).toEqual(new Set(suitors));
});

it("keeps the names of those outside the catalogue", () => {
  expect(read("en", "Hammarby sign Olle Brandqvist from Porto")).toMatchObject({
    player: { id: null, name: "Olle Brandqvist" },
    to: { id: null, name: "Hammarby" },
  });
});

it.each<[Language, string]>([
  ["en", "Tiago Valadim signs new five-year contract at Porto"],
  ["es", "Tiago Valadim renueva con el Porto hasta 2031"],
  ["fr", "Arsenal bat Porto | Un but signé Tiago Valadim a lancé Arsenal vers un succès 2-1."],
  ["en", "Arsenal appoint Rui Almeirim as head coach"],
  ["en", "Transfer news live: all the latest deals and rumours"],
  ["fr", "Mercato : Tiago Valadim veut quitter Porto"],
])("draws no arrow in %s: %s", (language, written) => {
  expect(isClear(read(language, written))).toBe(false);
});

it("never gives one name two roles, whatever the words", () => {
  const word = fc.constantFrom(
    ..."Arsenal,Porto,Tiago Valadim,Olle,sign,from,to,€5m,mercato,ficha,ao,:,.,(,'s".split(","),
  );
  fc.assert(
    fc.property(
      fc.array(word, { maxLength: 25 }),
      fc.constantFrom(...languages),
      (words, language) => {
        const move = read(language, `Transfer: ${words.join(" ")}`);
        const names = [move?.player, move?.from, move?.to].flatMap((party) => party?.name ?? []);
        expect(new Set(names).size).toBe(names.length);
      },
    ),
    { seed: 6, numRuns: 200 },
  );
});
