import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export interface Haptics {
  /** Confirms a tap that changed something. */
  playImpact(): Promise<void>;
}

export const deviceHaptics: Haptics = {
  playImpact: () => impactAsync(ImpactFeedbackStyle.Light),
};
