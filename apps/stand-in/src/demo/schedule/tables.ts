import { otherSide, type Side, SIDES, type TableRow, type Tally } from "../../world/model";
import type { Club } from "../clubs/club";
import type { Genesis } from "../dice";
import { sortedBy } from "../lookup";
import { playOut, scoreAt } from "../play/outcome";
import type { Fixture } from "./fixture";

export type ClubRow = TableRow & Record<Side, Tally> & { team: Club };

const RESULTS = {
  win: { points: 3, letter: "W" },
  draw: { points: 1, letter: "D" },
  lose: { points: 0, letter: "L" },
};
const BLANK = { win: 0, draw: 0, lose: 0, goalsFor: 0, goalsAgainst: 0 };

function blankRow(team: Club): ClubRow {
  return { team, ...BLANK, points: 0, home: { ...BLANK }, away: { ...BLANK } };
}

const difference = (row: TableRow): number => row.goalsFor - row.goalsAgainst;

/** The table of these clubs once the given matches have been played. */
export function rankClubs(genesis: Genesis, clubs: Club[], played: Fixture[]): ClubRow[] {
  const rows = new Map(clubs.map((team): [Club, ClubRow] => [team, blankRow(team)]));
  const theirs = played.filter(({ home }) => rows.has(home));
  for (const fixture of sortedBy(theirs, ({ kickoff }) => kickoff)) {
    const score = scoreAt(playOut(genesis, fixture), Infinity);
    for (const side of SIDES) {
      const row = rows.get(fixture[side]);
      if (!row) continue;
      const [scored, conceded] = [score[side], score[otherSide(side)]];
      const result = scored > conceded ? "win" : scored < conceded ? "lose" : "draw";
      for (const tally of [row, row[side]]) {
        tally[result] += 1;
        tally.goalsFor += scored;
        tally.goalsAgainst += conceded;
      }
      row.points += RESULTS[result].points;
      row.form = (RESULTS[result].letter + (row.form ?? "")).slice(0, 5);
    }
  }
  return [...rows.values()].sort(
    (a, b) => b.points - a.points || difference(b) - difference(a) || b.goalsFor - a.goalsFor,
  );
}
