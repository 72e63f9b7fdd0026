import { Toast, toast, type ToastItemRenderProps } from "@tamagui/toast/v2";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../button";
import { Pressable } from "../pressable";
import { Column, Row } from "../stack";
import { Text } from "../text";
import { space, type Tone, tones } from "../theme";

export interface ToastOptions {
  tone?: Tone;
  detail?: string;
  onPress?: () => void;
  /** Buttons under the text. */
  actions?: { label: string; onPress: () => void }[];
}

export function addToast(message: string, options: ToastOptions = {}): void {
  const id = toast(message, { data: { ...options } });
  // Tamagui stops its own timers while the stack is spread out, which ours always is.
  setTimeout(() => toast.dismiss(id), options.actions ? 15_000 : options.onPress ? 8000 : 4000);
}

function ToastCard({ toast: shown, index, handleClose }: ToastItemRenderProps): ReactNode {
  const { tone = "success", detail, onPress, actions }: ToastOptions = shown.data ?? {};
  const { fill, text } = tones[tone];
  const closeAnd = (act?: () => void) => (): void => {
    handleClose();
    act?.();
  };
  return (
    <Toast.Item toast={shown} index={index} unstyled>
      <Column
        borderRadius="$box"
        borderWidth={1}
        borderColor={`$${text}`}
        backgroundColor={`$${fill}`}
        boxShadow="0 2px 8px $shadow"
      >
        <Pressable padding="$md" onPress={closeAnd(onPress)}>
          <Text variant="label" color={`$${text}`}>
            {typeof shown.title === "function" ? shown.title() : shown.title}
          </Text>
          {detail ? (
            <Text variant="small" color={`$${text}`}>
              {detail}
            </Text>
          ) : null}
        </Pressable>
        {actions && (
          <Row gap="$sm" padding="$md" paddingTop={0}>
            {actions.map((action) => (
              <Button
                key={action.label}
                flex={1}
                label={action.label}
                onPress={closeAnd(action.onPress)}
              />
            ))}
          </Row>
        )}
      </Column>
    </Toast.Item>
  );
}

/** Toasts come in at the top, where they cover no tab. */
export function ToastStack({ label }: { label: string }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toast position="top-center" expand visibleToasts={3} gap={space.sm}>
      <Toast.Viewport
        label={label}
        maxWidth="94%"
        offset={{ top: insets.top + space.sm, left: space.lg, right: space.lg }}
      >
        <Toast.List renderItem={(item) => <ToastCard {...item} />} />
      </Toast.Viewport>
    </Toast>
  );
}
