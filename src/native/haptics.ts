import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

// These three effects exist on every supported Android version, and they follow the system's
// touch feedback setting, which the vibrator-based functions of expo-haptics do not.

export function playToggleHaptic(): void {
  void performAndroidHapticsAsync(AndroidHaptics.Context_Click);
}

export function playPressHaptic(): void {
  void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key);
}

/** Marks the end of an operation that the user was waiting for. */
export function playResultHaptic(): void {
  void performAndroidHapticsAsync(AndroidHaptics.Long_Press);
}
