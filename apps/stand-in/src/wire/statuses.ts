const STATUS_NAMES: Record<string, string> = {
  TBD: "Time to be defined",
  NS: "Not Started",
  "1H": "First Half",
  HT: "Halftime",
  "2H": "Second Half",
  ET: "Extra Time",
  BT: "Break Time",
  P: "Penalty In Progress",
  LIVE: "In Progress",
  INT: "Match Interrupted",
  SUSP: "Match Suspended",
  FT: "Match Finished",
  AET: "Match Finished",
  PEN: "Match Finished",
  PST: "Match Postponed",
  CANC: "Match Cancelled",
  ABD: "Match Abandoned",
  AWD: "Technical loss",
  WO: "Walkover",
};

const IN_PLAY = new Set(["1H", "HT", "2H", "ET", "BT", "P", "LIVE", "INT", "SUSP"]);
const FINISHED = new Set(["FT", "AET", "PEN"]);

export const statusName = (status: string): string => STATUS_NAMES[status] ?? status;
export const isInPlay = (status: string): boolean => IN_PLAY.has(status);
export const isFinished = (status: string): boolean => FINISHED.has(status);
