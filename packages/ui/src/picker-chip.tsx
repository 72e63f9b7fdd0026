import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";
import { Icon } from "./icon";
import { type OptionListProps, OptionSheet } from "./option-sheet";
import { Pressable } from "./pressable";
import { Row } from "./stack";
import { Text } from "./text";

interface PickerChipProps<Value extends string> extends OptionListProps<Value> {
  /** The choice that filters nothing. While it holds, the chip shows the filter's name. */
  anyValue?: Value;
}

/** A chip that opens its choices in a sheet. */
export function PickerChip<Value extends string>({
  anyValue,
  ...list
}: PickerChipProps<Value>): ReactNode {
  const { label, options, value } = list;
  const [open, setOpen] = useState(false);
  const chosenLabel = options.find((option) => option.value === value)?.label ?? "";
  const filtering = anyValue !== undefined && value !== anyValue;
  const color = filtering ? "onAction" : "color";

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
      <OptionSheet {...list} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
