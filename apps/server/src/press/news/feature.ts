import { HOUR, SECOND } from "@football/domain/time";
import type { Context, Feature } from "../../platform/context";
import type { Job } from "../../platform/jobs/job";
import { pruneArticles } from "./articles";
import { createFeedReader } from "./feeds/feed-reader";
import { createPipeline, type Pipeline } from "./ingest/pipeline";
import { createPollJob } from "./ingest/poll-job";
import { createRefineJob } from "./ingest/refine-job";
import { addNewsRoutes } from "./routes";

/** A first import changes the catalogue for hours, so retagging rests as long as it has worked. */
function createRetagJob(pipeline: Pipeline): Job {
  const job: Job = {
    name: "retag-articles",
    interval: SECOND,
    async run(signal) {
      job.interval = Math.max(SECOND, await pipeline.retag(signal));
    },
  };
  return job;
}

export function newsFeature(context: Context): Feature {
  return {
    routes: (router) => addNewsRoutes(router, context),
    jobs() {
      const pipeline = createPipeline(context);
      const prune = async (): Promise<void> => {
        pipeline.forgetOldStories();
        await pruneArticles(context);
      };
      const { tagger } = context.settings;
      const model = tagger && { url: tagger.url, name: tagger.model, fetch: context.fetch };
      return [
        createRetagJob(pipeline),
        createPollJob(context, createFeedReader(context.now), pipeline),
        ...(model ? [createRefineJob(context, model, pipeline)] : []),
        { name: "prune-articles", interval: HOUR, run: prune },
      ];
    },
  };
}
