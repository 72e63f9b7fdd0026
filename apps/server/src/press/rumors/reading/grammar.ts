import { classOf, type Scene, sidesOf } from "./context";

// Patterns over one sentence, in which CLUB is the club in question, cues are in capitals and other
// names stay as <team> or <player>.
const OF = "(?:of|de|del|do|da|dos|du|des|d')";
const TO = "(?:to|a|al|ao|aos|à|au|chez|para|no|na|en)";
const ONTO = "(?:to|al|ao|aos|au|para|para a|chez|vers)";
const BY = "(?:by|from|FROM|por|pelo|pela|par)";
const FEW = String.raw`(?:(?:[\p{Ll}\d']\S*|MAYBE|NOT|POSITION|LOAN|MOVE|<money>|<coach>|<name>) ){0,3}`;
const ADJECTIVES = String.raw`(?:[\p{Ll}\d]\S{3,} ){0,2}`;
const SOON = "(?:(?:MAYBE|IMMINENT|CLOSE|AGREED|ANNOUNCES|OFFICIAL|TALKS|DENIES) )";
const WITH = "(?:with|con|com|avec)";
const OTHERS = `(?:<team> (?:,|and|y|e|et|ou(?: encore)?) (?:${OF} )?){0,3}`;
const DEALS_WITH = `(?:AGREED|TALKS|CLOSE) ${FEW}${WITH}`;
// In "A negotiates with B the sale of…" and "…the signing of…", only that noun tells the sides.
const A_SALE = `${FEW}(?:(?:TOLEAVE|SELLS) (?:${OF} |a |POSITION )*PLAYER|PLAYER 's TOLEAVE)`;
const A_SIGNING = `${FEW}(?:TOSIGN|MOVE|LOAN) (?:${OF} |a |POSITION )*PLAYER(?! (?:${TO}|pour) <team>)`;
/** What comes before the club that receives an offer or a player. */
const RECIPIENT = "(?:al|ao|aos|à|au|(?<=<team> )(?:make|send)s?)";
const ANOTHERS_BID = `BID (?:${OF} <money> )?(?:${OF}|FROM) <team>`;
const SOLD_TO = `(?:SELLS|TOLEAVE) ${RECIPIENT}`;

