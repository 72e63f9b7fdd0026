// The only file that imports Reanimated and Gesture Handler, which the web build loads late.
import { type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

interface GrowingFillProps {
  share: number;
  color: string;
  radius: number;
}

export function GrowingFill({ share, color, radius }: GrowingFillProps): ReactNode {
  const shown = useSharedValue(0);
  useEffect(() => shown.set(withTiming(share, { duration: 450 })), [shown, share]);
  const width = useAnimatedStyle(() => ({ width: `${shown.get() * 100}%` }));
  return <Animated.View style={[{ backgroundColor: color, borderRadius: radius }, width]} />;
}

interface SwipeableProps {
  behind: ReactNode;
  onSwipe: () => void;
  children: ReactNode;
}

export function Swipeable({ behind, onSwipe, children }: SwipeableProps): ReactNode {
  return (
    <GestureHandlerRootView style={{}}>
      <ReanimatedSwipeable
        rightThreshold={80}
        renderRightActions={() => behind}
        onSwipeableOpen={onSwipe}
      >
        {children}
      </ReanimatedSwipeable>
    </GestureHandlerRootView>
  );
}
