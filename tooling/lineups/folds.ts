import { createHash } from "node:crypto";

export const FOLDS = 5;

/** The one network that is trained without this team. */
export function foldOf(team: string): number {
  return createHash("sha256").update(team).digest().readUInt32BE() % FOLDS;
}
