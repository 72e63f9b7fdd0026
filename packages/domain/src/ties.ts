/** The provider numbers the rounds that count for a table, as in "Group Stage - 3". */
export function isKnockoutRound(round: string): boolean {
  return round !== "" && !/ - \d+$/.test(round);
}
