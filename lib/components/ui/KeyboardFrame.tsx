import { KeyboardAvoidingView, Platform, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '@/lib/hooks/useKeyboardHeight';

/** Fills the window above the keyboard. Its children pad the bottom inset, which that covers. */
export function KeyboardFrame({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useKeyboardHeight() > 0;

  return (
    <KeyboardAvoidingView
      testID="keyboard-frame"
      behavior="padding"
      // On Android a padding as tall as the system bars would remain after the keyboard closes.
      enabled={Platform.OS === 'ios' || isKeyboardOpen}
      keyboardVerticalOffset={-insets.bottom}
      style={[{ flex: 1 }, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
