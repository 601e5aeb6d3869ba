import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_HEADER_SCALE } from '@/lib/theme/typography';
import { goBack } from '@/lib/utils/navigation';

import { IconButton } from './IconButton';
import { KeyboardFrame } from './KeyboardFrame';
import { Text } from './Text';
import { useSheetMotion } from './useSheetMotion';
import { useSinglePress } from './useSinglePress';

/** The options of a route that renders a `Sheet`. */
export const SHEET_ROUTE_OPTIONS = { presentation: 'transparentModal', animation: 'fade' } as const;

interface SheetProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** A bottom sheet that is a whole route. Closing it goes back. */
export function Sheet({ title, subtitle, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { dragGesture, animatedStyle } = useSheetMotion(goBack);
  const handleBackdropPress = useSinglePress(goBack);

  return (
    <GestureHandlerRootView>
      <Pressable
        testID="sheet-backdrop"
        accessible={false}
        tabIndex={-1}
        className="absolute inset-0 bg-backdrop"
        onPress={handleBackdropPress}
      />
      <KeyboardFrame style={[styles.frame, { paddingTop: insets.top + 24 }]}>
        <Animated.View style={[styles.panel, animatedStyle]}>
          <View
            aria-modal
            role="dialog"
            onAccessibilityEscape={goBack}
            className="w-full max-w-content shrink rounded-t-3xl bg-surface"
            style={{ paddingBottom: insets.bottom }}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="px-gutter pb-2 pt-2">
                <View className="h-1 w-10 self-center rounded-full bg-outline" />
                <View className="mt-2 flex-row items-center gap-3">
                  <Text
                    role="heading"
                    variant="heading"
                    maxFontSizeMultiplier={MAX_HEADER_SCALE}
                    className="flex-1"
                  >
                    {title}
                  </Text>
                  <IconButton
                    icon="close"
                    color="muted"
                    label={t('common.close')}
                    className="-mx-2.5"
                    onPress={goBack}
                  />
                </View>
                {subtitle ? (
                  <Text
                    variant="small"
                    maxFontSizeMultiplier={MAX_HEADER_SCALE}
                    color="muted"
                    className="-mt-1"
                  >
                    {subtitle}
                  </Text>
                ) : null}
              </View>
            </GestureDetector>
            {children}
          </View>
        </Animated.View>
      </KeyboardFrame>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
