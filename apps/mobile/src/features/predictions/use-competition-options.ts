import { supportedCompetitions } from "@football/domain/competitions";
import type { Option } from "@football/ui/option-sheet";
import { useNames } from "../../i18n/use-names";

export function useCompetitionOptions(): Option[] {
  const names = useNames();
  return supportedCompetitions.map(({ id }) => ({
    value: id,
    label: names.competition(id),
    note: names.competitionCountry(id),
  }));
}
