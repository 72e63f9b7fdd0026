/** A pick is handed to another user only once play has been seen. */
export function isVisibleTo(
  viewerId: string,
  match: { playSeen: boolean },
  pick: { userId: string },
): boolean {
  return match.playSeen || pick.userId === viewerId;
}
