import { runNamedScript } from "../run-named-script";

await runNamedScript(
  import.meta.url,
  "Usage: npm run train -- tagging|moves|lineups|forecast FILES…",
);
