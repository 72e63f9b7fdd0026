import { setMaxListeners } from "node:events";
import { DAY, isoTime } from "@football/domain/time";
import { createMetrics } from "../../platform/metrics";
import type { Settings } from "../../platform/settings";
import { connect, type Get } from "../../provider/connection";
import { Pace } from "../../provider/pace";
import { Provider } from "../../provider/provider";
import type { AccountReport } from "../../provider/wire/account";
import { ProviderError } from "../../provider/wire/envelope";
import { checkCompetitions } from "./competition-check";
import { about, type Finding } from "./finding";
import { adviceFor } from "./provider-advice";
import { ReplyKeeper } from "./reply-keeper";

/** What polling takes on a busy Saturday, at its slowest that still counts as live. */
const BUSY_DAY_CALLS = 6550;
const COMFORTABLE_CALLS = 30_000;
const RENEWAL_NOTICE = 7 * DAY;

function judgePlan({ plan, active, endsAt, dayLimit }: AccountReport, now: number): Finding {
  const { ok, warning, fault } = about("Provider's plan");
  const terms = `${plan}, ${dayLimit} calls a day`;
  if (!active) return fault(`${plan} is not active. Renew it in the provider's dashboard.`);
  if (dayLimit < BUSY_DAY_CALLS) {
    return fault(`${terms}. A busy day takes about ${BUSY_DAY_CALLS}: take Ultra.`);
  }
  if (endsAt !== null && endsAt - now < RENEWAL_NOTICE) {
    return warning(`${terms}, ends on ${isoTime(endsAt).slice(0, 10)}. Renew it.`);
  }
  return dayLimit < COMFORTABLE_CALLS
    ? warning(
        `${terms}. Scores will be polled less often, and a busy day leaves little to spare. Ultra has room.`,
      )
    : ok(terms);
}

function judgeQuota(pace: Pace): Finding {
  const { ok, warning, fault } = about("Provider's quota");
  const { state, remaining } = pace.quota;
  const left = `${remaining} calls left until midnight UTC`;
  if (state === "spent") return fault("spent until midnight UTC. Wait, or raise the plan.");
  return state === "low"
    ? warning(`${left}: too few for live scores. Wait, or raise the plan.`)
    : ok(left);
}

async function checkAccount(provider: Provider, pace: Pace): Promise<Finding[]> {
  const { ok, warning, fault } = about("Provider's key");
  try {
    const account = await provider.account();
    pace.learn(account);
    return [ok("accepted"), judgePlan(account, Date.now()), judgeQuota(pace)];
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    // A reply of some kind leaves the other requests worth trying.
    return [
      error.kind === "request"
        ? warning(`the plan is unknown. ${error.message}`)
        : fault(adviceFor(error)),
    ];
  }
}

async function saveUnreadable(keeper: ReplyKeeper, folder: string): Promise<Finding[]> {
  const paths = await keeper.saveUnreadable(folder);
  const message = `could not read all of ${paths.join(", ")}. Saved in ${folder}, without the key, for replay.`;
  return paths.length > 0 ? [about("Provider's replies").warning(message)] : [];
}

export async function checkProvider(settings: Settings, saveFolder: string): Promise<Finding[]> {
  if (!settings.provider.key) {
    return [
      about("Provider's key").fault("PROVIDER_KEY is not set, so the server would be the demo."),
    ];
  }
  const keeper = new ReplyKeeper(settings.provider);
  const pace = new Pace(settings.provider.pollInterval, Date.now);
  const connection = connect({ settings, fetch: keeper.fetch, metrics: createMetrics() }, pace);
  const get: Get = (path, signal) =>
    connection(path, signal).catch((error: unknown) => {
      if (error instanceof ProviderError && !error.refusal) keeper.markUnreadable(path);
      throw error;
    });
  const { signal } = new AbortController();
  setMaxListeners(0, signal);
  const provider = new Provider(get, signal, {
    onUnreadable: ({ path }) => keeper.markUnreadable(path),
  });

  const account = await checkAccount(provider, pace);
  if (account.some(({ verdict }) => verdict === "fault")) return account;
  const competitions = await checkCompetitions(provider);
  return [...account, ...competitions, ...(await saveUnreadable(keeper, saveFolder))];
}
