import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '@/lib/hooks/useKeyboardHeight';
import { useServices } from '@/lib/services/services';
import { hideToast, useToastStore } from '@/lib/stores/toastStore';

import { Button } from './Button';
import { Text } from './Text';
import { WindowOverlay } from './WindowOverlay';

const TOAST_DURATION_MS = 6_000;
/** A screen reader user has to hear the message and then find its action. */
const SPOKEN_ACTION_DURATION_MS = 20_000;
/** Clears the tab bar and pinned action bars. */
const BOTTOM_OFFSET = 84;
const KEYBOARD_GAP = 12;

/** Renders the toast passed to `showToast`, above every screen. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const { screenReader } = useServices();
  const keyboardHeight = useKeyboardHeight();

  useEffect(() => {
    if (!toast) return;
    screenReader.announceMessage(toast.message);
    const pendingTimer = screenReader
      .isEnabled()
      .then((isSpoken) =>
        setTimeout(
          hideToast,
          isSpoken && toast.action ? SPOKEN_ACTION_DURATION_MS : TOAST_DURATION_MS,
        ),
      );
    return () => void pendingTimer.then(clearTimeout);
  }, [toast, screenReader]);

  if (!toast) return null;
  const { message, action } = toast;
  const bottom = insets.bottom + Math.max(BOTTOM_OFFSET, keyboardHeight + KEYBOARD_GAP);

  return (
    <WindowOverlay>
      <Animated.View entering={FadeInDown} style={[styles.frame, { bottom }]}>
        <View
          testID="toast"
          className="min-h-[52px] w-full max-w-content flex-row items-center gap-3 rounded-[14px] border border-outline bg-raised px-4"
          style={styles.toast}
        >
          <Text variant="smallStrong" className="flex-1 py-3">
            {message}
          </Text>
          {action && (
            <Button
              variant="text"
              size="medium"
              label={action.label}
              className="-mx-3 max-w-[60%]"
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            />
          )}
        </View>
      </Animated.View>
    </WindowOverlay>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    start: 20,
    end: 20,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: { boxShadow: '0 6px 24px rgba(0, 0, 0, 0.3)' },
});
