import X from "lucide-react-native/icons/x";
import { type ReactNode, useEffect } from "react";
import { KeyboardAvoidingView, Modal, Platform, ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./icon-button";
import { Pressable } from "./pressable";
import { Column, Row } from "./stack";
import { Text } from "./text";
import { COLUMN_WIDTH, space } from "./theme";

interface SheetProps {
  open: boolean;
  title: string;
  closeLabel: string;
  onClose: () => void;
  /** A row of buttons that stays in view while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet(props: SheetProps): ReactNode {
  const { open, title, closeLabel, onClose, footer, children } = props;
  const insets = useSafeAreaInsets();
  // A browser's Back leaves the screen, over which the sheet would stay.
  useEffect(() => {
    if (!open || Platform.OS !== "web") return undefined;
    window.addEventListener("popstate", onClose);
    return () => window.removeEventListener("popstate", onClose);
  }, [open, onClose]);
  if (!open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          justifyContent: "flex-end",
          paddingTop: insets.top + space.xxl,
          pointerEvents: "box-none",
        }}
      >
        <Column
          flexShrink={1}
          alignSelf="center"
          width="100%"
          maxWidth={COLUMN_WIDTH}
          paddingBottom={insets.bottom}
          borderTopLeftRadius="$feature"
          borderTopRightRadius="$feature"
          backgroundColor="$card"
        >
          <Row paddingLeft="$lg" paddingRight="$sm" paddingTop="$sm">
            <Text role="heading" aria-level={2} variant="title" flex={1}>
              {title}
            </Text>
            <IconButton icon={X} label={closeLabel} color="muted" onPress={onClose} />
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ gap: space.md, padding: space.lg, paddingTop: space.sm }}
          >
            {children}
          </ScrollView>
          {footer ? (
            <Row
              gap="$sm"
              paddingHorizontal="$lg"
              paddingVertical="$sm"
              borderTopWidth={1}
              borderColor="$divider"
            >
              {footer}
            </Row>
          ) : null}
        </Column>
      </KeyboardAvoidingView>
      {/* Last, since a browser gives the focus to what comes first. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        position="absolute"
        inset={0}
        zIndex={-1}
        backgroundColor="$scrim"
        pressStyle={{ opacity: 1 }}
        onPress={onClose}
      />
    </Modal>
  );
}
