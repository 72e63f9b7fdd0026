import { type RefObject, useLayoutEffect, useRef } from "react";
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from "react-native";

interface TabScroll {
  page: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  header: { onLayout: (event: LayoutChangeEvent) => void };
}

/** Opens each tab at its start. A header that was scrolled away stays so, and the tabs hold still. */
export function useTabScroll(tab: string): TabScroll {
  const ref = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  const headerHeight = useRef(0);
  useLayoutEffect(() => {
    if (scrolled.current <= headerHeight.current) return;
    ref.current?.scrollTo({ y: headerHeight.current, animated: false });
  }, [tab]);
  return {
    page: {
      ref,
      scrollEventThrottle: 100,
      onScroll: ({ nativeEvent }) => void (scrolled.current = nativeEvent.contentOffset.y),
    },
    header: {
      onLayout: ({ nativeEvent }) => void (headerHeight.current = nativeEvent.layout.height),
    },
  };
}
