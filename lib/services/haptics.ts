import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

export interface Haptics {
  /** Confirms a tap that changed something. */
  playImpact(): Promise<void>;
  /** Confirms that a form was submitted. */
  playSuccess(): Promise<void>;
}

export const deviceHaptics: Haptics = {
  playImpact: () => impactAsync(ImpactFeedbackStyle.Light),
  playSuccess: () => notificationAsync(NotificationFeedbackType.Success),
};
