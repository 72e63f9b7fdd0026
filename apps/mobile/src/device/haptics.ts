import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

// A device without a haptic engine refuses, which is no failure.
const ignore = (): void => {};

export function feelTick(): void {
  selectionAsync().catch(ignore);
}

export function feelSuccess(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignore);
}
