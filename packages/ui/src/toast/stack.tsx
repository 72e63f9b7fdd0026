import { Toast, toast, type ToastItemRenderProps } from "@tamagui/toast/v2";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Pressable } from "../pressable";
import { Text } from "../text";
import { space, type Tone, tones } from "../theme";

export interface ToastOptions {
  tone?: Tone;
  detail?: string;
  onPress?: () => void;
}

export function addToast(message: string, options: ToastOptions = {}): void {
  const id = toast(message, { data: { ...options } });
  // Tamagui stops its own timers while the stack is spread out, which ours always is.
  setTimeout(() => toast.dismiss(id), options.onPress ? 8000 : 4000);
}

function ToastCard({ toast: shown, index, handleClose }: ToastItemRenderProps): ReactNode {
  const { tone = "success", detail, onPress }: ToastOptions = shown.data ?? {};
  const { fill, text } = tones[tone];
  return (
    <Toast.Item toast={shown} index={index} unstyled>
      <Pressable
        padding="$md"
        borderRadius="$box"
        borderWidth={1}
        borderColor={`$${text}`}
        backgroundColor={`$${fill}`}
        boxShadow="0 2px 8px $shadow"
        onPress={() => {
          handleClose();
          onPress?.();
        }}
      >
        <Text variant="label" color={`$${text}`}>
          {typeof shown.title === "function" ? shown.title() : shown.title}
        </Text>
        {detail ? (
          <Text variant="small" color={`$${text}`}>
            {detail}
          </Text>
        ) : null}
      </Pressable>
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
