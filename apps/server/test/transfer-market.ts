import type { Language } from "@football/domain/languages";
import { importAll } from "./match-day";
import { newsroom } from "./newsroom";
import type { TestServer } from "./test-server";

const papers = {
  en: "Evening Courier",
  es: "Diario del Balón",
  pt: "Folha da Bola",
  fr: "Gazette du Ballon",
};

/** Three imported clubs, two Porto players, and a publisher in each language. */
export async function transferMarket(server: TestServer) {
  const { standIn } = server;
  const porto = standIn.team({ id: 212, name: "FC Porto", country: "Portugal", competition: 94 });
  const arsenal = standIn.team({ id: 42, name: "Arsenal", competition: 39 });
  const juventus = standIn.team({ id: 496, name: "Juventus", country: "Italy", competition: 135 });
  const valadim = porto.addPlayer({ firstname: "Tiago", lastname: "Valadim" });
  const quaresmo = porto.addPlayer({ firstname: "Nuno", lastname: "Quaresmo" });
  const news = newsroom(server);
  await importAll(server);
  let count = 0;

  return {
    porto,
    arsenal,
    juventus,
    valadim,
    quaresmo,
    poll: () => news.poll(),

    /** Publishes an article and has the server read it. Gives its address. */
    report: async (language: Language, title: string) => {
      const url = `https://news.example/${++count}`;
      news.publisher(papers[language], language).publish({ title, url });
      await news.poll();
      return url;
    },
  };
}
