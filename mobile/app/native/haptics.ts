import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playLightHaptic(): void {
  // A device without a haptic engine rejects, and nothing depends on the feedback.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
