import * as Haptics from 'expo-haptics';

const FEEDBACK = {
  pinDrop: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(kind: keyof typeof FEEDBACK): void {
  void FEEDBACK[kind]();
}
