import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
  selectionAsync,
} from 'expo-haptics';

export type Feel = 'press' | 'select' | 'success';

const play: Record<Feel, () => Promise<void>> = {
  press: () => impactAsync(ImpactFeedbackStyle.Light),
  select: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export function feel(kind: Feel): void {
  // A device without a motor just stays still.
  play[kind]().catch(() => undefined);
}
