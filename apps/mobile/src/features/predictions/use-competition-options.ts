import { supportedCompetitions } from "@football/domain/competitions";
import type { SelectOption } from "@football/ui/select";
import { useNames } from "../../i18n/use-names";

export function useCompetitionOptions(): SelectOption[] {
  const names = useNames();
  return supportedCompetitions.map(({ id }) => ({
    value: id,
    label: names.competition(id),
    note: names.competitionCountry(id),
  }));
}
