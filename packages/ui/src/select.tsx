import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";
import { Icon } from "./icon";
import { optionLine, type OptionListProps, OptionSheet, OptionText } from "./option-sheet";
import { Pressable } from "./pressable";
import { spokenAs } from "./spoken";

/** One choice from a list that is too long for chips. It opens in a sheet. */
export function Select(list: OptionListProps<string>): ReactNode {
  const { label, options, value } = list;
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Pressable
        {...optionLine}
        {...spokenAs(chosen ? `${label}: ${chosen.label}` : label)}
        aria-expanded={open}
        borderWidth={1}
        borderColor="$outline"
        onPress={() => setOpen(true)}
      >
        <OptionText label={chosen?.label ?? label} note={chosen?.note} />
        <Icon icon={ChevronDown} size={18} color="muted" />
      </Pressable>
      <OptionSheet {...list} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
