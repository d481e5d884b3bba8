import * as Haptics from 'expo-haptics';

const HAPTICS = {
  refusal: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  reorder: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
};

export function playHaptic(kind: keyof typeof HAPTICS): void {
  // A phone without a vibration motor rejects, which needs no handling.
  HAPTICS[kind]().catch(() => undefined);
}
