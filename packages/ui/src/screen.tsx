import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode, Ref } from "react";
import { RefreshControl, ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CentredColumn, useMargin } from "./centred-column";
import { IconButton } from "./icon-button";
import { useRefresh } from "./refresh";
import { Column, Row } from "./stack";
import { Text } from "./text";
import { space } from "./theme";

export interface Back {
  label: string;
  onPress: () => void;
}

interface HeaderProps {
  title: string;
  /** Given on screens that open above the tabs. */
  back?: Back;
  action?: ReactNode;
  navy?: boolean;
}

function Header({ title, back, action, navy }: HeaderProps): ReactNode {
  const color = navy ? "onNavy" : "color";
  return (
    <Row
      minHeight={56}
      gap="$xs"
      paddingLeft={back ? "$xs" : "$lg"}
      paddingRight="$sm"
      backgroundColor={navy ? "$navy" : undefined}
    >
      {back && <IconButton icon={ChevronLeft} color={color} {...back} />}
      <Text
        role="heading"
        aria-level={1}
        variant={back ? "title" : "heading"}
        color={`$${color}`}
        flex={1}
        numberOfLines={2}
      >
        {title}
      </Text>
      {action}
    </Row>
  );
}

/** A header over content that fills the rest: a `ScrollBody`, or a list that scrolls itself. */
export function Screen({ children, ...header }: HeaderProps & { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Column flex={1} backgroundColor="$background" paddingBottom={header.back ? insets.bottom : 0}>
      <CentredColumn>
        <Header {...header} />
        <Column flex={1}>{children}</Column>
      </CentredColumn>
    </Column>
  );
}

interface ScrollBodyProps {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** A scrolling column with the page's padding and the gap between cards. */
export function ScrollBody({ children, ref }: ScrollBodyProps): ReactNode {
  const margin = useMargin();
  return (
    <Column flex={1} marginHorizontal={-margin}>
      <ScrollView
        ref={ref}
        // Lets a keyboard scroll content that has no control of its own.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        // The refresh control wraps the view, and takes this style to fill the screen.
        style={{ flex: 1 }}
        refreshControl={<RefreshControl {...useRefresh()} />}
        contentContainerStyle={{
          flexGrow: 1,
          gap: space.md,
          paddingHorizontal: margin + space.lg,
          paddingTop: space.sm,
          paddingBottom: space.lg,
        }}
      >
        {children}
      </ScrollView>
    </Column>
  );
}
