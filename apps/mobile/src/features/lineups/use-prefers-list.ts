import { useEffect, useState } from "react";
import { AccessibilityInfo, Platform, useWindowDimensions } from "react-native";

/** Names on the pitch cannot grow with the system's text size, and those in the list can. */
const LARGE_TEXT = 1.3;

export function usePrefersList(): boolean {
  const { fontScale } = useWindowDimensions();
  const [screenReader, setScreenReader] = useState(false);
  useEffect(() => {
    // A browser never tells, and React Native's web build always answers yes.
    if (Platform.OS === "web") return undefined;
    void AccessibilityInfo.isScreenReaderEnabled().then(setScreenReader);
    const listener = AccessibilityInfo.addEventListener("screenReaderChanged", setScreenReader);
    return () => listener.remove();
  }, []);
  return screenReader || fontScale >= LARGE_TEXT;
}
