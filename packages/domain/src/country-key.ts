import { foldText } from "./fold-text";

// The provider spells some countries in several ways.
const countryAliases: Record<string, string> = {
  azerbaidjan: "azerbaijan",
  bosnia: "bosnia-herzegovina",
  "bosnia-and-herzegovina": "bosnia-herzegovina",
  "cape-verde-islands": "cape-verde",
  "china-pr": "china",
  "congo-dr": "dr-congo",
  "cote-d-ivoire": "ivory-coast",
  "czech-republic": "czechia",
  "fyr-macedonia": "north-macedonia",
  "ir-iran": "iran",
  "korea-republic": "south-korea",
  macedonia: "north-macedonia",
  "rep-of-ireland": "ireland",
  "republic-of-ireland": "ireland",
  "trinidad-and-tobago": "trinidad-tobago",
  turkey: "turkiye",
  usa: "united-states",
};

/** An English name as a key of the `names` texts. */
export function nameKey(name: string): string {
  return foldText(name).replace(/[^a-z0-9]+/g, "-");
}

export function countryKey(name: string): string {
  return countryAliases[nameKey(name)] ?? nameKey(name);
}
