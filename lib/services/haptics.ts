import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

export interface Haptics {
  /** Confirms a tap that changed something. */
  playImpact(): Promise<void>;
  /** Confirms that a form was submitted. */
  playSuccess(): Promise<void>;
}

const iosHaptics: Haptics = {
  playImpact: () => impactAsync(ImpactFeedbackStyle.Light),
  playSuccess: () => notificationAsync(NotificationFeedbackType.Success),
};

/** Unlike the vibrator, these follow the touch feedback setting. Every Android version has them. */
const androidHaptics: Haptics = {
  playImpact: () => performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
  playSuccess: () => performAndroidHapticsAsync(AndroidHaptics.Long_Press),
};

export const deviceHaptics = Platform.OS === 'android' ? androidHaptics : iosHaptics;
