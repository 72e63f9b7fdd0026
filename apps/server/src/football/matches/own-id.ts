import { cachedValue } from "../../platform/cache";
import type { DataContext } from "../../platform/context";

const reissuedOf = cachedValue(["fixtures"], async ({ db }) => {
  const matches = await db
    .selectFrom("matches")
    .select(["id", "providerId"])
    .where("providerId", "is not", null)
    .execute();
  return new Map(matches.map(({ id, providerId }) => [providerId, id]));
});

/** A match that the provider has issued again keeps its first id, and answers to the new one too. */
export async function ownMatchId(context: DataContext, id: string): Promise<string> {
  return (await reissuedOf(context)).get(id) ?? id;
}
