import { backoff } from "@football/domain/backoff";
import { DAY, MINUTE, SECOND } from "@football/domain/time";
import { sql } from "kysely";
import type { Context } from "../../../platform/context";
import type { Job } from "../../../platform/jobs/job";
import type { LanguageModel } from "../../tagging/language-model";
import type { ArticleRow } from "../tables";
import type { Pipeline } from "./pipeline";

/** A model that falls behind skips what few will read any more. */
const WORTH_REFINING = DAY;
const LONGEST_REST = 10 * MINUTE;

/** The newest first, and one that the model failed on behind those that it has not seen. */
function findWaiting({ db, now }: Context): Promise<ArticleRow | undefined> {
  return db
    .selectFrom("articles")
    .selectAll()
    .where("firstSeenAt", ">", now() - WORTH_REFINING)
    .where("modelTriesLeft", ">", 0)
    .where("hiddenIn", "is", null)
    .orderBy("modelTriesLeft", "desc")
    .orderBy("publishedAt", "desc")
    .limit(1)
    .executeTakeFirst();
}

/** Has the language model read articles that are already published, so no news waits for it. */
export function createRefineJob(context: Context, model: LanguageModel, pipeline: Pipeline): Job {
  let failures = 0;

  async function noteFailure({ id }: ArticleRow, err: unknown): Promise<void> {
    context.log.warn({ err, articleId: id }, "the language model failed; the embedded tags stand");
    job.interval = backoff(++failures, SECOND, LONGEST_REST);
    await context.db
      .updateTable("articles")
      .set({ modelTriesLeft: sql`${sql.ref("modelTriesLeft")} - 1` })
      .where("id", "=", id)
      .execute();
  }

  const job: Job = {
    name: "refine-articles",
    interval: SECOND,
    async run(signal) {
      for (let row; !signal.aborted && (row = await findWaiting(context));) {
        try {
          await pipeline.refine(row, model, signal);
        } catch (err) {
          if (!signal.aborted) await noteFailure(row, err);
          return;
        }
        failures = 0;
        job.interval = SECOND;
      }
    },
  };
  return job;
}
