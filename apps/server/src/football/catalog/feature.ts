import { HOUR } from "@football/domain/time";
import type { Context, Feature } from "../../platform/context";
import { notFound } from "../../platform/http/api-error";
import { catalogOf } from "./catalog";
import { readSquad } from "./players";
import { search } from "./search";
import { readCompetitions, supportedId } from "./seasons";
import { readEntrantIds, readTeams } from "./teams";

const catalog = { topics: ["catalog"], maxAge: HOUR } as const;

export function catalogFeature(context: Context): Feature {
  const { db } = context;
  return {
    routes(router) {
      router.cached("GET /competitions", catalog, async () => ({
        items: await readCompetitions(db),
      }));
      router.cached("GET /competitions/:id/teams", catalog, async ({ params }) => ({
        items: await readTeams(db, await readEntrantIds(db, supportedId(params.id))),
      }));
      // Not cached: the ids are a fan's follows.
      router.route("GET /teams", async ({ query }) => {
        const { teams } = await catalogOf(context);
        return { items: query.ids.flatMap((id) => teams.get(id) ?? []) };
      });
      router.cached("GET /teams/:id", catalog, async ({ params }) => {
        const [team] = await readTeams(db, [params.id]);
        if (!team) throw notFound("team");
        return { ...team, squad: await readSquad(db, team.id) };
      });
      router.cached("GET /search", catalog, ({ query }) => search(context, query.q));
    },
  };
}
