import { byMinute } from "../matches/events/event-order";
import type { TrackedEvent } from "../matches/events/identity";
import { isSamePerson, playerOf } from "../matches/events/people";
import { announce, correct, type MatchMoment, staysGone } from "./announce";
import type { RaisedAlert } from "./tables";

/** A red card that fans were told of. */
export interface SendingOff {
  /** How often it has been taken back. Each reinstatement alerts again. */
  corrections: number;
  stands: boolean;
  goneAt: number | null;
}

/** By the id of the card's event. */
export type SendingsOff = Record<string, SendingOff>;

/** The provider may leave the card in the list beside the ruling that cancels it. */
function isOverturned(card: TrackedEvent, { events }: MatchMoment): boolean {
  return events.some(
    (ruling) =>
      ruling.note === "red_cancelled" &&
      isSamePerson(playerOf(ruling), playerOf(card)) &&
      byMinute(card, ruling) <= 0,
  );
}

/** Follows the red cards that are new or were announced. Hidden ones are among `cards`. */
export function followCards(
  before: SendingsOff,
  cards: TrackedEvent[],
  moment: MatchMoment,
  now: number,
): { sendingsOff: SendingsOff; alerts: RaisedAlert[] } {
  const sendingsOff = { ...before };
  const alerts = cards.flatMap((card) => {
    const { id, minute, addedMinute, teamId, playerName } = card;
    const { corrections = 0, stands = false, goneAt = null } = before[id] ?? {};
    const alertId = corrections > 0 ? `${id}-${corrections + 1}` : id;
    const particulars = { minute, addedMinute, teamId, playerName };
    if (!card.hidden && !isOverturned(card, moment)) {
      sendingsOff[id] = { corrections, stands: true, goneAt: null };
      return stands ? [] : announce("red_card", moment.match, { ...particulars, eventId: alertId });
    }
    if (!stands || !staysGone(goneAt, now)) {
      sendingsOff[id] = { corrections, stands, goneAt: goneAt ?? now };
      return [];
    }
    sendingsOff[id] = { corrections: corrections + 1, stands: false, goneAt };
    return correct(alertId, moment.match, { ...particulars, detail: "red_card" });
  });
  return { sendingsOff, alerts };
}
