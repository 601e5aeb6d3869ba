import { type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

const FADE_MS = 200;

interface DialogWindowProps {
  /** Called for Android's Back and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Covers the whole app while it is mounted. */
export function DialogWindow({ onRequestClose, children }: DialogWindowProps) {
  // The keyboard would hide the buttons.
  useEffect(() => Keyboard.dismiss(), []);

  // A `Modal` is a view controller. While one closes, UIKit can refuse to close the sheet below it.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <Animated.View
          entering={FadeIn.duration(FADE_MS)}
          style={StyleSheet.absoluteFill}
          onAccessibilityEscape={onRequestClose}
        >
          {children}
        </Animated.View>
      </FullWindowOverlay>
    );
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
