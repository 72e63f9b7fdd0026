import { type Fault, Faults, type FaultScope } from "./scripted/faults";
import { plainPicture } from "./scripted/plain-picture";
import { type PublisherScript, ScriptedPublisher } from "./scripted/scripted-publisher";
import { ScriptedWorld } from "./scripted/scripted-world";
import type { Clock } from "./time";
import { AMPLE_QUOTA, type Quota } from "./wire/provider-reply";
import { feedPath, listen, type StandIn } from "./wire/stand-in-server";
import { WorldData } from "./world/world-to-wire";

export type { ScriptedMatch } from "./scripted/scripted-match";
export type { ScriptedPublisher } from "./scripted/scripted-publisher";
export type { ScriptedTeam } from "./scripted/scripted-team";

export interface ReceivedRequest {
  path: string;
  query: Record<string, string>;
  headers: Record<string, string>;
  at: number;
  /** Absent while the reply is still owed. */
  status?: number;
}

export interface ScriptedStandIn extends StandIn {
  /** The year of every competition's current season. */
  season: number;
  /** Moves every competition on to its next season, which new matches then belong to. */
  rollOver(): void;
  team: ScriptedWorld["addTeam"];
  match: ScriptedWorld["addMatch"];
  withdraw: ScriptedWorld["withdraw"];
  reissue: ScriptedWorld["reissue"];
  standings: ScriptedWorld["setStandings"];
  transfer: ScriptedWorld["addTransfer"];
  /** A publisher to write articles for: the one of that name, or a new one. */
  publisher(this: void, script: PublisherScript): ScriptedPublisher;
  /** Makes the provider fail until `recover`. Publishers have their own `fail`. */
  fail(this: void, fault: Fault, scope?: FaultScope): void;
  recover(this: void): void;
  /** What the provider's headers report. Edit it freely. */
  quota: Quota;
  requests: ReceivedRequest[];
}

/** A provider and publishers that say only what the test tells them to. */
export async function startScriptedStandIn(
  options: { now?: Clock; season?: number } = {},
): Promise<ScriptedStandIn> {
  const { now = Date.now, season = new Date(now()).getUTCFullYear() } = options;
  const world = new ScriptedWorld(now, season);
  const publishers: ScriptedPublisher[] = [];
  const providerFaults = new Faults();
  const requests: ReceivedRequest[] = [];
  const quota = { ...AMPLE_QUOTA };

  const data = new WorldData(world, now);
  const untampered = data.fullFixture;
  data.fullFixture = (id) => {
    const reply = structuredClone(untampered(id));
    if (reply) world.scriptedMatches.get(id)?.tamper?.(reply);
    return reply;
  };

  const standIn = await listen({
    data,
    feeds: publishers,
    quota,
    async intercept(context, next) {
      const { path, raw } = context.req;
      const [query, headers] = [context.req.query(), context.req.header()];
      const request: ReceivedRequest = { path, query, headers, at: now() };
      requests.push(request);
      const publisher = publishers.find(({ slug }) => feedPath(slug) === path);
      const faultyReply = await (publisher?.faults ?? providerFaults).replyTo(raw);
      if (faultyReply) context.res = faultyReply;
      else if (path.endsWith(".png")) context.res = plainPicture();
      else await next();
      request.status = context.res.status;
    },
  });

  world.origin = standIn.providerUrl;

  function publisher(script: PublisherScript): ScriptedPublisher {
    const existing = publishers.find(
      ({ name, language }) => name === script.name && language === script.language,
    );
    if (existing) return existing;
    const added = new ScriptedPublisher(script, `publisher-${publishers.length + 1}`, now);
    publishers.push(added);
    return added;
  }

  return Object.assign(standIn, {
    season,
    rollOver() {
      this.season = ++world.season;
    },
    quota,
    requests,
    publisher,
    team: world.addTeam.bind(world),
    match: world.addMatch.bind(world),
    withdraw: world.withdraw.bind(world),
    reissue: world.reissue.bind(world),
    standings: world.setStandings.bind(world),
    transfer: world.addTransfer.bind(world),
    fail: providerFaults.add.bind(providerFaults),
    recover: providerFaults.clear.bind(providerFaults),
  });
}
