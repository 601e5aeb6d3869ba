import { AccessibilityInfo } from 'react-native';

export interface ScreenReader {
  isEnabled(): Promise<boolean>;
  announceMessage(message: string): void;
}

export const deviceScreenReader: ScreenReader = {
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  // Without `queue`, VoiceOver speaks only the last of the messages that appear together.
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
};
