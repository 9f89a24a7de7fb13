import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

/** On Android, the cross-platform functions are long vibrations rather than haptic ticks. */
function playHaptic(androidType: Haptics.AndroidHaptics, playDefault: () => Promise<void>): void {
  void (Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync(androidType)
    : playDefault());
}

export function playSelectionHaptic(): void {
  playHaptic(Haptics.AndroidHaptics.Clock_Tick, Haptics.selectionAsync);
}

export function playLightHaptic(): void {
  playHaptic(Haptics.AndroidHaptics.Virtual_Key, () =>
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  );
}

/** Android's `Confirm` type needs API level 30. */
export function playSuccessHaptic(): void {
  playHaptic(Haptics.AndroidHaptics.Long_Press, () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  );
}
