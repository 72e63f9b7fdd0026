import type { Rumor } from "@football/domain/api/rumors";
import { HOUR } from "@football/domain/time";
import { catalogOf } from "../../football/catalog/catalog";
import type { Context, Feature } from "../../platform/context";
import { JsonText } from "../../platform/http/reply";
import { Board } from "./board";
import { ledgerOf } from "./ledger";
import { presentRumor } from "./present";
import { pruneRumors } from "./prune";
import { createRumorPages } from "./rumor-page";
import type { Saga } from "./saga";

const MAX_PER_LIST = 20;
const topics = ["rumors", "catalog"] as const;

export function rumorsFeature(context: Context): Feature {
  const { changes, now } = context;
  const readPage = createRumorPages(context);
  const board = changes.derive<Board>(topics, async (previous) => {
    const [catalog, ledger] = await Promise.all([catalogOf(context), ledgerOf(context)]);
    return new Board(catalog, ledger.sagas.values(), now(), previous);
  });

  async function list(sagas: Saga[]): Promise<Rumor[]> {
    const catalog = await catalogOf(context);
    return sagas.slice(0, MAX_PER_LIST).map((saga) => presentRumor(catalog, saga, now()));
  }

  return {
    routes({ route, cached }) {
      // Not cached by URL, which would keep a guest's follows on the server.
      route("GET /rumors", async ({ query }) => new JsonText((await board()).page(query, now())));
      cached("GET /rumors/:id", { topics }, ({ params, query }) =>
        readPage(params.id, query.language),
      );
      cached("GET /teams/:id/rumors", { topics }, async ({ params: { id } }) => {
        const sagas = (await board()).involving("team", id, now());
        return {
          ins: await list(sagas.filter(({ to }) => to.id === id)),
          outs: await list(sagas.filter(({ to }) => to.id !== id)),
        };
      });
      cached("GET /players/:id/rumors", { topics }, async ({ params: { id } }) => ({
        items: await list((await board()).involving("player", id, now())),
      }));
    },
    jobs: () => [{ name: "prune-rumors", interval: HOUR, run: () => pruneRumors(context) }],
  };
}