const patterns = {
  "surely seller": [
    `(?<!${SOLD_TO} )CLUB (?:'s ${ADJECTIVES})?(?:POSITION |<name> )*PLAYER`,
    `POSITION ${ADJECTIVES}${OF} CLUB`,
    `PLAYER (?:, ${OF}|\\(|of|${OF}) CLUB`,
    `(?<!(?:BID|WANTS) )FROM ${FEW}CLUB`,
    `(?:LEAVES|TOLEAVE) (?:PLAYER )?(?:${OF} )?CLUB`,
    `(?<!${DEALS_WITH} )CLUB ${FEW}${SOON}*(?:SELLS|TOLEAVE)`,
    `(?:REJECTS by|SELLS) CLUB`,
    `CLUB ${FEW}PLAYER ${FEW}(?:TOLEAVE|LEAVES|STAYS|RENEWS)`,
    `(?:^|MOVE (?:- )?)CLUB : .*(?:TOLEAVE|LEAVES|STAYS|RENEWS)`,
    `CLUB (?:receives?|recibe|recebe|reçoit|a reçu) ${FEW}BID`,
    `POSITION ${FEW}${OF} ${ADJECTIVES}${OF} CLUB`,
    `${OF} CLUB (?:${TO}|pour|TOJOIN) <team>`,
    `CLUB ${FEW}BID PLAYER ${TO} `,
    `REJECTS ${BY} CLUB`,
    `SIGNS ${BY} <team> (?:ao|aos|à) CLUB`,
    `(?<!${DEALS_WITH} )CLUB (?:\\S+ ){0,6}(?:STAYS|RENEWS|TOLEAVE) (?:POSITION |${OF} )?PLAYER`,
    `TOSIGN PLAYER (?:${OF}|from) CLUB`,
    `CLUB [^<]*${DEALS_WITH} <team> ${A_SALE}`,
    `${DEALS_WITH} CLUB ${A_SIGNING}`,
    `CLUB ${FEW}(?:WANTS |REJECTS |AGREED )?${ANOTHERS_BID}`,
    `CLUB (?:ANNOUNCES|OFFICIAL|AGREED|TALKS|CLOSE) ${FEW}(?:OFFICIAL )?(?:MOVE|LOAN|TOLEAVE) ${FEW}(?:PLAYER|<money>) ${FEW}${ONTO} <(?:team|name)>`,
    `CLUB (?:SELLS|AGREED TOLEAVE)`,
    `CLUB (?:AGREED|REJECTS) (?:<money> |<team> |'s )+BID`,
    `CLUB ${FEW}(?:ASKS ${FEW}){1,2}(?:(?:for|por|pour|de|a|on) )PLAYER`,
    `^CLUB (?:ANNOUNCES|OFFICIAL) (?:TOLEAVE|LEAVES)`,
    `LEAVES (?:par|by) CLUB`,
    `CLUB (?:have )?(?:\\S+ ){0,3}LEAVES (?:with|com|con) `,
  ],
  seller: [
    `(?<!${SOLD_TO} )CLUB (?:'s )?${ADJECTIVES}POSITION`,
    `(?<!${DEALS_WITH} )CLUB (?:TOLEAVE|LEAVES)`,
    `CLUB ${FEW}(?:ASKS|REJECTS|STAYS|RENEWS)`,
    `(?:STAYS|RENEWS) ${FEW}CLUB`,
    `(?:SIGNS|TOSIGN) (?:[^A-Z ]+ |POSITION )*PLAYER (?:ao|aos|à) CLUB`,
    `BID (?:<money> )?${RECIPIENT} CLUB`,
    `(?:AGREED|TALKS) ${FEW}${WITH} ${FEW}CLUB (?!${A_SALE})(?:for|over|por|pour|para|TOSIGN)`,
    `<team> [^<]*${DEALS_WITH} CLUB (?!${A_SALE})`,
    `BID (?:${OF} <money> |por PLAYER |\\p{Ll}{4,} )*(?:al|ao|aos|à|au|to) CLUB`,
    `(?:FUTURE|TOLEAVE) (?:${OF} PLAYER )?(?:${TO}|${OF}|at) CLUB`,
    `<team> [^<]*(?:AGREED|TALKS) (?:TOSIGN|MOVE|LOAN) ${FEW}PLAYER ${WITH} CLUB`,
    `<team> ${FEW}${RECIPIENT} CLUB ${FEW}BID`,
    `ASKS (?:\\S+ ){0,2}${OF} CLUB`,
    `CLUB (?:\\S+ ){0,2}(?:LEAVES|STALLS|DENIES ${FEW}PLAYER)`,
    `CLUB [^<]*(?:FUTURE|STAYS|UNNAMEDCLUBS)`,
  ],
  "surely buyer": [
    `(?:JOINS|TOJOIN|NEWCOMER) ${FEW}CLUB`,
    `WANTED (?:(?:${OF}|${TO}|${BY}) )?${ADJECTIVES}${OTHERS}CLUB`,
    `(?:WANTS|BID) (?:(?:${OF} )?<money> )?${ADJECTIVES}(?:${OF}|${BY}) ${OTHERS}CLUB`,
    `(?:TALKS|AGREED) (?:${OF}) CLUB`,
    `PLAYER ${FEW}(?:TALKS|AGREED) ${WITH} CLUB`,
    `(?:SELLS|TOLEAVE|LOAN|MOVE|LEAVES) [^,:]*PLAYER (?:\\( <team> \\) )?${TO} ${FEW}CLUB`,
    `TOSIGN PLAYER (?:por|pelo|pela|à|au) CLUB`,
    `(?:^|: |, )PLAYER (?:\\( <team> \\) )?${TO} CLUB`,
    `(?:LEAVES|TOLEAVE) (?:${OF} )?<team> (?:for|pour|pelo|pela|por) CLUB`,
    `${OF} <team> (?:${TO}|pour) CLUB`,
    `(?:MOVE|TOLEAVE|LOAN|TOSIGN) (?:\\p{Ll}{4,} |PERMANENT )?(?:${OF} )?PLAYER (?:\\( [^)]*\\) )?(?:${TO}|pour) CLUB`,
    `BID PLAYER ${TO} CLUB`,
    `(?:prochain|FUTURE|nouveau|novo|nuevo|new) (?:POSITION|NEEDS) ${ADJECTIVES}${OF} CLUB`,
    `(?:ANNOUNCES|OFFICIAL|NEWCOMER) (?:${TO}|pelo|pela) CLUB`,
    `${DEALS_WITH} CLUB ${A_SALE}`,
    `CLUB [^<]*${DEALS_WITH} <team> ${A_SIGNING}`,
    `(?:^|[:,-] |as |and )CLUB (?:have |MAYBE )?${SOON}*(?:SIGNS|TOSIGN) (?:(?:\\S+ ){0,4}POSITION|PLAYER)`,
    `(?:MOVE|LOAN|TOLEAVE) ${FEW}(?:PLAYER|<money>) ${FEW}${ONTO} CLUB`,
    `TOSIGN (?:POSITION )*PLAYER (?:por|pelo|pela|à|au) CLUB`,
    `(?:AGREED|REJECTS) (?:<money> )?CLUB (?:'s )?(?:<money> )?BID`,
    `PLAYER (?:, )?BID ${TO} CLUB`,
    `PLAYER DENIES (?:por|al) CLUB`,
    `(?:^|[:,-] )CLUB (?:AGREED|CLOSE|TALKS|BID|WANTS) (?:<money> |MOVE |LOAN )*(?:for |TOSIGN |on )?(?:(?:\\S+ ){0,3}POSITION|PLAYER) (?!${TO} )`,
  ],
  buyer: [
    `(?:IMMINENT|CLOSE) (?:(?:${OF}|${TO}) )?CLUB`,
    `(?<!${DEALS_WITH} )CLUB (?:(?:,|and|y|e|et) <team> )*${FEW}${SOON}*(?:SIGNS|TOSIGN|WANTS(?! ${ANOTHERS_BID}))`,
    `(?<!${RECIPIENT} )CLUB (?!rec|reç|a reçu)(?:'s )?${FEW}(?!${ANOTHERS_BID})BID`,
    `(?<!${DEALS_WITH} )CLUB (?:MOVE|MEDICAL|LOAN)`,
    `(?:^|MOVE (?:- )?)CLUB : .*(?:TOSIGN|WANTS|WANTED|REPLACES|NEWCOMER)`,
    `CLUB ${SOON}+${FEW}(?:${WITH} <team> (?!${A_SALE}))?(?:for|over|por|pour|on) `,
    `CLUB (?:ANNOUNCES|OFFICIAL) ${FEW}(?:POSITION|PLAYER|NEWCOMER)`,
    `CLUB [^<]*${DEALS_WITH} (?:<team> (?!${A_SALE})|PLAYER)`,
    `CLUB ${FEW}(?:NEEDS|REPLACES)`,
    `(?:NEEDS|REPLACES) (?:${OF} )?(?:<player> )?(?:${OF}|${TO}) CLUB`,
    `(?<!(?:${RECIPIENT}|${WITH}) )CLUB ${FEW}(?:sur|por|pour) PLAYER`,
    `CLUB (?:latest|news) : `,
    `CLUB (?:lead|leads|RIVAL) <team> (?:in WANTS|TOSIGN)`,
    `PLAYER 's CLUB (?:MOVE|LOAN|return)`,
    `(?:NEEDS|MOVE|TOSIGN) ${ADJECTIVES}(?:${OF}|para|pour|for) CLUB`,
    `PLAYER [^<]*(?:SIGNS|JOINS|NEWCOMER|IMMINENT) [^<]*CLUB`,
  ],
};

const rules = Object.entries(patterns).flatMap(([role, sources]) =>
  sources.map((source, index) => ({ role, index, pattern: new RegExp(source, "u") })),
);

/**
 * The constructions that make a club the buyer or the seller. They are evidence, not verdicts: the
 * model learns how far to trust each.
 */
export function grammarFeatures(scene: Scene, index: number): string[] {
  const { before, after } = sidesOf(scene, index);
  const words = [...before.toReversed(), undefined, ...after].map((token) =>
    token ? classOf(scene, token) : "CLUB",
  );
  const sentence = `${words.join(" ")} `;
  const about = words.includes("PLAYER")
    ? "of the player"
    : words.includes("<player>")
      ? "of another"
      : "of nobody";
  const place = scene.tokens[index]?.sentence === 0 ? "title" : "text";
  return rules
    .filter(({ pattern }) => pattern.test(sentence))
    .flatMap(({ role, index: rule }) => [
      role,
      `${role} ${about}`,
      `${role} in ${place}`,
      `${role} rule ${rule}`,
    ]);
}
