import type { Phrasebook } from "./phrasebook";

const wordings: Phrasebook["wordings"] = {
  preview: {
    titles: `{club} v {other}: team news and what to watch for
      {coach} wants a fast start from {club} against {other}
      {club} look to {surname} as {other} come to town
      Three battles that will decide {club} against {other}
      {other} face a stern test at {club}`,
    leads: `{club} host {other} at {venue} {competition}, with {player} expected to lead the attack.
      {other} travel to face {club} {competition} knowing that they must keep {player} quiet.
      {coach} has a selection puzzle to solve before {club} meet {other} {competition}.`,
    followUps: `"We respect them, but this is our ground," the coach said after training.
      The midfield contest is likely to set the tone.
      A full house is expected for kick-off.`,
  },
  lineups: {
    titles: `{surname} starts as {club} name their side to face {other}
      Confirmed line-ups: {club} go with a {formation} against {other}
      {coach} picks {surname} in {club} attack for {other} clash`,
    leads: `{player} is in the {club} starting eleven for the match against {other} {competition}.
      {coach} has set {club} up in a {formation} against {other}, with {player} in attack.`,
    followUps: `Both teams are out warming up.
      Kick-off is less than an hour away.`,
  },
  opener: {
    titles: `{surname} gives {club} the lead against {other}
      Live: {club} strike first against {other}
      {other} fall behind to {surname} opener for {club}`,
    leads: `{player} opened the scoring for {club} against {other} in minute {minute}.
      {club} drew first blood against {other} {competition} through {player}.`,
    followUps: `It came from the first real chance of the match.
      {coach} punched the air on the touchline.`,
  },
  win: {
    titles: `{surname} on target as {club} beat {other} {score}
      {club} see off {other} thanks to {surname} strike
      {surname} makes the difference for {club} against {other}
      {club} too sharp for {other} in {score} win
      {other} undone by {surname} as {club} claim victory
      Hard-working {club} get the job done against {other}`,
    leads: `{player} scored in minute {minute} as {club} beat {other} {score} {competition}.
      {club} were {score} winners over {other} at {venue}, with {player} getting the goal that mattered.
      A goal from {player} set {club} on their way to a {score} victory against {other} {competition}.`,
    followUps: `{coach}'s side defended their lead with few alarms.
      {other} pushed late on but lacked a final ball.
      It was a performance built on patience rather than flair.`,
  },
  rout: {
    titles: `Ruthless {club} thrash {other} {score}
      {club} run riot against sorry {other}
      {other} swept aside as {club} turn on the style
      {surname} sparks {club} rout of {other}`,
    leads: `{club} overwhelmed {other} {score} {competition}, with {player} among the scorers.
      {other} had no answer at {venue} as {player} helped {club} to a {score} win.`,
    followUps: `{coach} called it the best display of the season.
      The margin could have been wider still.
      The contest was over long before the final whistle.`,
  },
  lateWin: {
    titles: `{surname} strikes late as {club} snatch win over {other}
      Late drama as {club} break {other} hearts
      {club} leave it late to sink {other}
      {surname} the hero with last-gasp {club} winner against {other}`,
    leads: `{player} scored in the closing minutes to give {club} a {score} win over {other} {competition}.
      {other} were minutes from a draw at {venue} when {player} made it {score} to {club}.`,
    followUps: `The whole bench ran down the touchline to celebrate.
      "This team never stops believing," said {coach}.`,
  },
  comeback: {
    titles: `{club} fight back to beat {other} {score}
      {surname} completes {club} comeback against {other}
      {other} throw away lead as {club} turn it around
      {club} show their character to overturn {other}`,
    leads: `{club} came from behind to beat {other} {score} {competition}, {player} scoring the decisive goal.
      {other} struck first at {venue}, but {player} turned the match for {club} in minute {minute}.`,
    followUps: `{coach} praised his players for keeping their heads.
      The momentum never swung back.`,
  },
  brace: {
    titles: `{surname} scores twice as {club} beat {other}
      {surname} double fires {club} past {other}
      Two-goal {surname} too hot for {other} in {club} win
      {club} {score} {other}: {surname} steals the show`,
    leads: `{player} scored twice as {club} beat {other} {score} {competition}.
      Two goals from {player} carried {club} to a {score} win over {other} at {venue}.`,
    followUps: `The {position} was applauded off at full time.
      "He makes it look simple," said {coach}.`,
  },
  draw: {
    titles: `{surname} earns {club} a {score} draw with {other}
      {club} and {other} share the points
      {other} pegged back by {club} in {score} draw
      Honours even between {club} and {other} after {surname} equaliser
      {surname} rescues a point for {club} against {other}`,
    leads: `{player} equalised in minute {minute} as {club} drew {score} with {other} {competition}.
      {other} could not hold their lead at {venue}, where {player} made it {score} for {club}.`,
    followUps: `Both sides had chances to win it.
      {coach} said that a point was a fair result.`,
  },
  goalless: {
    titles: `{club} held to goalless draw by {other}
      Stalemate between {club} and {other}
      {other} frustrate {club} in 0-0 draw`,
    leads: `{club} and {other} cancelled each other out in a 0-0 draw {competition}.
      {player} went closest for {club}, but {other} held firm for a goalless draw at {venue}.`,
    followUps: `Clear chances were few at either end.
      {coach} admitted that his side had lacked ideas.`,
  },
  praise: {
    titles: `{coach} hails "complete" {surname} after {club} win
      {club} player ratings: {surname} stands out against {other}
      "He gives us something different": {coach} on {club}'s {surname}
      {surname} says there is more to come from {club}`,
    leads: `{club} coach {coach} singled out {player} after the {score} win over {other}.
      {player} was the pick of the {club} side that beat {other} {competition}.`,
    followUps: `"Nobody trains harder, and you see it on match day," the coach said.
      The {position} insists that the team is only getting started.`,
  },
  inquest: {
    titles: `{coach} demands a response after {club} lose to {other}
      What went wrong for {club} against {other}?
      "Not good enough": {surname} fronts up after {club} defeat`,
    leads: `{club} are looking for answers after a {score} defeat by {other} {competition}.
      {player} admitted that {club} fell short of their standards in losing {score} to {other}.`,
    followUps: `{coach} is considering changes for the next match.
      The squad were called in for extra video work.`,
  },
  injury: {
    titles: `{club} lose {surname} for {weeks} weeks with {ailment} injury
      Injury blow for {club} as {surname} is ruled out
      {surname} faces spell on the sidelines, {club} confirm
      {club} count the cost of {surname}'s {ailment} injury`,
    leads: `{club} {position} {player} will be out for about {weeks} weeks with an injury to his {ailment}.
      Scans have confirmed that {player} injured his {ailment} in {club} training.`,
    followUps: `He will not need surgery.
      {coach} says that the recovery will not be rushed.`,
  },
  renewal: {
    titles: `{surname} extends {club} contract until {year}
      {club} tie down {surname} with contract extension
      "This is home": {surname} renews with {club}`,
    leads: `{player} has extended his contract with {club} until {year}.
      {club} have renewed the contract of {position} {player}, who stays until {year}.`,
    followUps: `{coach} described him as central to his plans.
      "I never thought about being anywhere else," he said.`,
  },
  analysis: {
    titles: `Analysis: how {surname} makes {club} tick
      The small tactical tweak behind {club}'s new pressing game
      Why {coach} is building {club} around {surname}
      Inside {club}'s training ground: "The details decide everything"`,
    leads: `{coach} has given {player} a freer role at {club}, and opponents are struggling to track him.
      {club} now win the ball higher up the pitch, and {player} is usually the first to receive it.`,
    followUps: `We look at the patterns behind the change.
      The question is whether it holds up against the best.`,
  },
  prospect: {
    titles: `Meet {player}, the teenager everyone at {club} is talking about
      {club} youngster {surname} pushes for first-team chance
      {coach} urges patience with {club} prospect {surname}`,
    leads: `{player} has been training with the {club} first team and has not looked out of place.
      The {club} academy believes that {player} is its best {position} in years.`,
    followUps: `"His time will come, and soon," said {coach}.
      Team-mates speak of a rare calm in front of goal.`,
  },
  interest: {
    titles: `{other} interested in signing {club} {position} {player}
      {other} target move for {player}
      {player} linked with {other} transfer
      {other} keen on {club} star {player}`,
    leads: `{other} are interested in signing {player} from {club}, who value him at €{fee}m.
      {other} are monitoring {club} {position} {player} ahead of a possible transfer.`,
    followUps: `Scouts have watched him several times this season.
      He is one of three names on the shortlist.`,
  },
  talks: {
    titles: `{other} open talks to sign {player} from {club}
      {other} in talks with {club} over {player} transfer
      {player} in negotiations over move to {other}
      {other} step up talks for {player}`,
    leads: `{other} have opened talks with {club} over the transfer of {player}.
      {other} are in negotiations to sign {player} from {club} for about €{fee}m.`,
    followUps: `The clubs are still apart on the structure of payments.
      The {position} is open to the move.`,
  },
  bid: {
    titles: `{other} make €{fee}m bid for {player}
      {other} submit offer for {club} {position} {player}
      {club} receive €{fee}m bid from {other} for {player}
      {other} table bid to sign {player}`,
    leads: `{other} have made a €{fee}m bid to sign {player} from {club}.
      {other} have submitted an offer worth €{fee}m for {club} {position} {player}.`,
    followUps: `An answer is due within days.
      The offer includes bonuses tied to appearances.`,
  },
  agreed: {
    titles: `{other} agree €{fee}m deal to sign {player}
      {player} set for {other} medical after fee agreed
      {other} reach agreement with {club} for {player}
      Deal agreed: {player} to join {other}`,
    leads: `{other} have agreed a €{fee}m fee with {club} for {player}.
      {player} is set to join {other} after a €{fee}m deal was agreed with {club}.`,
    followUps: `A medical is booked for this week.
      Personal terms are already in place.`,
  },
  official: {
    titles: `Official: {other} sign {player} from {club}
      {player} completes €{fee}m move to {other}
      {other} confirm signing of {player}
      {player} joins {other} from {club}`,
    leads: `{other} have completed the signing of {player} from {club} for €{fee}m.
      {player} has joined {other} from {club} in a €{fee}m transfer, the clubs announced.`,
    followUps: `"I cannot wait to get started," the {position} said.
      He will train with his new team-mates tomorrow.`,
  },
  denied: {
    titles: `{other} rule out move for {player}
      {other} deny plans to sign {player}
      {player} transfer to {other} is off
      {other} pull out of race to sign {player}`,
    leads: `{other} have ruled out a move for {club} {position} {player}.
      {other} will not sign {player} from {club} and have ended their pursuit.`,
    followUps: `The asking price proved too high.
      Attention now turns to other positions.`,
  },
};

export const ENGLISH: Phrasebook = {
  language: "en",
  markets: ["England", "Scotland"],
  wordings,
  competitions: {
    2: "in the Champions League",
    3: "in the Europa League",
    11: "in the Copa Sudamericana",
    531: "in the Super Cup",
    39: "in the Premier League",
    140: "in LaLiga",
    135: "in Serie A",
    61: "in Ligue 1",
    78: "in the Bundesliga",
    88: "in the Eredivisie",
  },
  otherLeague: "in the league",
  ailments: {
    Hamstring: "hamstring",
    Knee: "knee",
    Ankle: "ankle",
    Calf: "calf",
    Groin: "groin",
    Shoulder: "shoulder",
  },
  positions: {
    Goalkeeper: "goalkeeper",
    Defender: "defender",
    Midfielder: "midfielder",
    Attacker: "forward",
  },
  notice: "Demo data. This publisher, its story and the people in it are invented.",
};
