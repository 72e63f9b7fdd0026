import type { ProbablePlayer, ProbableXi } from "@football/domain/api/lineups";
import { byPlace, STARTERS } from "@football/domain/lineup-layout";
import { spotOf } from "@football/domain/pitch-spots";
import type { LineupPlayerReport } from "../../../provider/reports";
import { kitOf } from "../kit";
import type { Prospect } from "../model/chances";
import { pickStarters } from "../model/pick-starters";
import { refOf } from "../play-out";
import { recentLayouts } from "./misfit";
import { idOf, type Outlook, prospectsOf } from "./outlook";
import { placeProbable } from "./place-probable";
import { nearestRival } from "./rivals";

const RECENT_MATCHES = 5;

/** In whole percents, and never a certainty unless he is ruled out. */
const chanceOf = ({ chance, ruledOut }: Prospect): number =>
  ruledOut ? 0 : Math.min(99, Math.max(1, Math.round(100 * chance))) / 100;

function serve(
  player: Omit<LineupPlayerReport, "slot">,
  prospect: Prospect | undefined,
  { photos }: Outlook,
): ProbablePlayer {
  const roles = prospect?.roles.slice(0, RECENT_MATCHES) ?? [];
  return {
    ...refOf(player),
    number: player.number,
    position: prospect?.position ?? player.position,
    photoUrl: photos.get(player.id) ?? null,
    hasPage: photos.has(player.id),
    slot: null,
    doubtful: prospect !== undefined && !prospect.ruledOut && prospect.fitness < 1,
    isNew: roles[0] !== "started",
    recentStarts: roles.filter((role) => role === "started").length,
    chance: prospect ? chanceOf(prospect) : null,
    rival: null,
  };
}

/** Null without a history, or where it does not name eleven who can play. */
export function probableXi(outlook: Outlook): ProbableXi | null {
  const { played, teamId, squad, departed } = outlook;
  const [last] = played;
  if (!last) return null;
  const latest = new Map(
    played.toReversed().flatMap(({ players }) => players.map((p) => [idOf(p), p] as const)),
  );
  const prospects = prospectsOf(outlook, last, [...latest.values()]);
  const picked = pickStarters(prospects);
  if (picked.length < STARTERS) return null;

  const layouts = recentLayouts(played.map(({ sheet }) => sheet));
  const placed = placeProbable(picked, layouts);
  const others = prospects.filter((other) => !picked.includes(other) && !departed.has(other.id));
  const served = (prospect: Prospect): ProbablePlayer =>
    serve(latest.get(prospect.id)!, prospect, outlook);
  const starters = picked.map((starter, index) => {
    const slot = placed && placed.slots[index]!;
    const spot = slot && spotOf(slot, placed.rows);
    const rival = nearestRival({ starter, spot }, others, layouts);
    return {
      ...served(starter),
      slot,
      rival: rival ? { ...refOf(latest.get(rival.id)!), chance: chanceOf(rival) } : null,
    };
  });
  const newcomers = squad.filter(({ id }) => !latest.has(id));
  const dressed = played.filter(({ sheet }) => sheet.kit !== null);
  const alike = dressed.find(({ match }) => (match.homeTeamId === teamId) === outlook.home);
  return {
    teamId,
    formation: placed?.formation ?? null,
    layout: placed ? "pitch" : "list",
    kit: kitOf((alike ?? dressed[0] ?? last).sheet),
    recentMatches: Math.min(RECENT_MATCHES, played.length),
    starters: starters.sort(byPlace),
    reserves: [...others.map(served), ...newcomers.map((each) => serve(each, undefined, outlook))],
  };
}
