import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { Icon } from "./icon";
import { Pressable } from "./pressable";
import { Sheet } from "./sheet";
import { Column } from "./stack";
import { Text } from "./text";

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  /** Grey, after the label. */
  note?: string;
}

export interface OptionListProps<Value extends string> {
  label: string;
  closeLabel: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export const optionLine = {
  flexDirection: "row",
  alignItems: "center",
  gap: "$sm",
  paddingHorizontal: "$md",
  paddingVertical: "$xs",
  borderRadius: "$box",
} as const;

export function OptionText({ label, note }: Omit<Option, "value">): ReactNode {
  return (
    <Text variant="label" flex={1}>
      {label}
      {note ? <Text variant="caption" muted>{` · ${note}`}</Text> : null}
    </Text>
  );
}

interface OptionSheetProps<Value extends string> extends OptionListProps<Value> {
  open: boolean;
  onClose: () => void;
}

/** A list to choose one option from, which closes on the choice. */
export function OptionSheet<Value extends string>(props: OptionSheetProps<Value>): ReactNode {
  const { open, label, closeLabel, options, value, onChange, onClose } = props;
  return (
    <Sheet open={open} title={label} closeLabel={closeLabel} onClose={onClose}>
      <Column role="radiogroup" aria-label={label}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Pressable
              key={option.value}
              {...optionLine}
              role="radio"
              aria-checked={chosen}
              backgroundColor={chosen ? "$infoFill" : "transparent"}
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
            >
              <OptionText {...option} />
              {chosen && <Icon icon={Check} size={18} color="info" />}
            </Pressable>
          );
        })}
      </Column>
    </Sheet>
  );
}
