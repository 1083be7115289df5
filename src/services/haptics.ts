import * as ExpoHaptics from 'expo-haptics';

export interface Haptics {
  /** A light tick, such as a drag crossing its threshold. */
  playSelection(): void;
  /** A firm tap, such as a long press taking effect. */
  playImpact(): void;
  playSuccess(): void;
}

export const nativeHaptics: Haptics = {
  playSelection: () => void ExpoHaptics.selectionAsync(),
  playImpact: () => void ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
  playSuccess: () => void ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
};
