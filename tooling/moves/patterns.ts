import type { Language } from "@football/domain/languages";
import type { RumorStage } from "@football/domain/rumor-stages";
import type { ArticleField } from "@football/server/football/catalog/words";
import type { Tags } from "@football/server/press/tagging/types";
import { labelsFolder } from "../tagging/corpus";
import { readTable } from "../tagging/material";
import type { Case } from "./cases";

type Pattern = Record<"language" | "stage" | ArticleField, string>;

const fee = { amount: 40e6, currency: "EUR" };
const sums: Record<string, string> = { "{fee}": "€40m", "{sum}": "€90m" };
const people = new Set(["player", "other"]);

function caseOf(pattern: Pattern, sellerKnown: boolean): Case {
  const tags: Tags = {
    teamIds: [],
    playerIds: [],
    category: "transfer",
    football: true,
    women: false,
    summary: "",
    mentions: [],
    otherNames: [],
  };
  const [title = "", text = ""] = (["title", "text"] as const).map((field) => {
    const written = (pattern[field] ?? "").replace(/\{(fee|sum)\}/g, (slot) => sums[slot] ?? slot);
    for (const { 0: slot, 1: id = "", index: start } of written.matchAll(/\{(\w+)\}/g)) {
      const place = { field, start, end: start + slot.length };
      const teamId = id === "player" && sellerKnown ? "from" : null;
      if (id === "coach") tags.otherNames?.push({ kind: "coach", ...place });
      else
        tags.mentions.push({
          kind: people.has(id) ? "player" : "team",
          id,
          teamId,
          ...place,
        });
    }
    return written;
  });
  const whole = `${pattern.title} ${pattern.text}`;
  const isFree = /free transfer|llega libre|custo zero|Libre/.test(whole);
  const move = {
    player: "player",
    from: whole.includes("{from}") ? "from" : null,
    to: "to",
    stage: pattern.stage as RumorStage,
    fee: whole.includes("{fee}") ? fee : isFree ? { amount: 0, currency: null } : null,
  };
  return {
    article: {
      id: title,
      lang: pattern.language as Language,
      title,
      text,
      category: "transfer",
      move,
    },
    tags,
  };
}

/**
 * Plain sentences that we wrote for each stage and language. They teach the wordings that one
 * summer's press happens to lack, such as denials in Spanish. Each is given with and without the
 * catalogue's word on the player's club.
 */
export function patternCases(): Case[] {
  return readTable<keyof Pattern>(new URL("moves-patterns.tsv", labelsFolder)).flatMap(
    (pattern) => [caseOf(pattern, true), caseOf(pattern, false)],
  );
}
