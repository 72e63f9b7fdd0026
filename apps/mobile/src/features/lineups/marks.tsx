import type { Moment } from "@football/domain/api/lineups";
import { writeMinute } from "@football/domain/match-clock";
import { Ball } from "@football/ui/ball";
import { Row, type StackProps } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Boot, Cards, markColors, Star, SwapArrow } from "./glyphs";
import type { ShownPlayer } from "./sides";
import { useRatingText } from "./use-player-words";

const MARK_SIZE = 15;
const GOOD_RATING = 7;
const POOR_RATING = 6;

interface MarkProps extends StackProps {
  text?: string | number;
  ink?: string;
  fill?: string;
  outlined?: boolean;
}

interface PlayerMarkProps {
  player: ShownPlayer;
  /** Drops ornaments, where two marks share a narrow place. */
  tight?: boolean;
}

/** A small pill with a glyph, a few characters or both. */
export function Mark({ text, ink, fill, outlined, children, ...frame }: MarkProps): ReactNode {
  return (
    <Row
      height={MARK_SIZE}
      minWidth={MARK_SIZE}
      justifyContent="center"
      paddingHorizontal={String(text ?? "").length > 1 ? 3 : 1}
      borderRadius="$round"
      boxShadow={outlined ? `0 0 0 1px ${markColors.background}` : "0 1px 2px rgba(0,0,0,0.35)"}
      style={{ backgroundColor: fill ?? markColors.background }}
      {...frame}
    >
      {children}
      {text !== undefined && (
        <Text
          weight="bold"
          fontSize={9.5}
          lineHeight={12}
          allowFontScaling={false}
          paddingHorizontal={1}
          style={{ color: ink ?? markColors.color }}
        >
          {text}
        </Text>
      )}
    </Row>
  );
}

export const toneColours = {
  good: { fill: markColors.successFill, ink: markColors.success },
  fair: { fill: markColors.warningFill, ink: markColors.warning },
  poor: { fill: markColors.dangerFill, ink: markColors.danger },
};

/** Of the rating as it is written, so that 6.96 has the colour of 7.0. */
export function toneOfRating(rating: number): keyof typeof toneColours {
  const written = Number(rating.toFixed(1));
  return written >= GOOD_RATING ? "good" : written >= POOR_RATING ? "fair" : "poor";
}

const blue = { fill: markColors.action, ink: markColors.onAction };

export function RatingMark(props: { rating: number; best?: boolean; tight?: boolean }): ReactNode {
  const { rating, best, tight } = props;
  const text = useRatingText()(rating);
  return (
    <Mark text={text} {...(best ? blue : toneColours[toneOfRating(rating)])}>
      {best && !tight && <Star />}
    </Mark>
  );
}

export function NewMark(): ReactNode {
  return <Mark text="+" {...blue} />;
}

export function DoubtMark(): ReactNode {
  return <Mark text="?" fill={markColors.yellowCard} />;
}

export function CaptainMark(): ReactNode {
  const { t } = useTranslation("lineups");
  return (
    <Mark outlined text={t("captainLetter")} fill={markColors.color} ink={markColors.background} />
  );
}

/** When he left the pitch, or else when he came on. */
export function lastSwapOf({ moments }: ShownPlayer): Moment | undefined {
  return moments?.findLast(({ kind }) => kind === "on" || kind === "off");
}

export function SwapMark({ player, tight }: PlayerMarkProps): ReactNode {
  const swap = lastSwapOf(player);
  if (!swap) return null;
  const minute = writeMinute(swap);
  return (
    <Mark text={tight ? minute.replace("'", "") : minute} paddingHorizontal={tight ? 1 : 2}>
      <SwapArrow direction={swap.kind === "on" ? "on" : "off"} />
    </Mark>
  );
}

export function CardMark(cards: Pick<ShownPlayer, "yellowCards" | "redCard">): ReactNode {
  const { yellowCards = 0, redCard = false } = cards;
  if (yellowCards === 0 && !redCard) return null;
  return <Cards yellow={redCard ? yellowCards > 1 : true} red={redCard} />;
}

/** Assists, own goals and goals, each with its count from two. */
export function ScoringMarks(
  counts: Pick<ShownPlayer, "goals" | "ownGoals" | "assists">,
): ReactNode {
  const marks = [
    { key: "assists", glyph: <Boot /> },
    { key: "ownGoals", glyph: <Ball ownGoal /> },
    { key: "goals", glyph: <Ball /> },
  ] as const;
  return marks.map(({ key, glyph }) => {
    const count = counts[key] ?? 0;
    return count === 0 ? null : (
      <Mark key={key} text={count > 1 ? count : undefined}>
        {glyph}
      </Mark>
    );
  });
}

/** The most telling of a player's rating, his doubt and his being new to the XI. */
export function StandingMark({ player, tight }: PlayerMarkProps): ReactNode {
  if (player.rating != null)
    return <RatingMark rating={player.rating} best={player.bestPlayer} tight={tight} />;
  if (player.doubtful) return <DoubtMark />;
  return player.isNew ? <NewMark /> : null;
}
