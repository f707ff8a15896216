import * as Haptics from 'expo-haptics';

export type HapticKind = 'selection' | 'impact' | 'success' | 'error';

const PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(kind: HapticKind): void {
  // The promise rejects on a device without a vibration motor, which needs no handling.
  PLAYERS[kind]().catch(() => undefined);
}
