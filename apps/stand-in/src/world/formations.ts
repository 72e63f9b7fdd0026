/** The provider's "row:column" for each starter, from the goalkeeper and from the team's left. */
export function gridOf(formation: string): string[] {
  return [1, ...formation.split("-").map(Number)].flatMap((size, row) =>
    Array.from({ length: size }, (_, column) => `${row + 1}:${column + 1}`),
  );
}
