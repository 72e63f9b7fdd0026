import { runNamedScript } from "../run-named-script";

await runNamedScript(
  import.meta.url,
  `Usage: npm run -s evaluate -- NAME FILES… [--score]

  tagging CATALOG ARTICLES   teams, players, category, summary and move of each article
  stories CATALOG ARTICLES   which articles cover one story
  moves FOLDER               the move reader's measures on the held-out labels
  rumors FOLDER              the hottest rumors, with their sources
  forecast CSV…              win, draw and win probabilities of each match
  lineups JSONL…             the probable XI of each team and match`,
);
