import type { Move } from "@football/server/press/rumors/move";
import type { PrintedMove } from "./labelled";

export interface MovePair {
  expected: PrintedMove | null;
  printed: PrintedMove | null;
}

export function printedMove(move: Move | null): PrintedMove | null {
  if (!move) return null;
  return {
    player: move.player?.id ?? null,
    from: move.from?.id ?? null,
    to: move.to?.id ?? null,
    stage: move.stage,
    fee: move.fee ?? (move.kind === "free" ? { amount: 0, currency: null } : null),
  };
}

function share(pairs: MovePair[], holds: (pair: MovePair) => boolean): number {
  return Number((pairs.filter(holds).length / Math.max(pairs.length, 1)).toFixed(3));
}

function isReversed({ expected, printed }: MovePair): boolean {
  return Boolean(
    (printed?.to && printed.to === expected?.from) ||
    (printed?.from && printed.from === expected?.to),
  );
}

export function isSettled(move: Pick<PrintedMove, "stage"> | null): boolean {
  return move?.stage === "agreed" || move?.stage === "official";
}

/** Each field counts where the label states it, and no answer counts as a wrong one. */
export function scoreMoves(pairs: MovePair[]): Record<string, number> {
  const fields = (["player", "from", "to", "stage", "fee"] as const).flatMap((field) => {
    const stated = pairs.filter(({ expected }) => expected?.[field]);
    const isRight = ({ expected, printed }: MovePair): boolean =>
      field === "fee"
        ? expected?.fee?.amount === printed?.fee?.amount &&
          expected?.fee?.currency === printed?.fee?.currency
        : expected?.[field] === printed?.[field];
    return [
      [field, share(stated, isRight)],
      [`${field}Stated`, stated.length],
    ] as const;
  });
  const withClubs = pairs.filter(({ printed }) => printed?.from ?? printed?.to);
  const notDone = pairs.filter(({ expected }) => expected?.stage && expected.stage !== "official");
  const settled = pairs.filter(({ printed }) => isSettled(printed));
  return {
    ...Object.fromEntries(fields),
    reversed: share(withClubs, isReversed),
    settledRight: share(settled, ({ expected }) => isSettled(expected)),
    settledShown: settled.length,
    wronglyOfficial: share(notDone, ({ printed }) => printed?.stage === "official"),
  };
}
