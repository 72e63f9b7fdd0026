import type { Kit, Shirt } from "@football/domain/api/lineups";
import type { KitReport, LineupReport } from "../../provider/reports";

function shirtOf(report: KitReport | null): Shirt | null {
  return report && { colour: report.shirt, numberColour: report.number };
}

export function kitOf(sheet: LineupReport): Kit {
  return { outfield: shirtOf(sheet.kit), goalkeeper: shirtOf(sheet.goalkeeperKit) };
}
