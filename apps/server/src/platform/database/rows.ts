/** Whether writing `row` over `stored` would change anything. */
export function differs<Row extends object>(row: Row, stored: Row | undefined): boolean {
  if (!stored) return true;
  for (const column in row) if (row[column] !== stored[column]) return true;
  return false;
}

export function listsDiffer<Row extends object>(rows: Row[], stored: Row[]): boolean {
  return rows.length !== stored.length || rows.some((row, index) => differs(row, stored[index]));
}

/** One row for each key, the last given, since one statement cannot write a row twice. */
export function byKey<Row, Key extends keyof Row>(rows: Row[], key: Key): Map<Row[Key], Row> {
  return new Map(rows.map((row) => [row[key], row]));
}
