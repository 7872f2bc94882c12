import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playLightHaptic(): void {
  // A device without a vibration motor may reject, which changes nothing for the user.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
