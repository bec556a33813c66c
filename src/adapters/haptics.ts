import * as Haptics from 'expo-haptics';

export type HapticFeedback = 'success' | 'error' | 'selection';

export type HapticsAdapter = {
  playFeedback(feedback: HapticFeedback): void;
};

const PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  selection: () => Haptics.selectionAsync(),
};

export const nativeHapticsAdapter: HapticsAdapter = {
  playFeedback(feedback) {
    // A device without a vibration motor rejects; the action itself has still succeeded.
    PLAYERS[feedback]().catch(() => undefined);
  },
};
