import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";
import type { ChoiceProps } from "./choice";
import { Icon } from "./icon";
import { Pressable } from "./pressable";
import { Sheet } from "./sheet";
import { Column, Row } from "./stack";
import { Text } from "./text";

interface PickerChipProps<Value extends string> extends ChoiceProps<Value> {
  /** The choice that filters nothing. While it holds, the chip shows the filter's name. */
  anyValue?: Value;
  closeLabel: string;
}

/** A chip that opens its choices in a sheet. */
export function PickerChip<Value extends string>(props: PickerChipProps<Value>): ReactNode {
  const { label, options, value, anyValue, closeLabel, onChange } = props;
  const [open, setOpen] = useState(false);
  const chosenLabel = options.find((option) => option.value === value)?.label ?? "";
  const filtering = anyValue !== undefined && value !== anyValue;
  const color = filtering ? "onAction" : "color";

  function choose(choice: Value): void {
    setOpen(false);
    onChange(choice);
  }

  return (
    <>
      <Pressable
        aria-label={`${label}: ${chosenLabel}`}
        aria-expanded={open}
        onPress={() => setOpen(true)}
      >
        <Row
          minHeight={34}
          gap="$xs"
          paddingLeft="$md"
          paddingRight={10}
          borderRadius="$pill"
          backgroundColor={filtering ? "$action" : "$track"}
        >
          <Text variant="small" weight="semibold" color={`$${color}`}>
            {value === anyValue ? label : chosenLabel}
          </Text>
          <Icon icon={ChevronDown} size={15} color={color} />
        </Row>
      </Pressable>
      <Sheet open={open} title={label} closeLabel={closeLabel} onClose={() => setOpen(false)}>
        <Column role="radiogroup" aria-label={label}>
          {options.map((option) => (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              flexDirection="row"
              alignItems="center"
              gap="$md"
              onPress={() => choose(option.value)}
            >
              <Text flex={1} weight={option.value === value ? "semibold" : "regular"}>
                {option.label}
              </Text>
              {option.value === value && <Icon icon={Check} color="link" />}
            </Pressable>
          ))}
        </Column>
      </Sheet>
    </>
  );
}
