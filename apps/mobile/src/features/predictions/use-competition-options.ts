import type { Option } from "@football/ui/option-sheet";
import { competitionsFor } from "@football/domain/competitions";
import { useLocale } from "../../i18n/use-locale";
import { useNames } from "../../i18n/use-names";

export function useCompetitionOptions(): Option[] {
  const names = useNames();
  return competitionsFor(useLocale()).map(({ id }) => ({
    value: id,
    label: names.competition(id),
    note: names.competitionCountry(id),
  }));
}
