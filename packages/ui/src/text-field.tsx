import { type ReactNode, useState } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { Icon, type IconShape } from "./icon";
import { Column, Row } from "./stack";
import { fontStack } from "./tamagui-config";
import { Text } from "./text";
import { useColors } from "./theme-provider";

interface TextFieldProps extends Omit<TextInputProps, "style"> {
  label: string;
  /** For a search box, whose icon and placeholder say what it is. */
  labelHidden?: boolean;
  icon?: IconShape;
  hint?: string;
  error?: string;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, labelHidden, icon, hint, error, ...input } = props;
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const restingEdge = error ? "$danger" : "$outline";
  return (
    <Column gap="$xs">
      {!labelHidden && <Text variant="label">{label}</Text>}
      <Row
        gap="$sm"
        paddingLeft="$md"
        borderRadius="$box"
        borderWidth={1}
        borderColor={focused ? "$action" : restingEdge}
        boxShadow={focused ? "0 0 0 1px $action" : undefined}
        backgroundColor="$background"
      >
        {icon && <Icon icon={icon} size={18} color="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: 48,
            color: colors.color,
            fontFamily: fontStack("regular"),
            // Below 16, Safari zooms the page when the field is focused.
            fontSize: 16,
            outlineStyle: "solid",
            outlineWidth: 0,
          }}
          {...input}
        />
      </Row>
      {error ? (
        <Text role="alert" variant="small" color="$danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" muted>
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
