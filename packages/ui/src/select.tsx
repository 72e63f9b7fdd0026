import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";
import { Icon } from "./icon";
import { Pressable } from "./pressable";
import { Sheet } from "./sheet";
import { spokenAs } from "./spoken";
import { Column } from "./stack";
import { Text } from "./text";

export interface SelectOption {
  value: string;
  label: string;
  /** Grey, after the label. */
  note?: string;
}

interface SelectProps {
  label: string;
  closeLabel: string;
  options: readonly SelectOption[];
  value: string | undefined;
  onChange: (value: string) => void;
}

const line = {
  flexDirection: "row",
  alignItems: "center",
  gap: "$sm",
  paddingHorizontal: "$md",
  paddingVertical: "$xs",
  borderRadius: "$box",
} as const;

function OptionText({ label, note }: Omit<SelectOption, "value">): ReactNode {
  return (
    <Text variant="label" flex={1}>
      {label}
      {note ? <Text variant="caption" muted>{` · ${note}`}</Text> : null}
    </Text>
  );
}

/** One choice from a list that is too long for chips. It opens in a sheet. */
export function Select({ label, closeLabel, options, value, onChange }: SelectProps): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Pressable
        {...line}
        {...spokenAs(chosen ? `${label}: ${chosen.label}` : label)}
        aria-expanded={open}
        borderWidth={1}
        borderColor="$outline"
        onPress={() => setOpen(true)}
      >
        <OptionText label={chosen?.label ?? label} note={chosen?.note} />
        <Icon icon={ChevronDown} size={18} color="muted" />
      </Pressable>
      <Sheet open={open} title={label} closeLabel={closeLabel} onClose={() => setOpen(false)}>
        <Column role="radiogroup" aria-label={label}>
          {options.map((option) => (
            <Pressable
              key={option.value}
              {...line}
              role="radio"
              aria-checked={option === chosen}
              backgroundColor={option === chosen ? "$infoFill" : "transparent"}
              onPress={() => {
                setOpen(false);
                onChange(option.value);
              }}
            >
              <OptionText {...option} />
              {option === chosen && <Icon icon={Check} size={18} color="info" />}
            </Pressable>
          ))}
        </Column>
      </Sheet>
    </>
  );
}
