import { isShortFor } from "@football/server/press/rumors/names";
import { directionOptions } from "@football/server/press/rumors/reading/direction";
import { type Option, weightNames } from "@football/server/press/rumors/reading/choices";
import {
  feeOptions,
  playerOptions,
  stageOptions,
} from "@football/server/press/rumors/reading/questions";
import { parse, passageOf, tokensOf } from "@football/server/press/rumors/reading/passages";
import type { Party } from "@football/server/press/rumors/reading/tokens";
import type { Tags } from "@football/server/press/tagging/types";
import { textOf } from "../tagging/material";
import { type LabelledArticle, type Role, roles } from "./labelled";

/** One question about one article: every option's features, and which options are right. */
export type Lesson = { features: string[]; right: boolean }[];

function lesson<Answer>(options: Option<Answer>[], isRight: (answer: Answer) => boolean): Lesson {
  return options.map(({ answer, evidence }) => ({
    features: evidence.flatMap(weightNames),
    right: isRight(answer),
  }));
}

function isLabelledAs(party: Party, role: Role, { move, names }: LabelledArticle): boolean {
  const name = names?.[role];
  if (party.id && party.id === move?.[role]) return true;
  return name !== undefined && (isShortFor(party.name, name) || isShortFor(name, party.name));
}

/** What one labelled article teaches. Each step learns from the right answers to the earlier ones. */
export function lessonsOf(article: LabelledArticle, tags: Tags): Lesson[] {
  const { move, lang: language } = article;
  if (article.category !== "transfer" && tags.category !== "transfer") return [];
  const clauses = parse(textOf(article), tags);
  const tokens = tokensOf(clauses);
  const [player = null, from = null, to = null] = roles.map(
    (role) => tokens.find(({ party }) => party && isLabelledAs(party, role, article))?.party,
  );
  const scene = { tokens: tokensOf(passageOf(clauses, player, true)), language };
  const lessons = [
    lesson(playerOptions({ tokens, language }), (answer) => answer === player),
    lesson(
      directionOptions({ ...scene, player }),
      (answer) => answer.from === from && answer.to === to,
    ),
  ];
  // Without this the catalogue's word would be relied on, and the text's would go unlearned.
  if (player?.teamId) {
    const { teamId } = player;
    player.teamId = null;
    lessons.push(
      lesson(
        directionOptions({ ...scene, player }),
        (answer) => answer.from === from && answer.to === to,
      ),
    );
    player.teamId = teamId;
  }
  if (move) {
    lessons.push(
      lesson(stageOptions({ ...scene, player, to }), (answer) => answer === move.stage),
      lesson(
        feeOptions({ ...scene, player }),
        (answer) => (answer === "free" ? 0 : answer?.amount) === move.fee?.amount,
      ),
    );
  }
  return lessons.filter((options) => options.length > 1 && options.some(({ right }) => right));
}
