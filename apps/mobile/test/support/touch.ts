import { act } from "expo-router/testing-library";
import type { ReactTestInstance } from "react-test-renderer";

type Measured = (...box: number[]) => void;

/**
 * Puts a finger on the middle of a control of 200 by 44 points, moves it down and lifts it, with
 * the events that a phone sends. `fireEvent.press` would call `onPress` without asking the control.
 */
export async function touchAndMove({ props }: ReactTestInstance, distance: number) {
  const target = { measure: (report: Measured) => report(0, 0, 200, 44, 0, 0) };
  const at = (pageY: number) => ({
    persist() {},
    currentTarget: target,
    nativeEvent: { pageX: 100, pageY },
  });
  await act(async () => {
    if (!props.onStartShouldSetResponder(at(22))) return;
    props.onResponderGrant(at(22));
    await jest.advanceTimersByTimeAsync(100);
    props.onResponderMove?.(at(22 + distance));
    props.onResponderRelease(at(22 + distance));
    await jest.advanceTimersByTimeAsync(200);
  });
}
