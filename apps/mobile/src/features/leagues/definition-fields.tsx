import {
  isLeagueName,
  type LeagueStart,
  leagueStarts,
  MAX_LEAGUE_NAME_LENGTH,
  MIN_LEAGUE_NAME_LENGTH,
  tidyLeagueName,
} from "@football/domain/league-rules";
import { Icon } from "@football/ui/icon";
import { type Option, optionLine, OptionText } from "@football/ui/option-sheet";
import { Pressable } from "@football/ui/pressable";
import { Select } from "@football/ui/select";
import { spokenAs } from "@football/ui/spoken";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { TextField } from "@football/ui/text-field";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format";
import { useCompetitionOptions } from "../predictions/use-competition-options";
import { useCompetitionsLine } from "./league-words";

const nameLimits = { min: MIN_LEAGUE_NAME_LENGTH, max: MAX_LEAGUE_NAME_LENGTH };

export interface Definition {
  name: string;
  /** Empty for all. */
  competitionIds: string[];
  /** A `LeagueStart`, or the time that the league has now. */
  startsAt: string;
}

export function isComplete({ name }: Definition): boolean {
  return isLeagueName(tidyLeagueName(name));
}

function CheckLine(props: { option: Option; checked: boolean; onPress: () => void }): ReactNode {
  const { option, checked, onPress } = props;
  return (
    <Pressable {...optionLine} role="checkbox" aria-checked={checked} onPress={onPress}>
      <Icon icon={checked ? SquareCheck : Square} color={checked ? "link" : "muted"} />
      <OptionText label={option.label} note={option.note} />
    </Pressable>
  );
}

function CompetitionsField(props: { ids: string[]; onChange: (ids: string[]) => void }): ReactNode {
  const { ids, onChange } = props;
  const { t } = useTranslation("leagues");
  const options = useCompetitionOptions();
  const summary = useCompetitionsLine()(ids.length > 0 ? ids : null);
  const [open, setOpen] = useState(false);
  const toggle = (id: string): void =>
    onChange(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]);
  return (
    <Column gap="$xs">
      <Text variant="label">{t("create.competitions")}</Text>
      <Column borderWidth={1} borderColor="$outline" borderRadius="$box">
        <Pressable
          {...optionLine}
          {...spokenAs(`${t("create.competitions")}: ${summary}`)}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
        >
          <OptionText label={summary} />
          <Icon icon={open ? ChevronUp : ChevronDown} size={18} color="muted" />
        </Pressable>
        {open && (
          <Column borderTopWidth={1} borderColor="$divider">
            <CheckLine
              option={{ value: "", label: t("allMatches") }}
              checked={ids.length === 0}
              onPress={() => onChange([])}
            />
            {options.map((option) => (
              <CheckLine
                key={option.value}
                option={option}
                checked={ids.includes(option.value)}
                onPress={() => toggle(option.value)}
              />
            ))}
          </Column>
        )}
      </Column>
      <Text variant="small" muted>
        {ids.length === 1 ? t("create.byMatchday") : t("create.byWeek")}
      </Text>
    </Column>
  );
}

interface DefinitionFieldsProps {
  value: Definition;
  /** The start that an existing league has. */
  since?: string | null;
  /** Whether a wrong name is pointed out yet. */
  tried: boolean;
  onChange: (change: Partial<Definition>) => void;
  onSubmit: () => void;
}

/** What an owner decides: the name, the competitions and the start. */
export function DefinitionFields(props: DefinitionFieldsProps): ReactNode {
  const { value, since, tried, onChange, onSubmit } = props;
  const { t } = useTranslation(["leagues", "common"]);
  const format = useFormat();
  const starts: Option[] = leagueStarts.map((start) => ({
    value: start,
    label: t(`start.${start}`),
  }));
  if (since) {
    starts.unshift({ value: since, label: t("start.since", { date: format.shortDate(since) }) });
  }
  const chosen: LeagueStart | undefined = leagueStarts.find((start) => start === value.startsAt);
  return (
    <>
      <TextField
        label={t("create.name")}
        value={value.name}
        error={tried && !isComplete(value) ? t("create.nameRule", nameLimits) : undefined}
        onChangeText={(name) => onChange({ name })}
        onSubmitEditing={onSubmit}
      />
      <CompetitionsField
        ids={value.competitionIds}
        onChange={(competitionIds) => onChange({ competitionIds })}
      />
      <Column gap="$xs">
        <Text variant="label">{t("start.label")}</Text>
        <Select
          label={t("start.label")}
          closeLabel={t("common:close")}
          options={starts}
          value={value.startsAt}
          onChange={(startsAt) => onChange({ startsAt })}
        />
        {chosen && (
          <Text variant="small" muted>
            {t(`start.hint.${chosen}`)}
          </Text>
        )}
      </Column>
    </>
  );
}
