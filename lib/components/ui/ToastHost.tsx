import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { hideToast, useToastStore } from '@/lib/stores/toastStore';

import { Button } from './Button';
import { Text } from './Text';
import { WindowOverlay } from './WindowOverlay';

const TOAST_DURATION_MS = 6_000;
/** Clears the tab bar and pinned action bars. */
const BOTTOM_OFFSET = 84;

/** Renders the toast passed to `showToast`, above every screen. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;

  return (
    <WindowOverlay>
      <Animated.View
        entering={FadeInDown}
        style={[styles.frame, { bottom: insets.bottom + BOTTOM_OFFSET }]}
      >
        <View
          testID="toast"
          className="min-h-[52px] w-full max-w-content flex-row items-center gap-3 rounded-[14px] border border-outline bg-raised px-4"
        >
          <Text variant="smallStrong" className="flex-1 py-3">
            {message}
          </Text>
          {action && (
            <Button
              variant="text"
              size="medium"
              label={action.label}
              className="-mx-3"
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
});
