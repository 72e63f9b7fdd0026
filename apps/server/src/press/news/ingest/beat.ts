import type { Database } from "../../../platform/database/schema";
import type { Beat } from "../../tagging/types";

const ARTICLES_WEIGHED = 100;
/** Fewer articles than this say too little about a feed. */
const LEAST_ARTICLES = 15;
const leastShare = { football: 0.93, sport: 0.3 };

/** What a feed usually carries, given whether each of its articles was football. */
export function beatOf(verdicts: readonly boolean[]): Beat | null {
  if (verdicts.length < LEAST_ARTICLES) return null;
  const share = verdicts.filter(Boolean).length / verdicts.length;
  if (share >= leastShare.football) return "football";
  return share >= leastShare.sport ? "sport" : "general";
}

/** Whether each of the feed's latest articles was football. */
export async function latestVerdicts(db: Database, sourceUrl: string): Promise<boolean[]> {
  const rows = await db
    .selectFrom("articles")
    .select("football")
    .where("sourceUrl", "=", sourceUrl)
    .orderBy("firstSeenAt", "desc")
    .limit(ARTICLES_WEIGHED)
    .execute();
  return rows.map(({ football }) => football === 1);
}
