import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { Touchable } from '@/lib/components/ui';
import { FLOATING_STYLE } from '@/lib/theme/mapStyles';

/** A released panel snaps to the height nearest to where its velocity takes it in this time. */
const PROJECTION_SECONDS = 0.2;

interface RoutePanelProps {
  collapsedHeight: number;
  expandedHeight: number;
  isExpandable: boolean;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  children: ReactNode;
}

/** The panel over the bottom of the map. A tap or a drag on its handle changes its height. */
export function RoutePanel({
  collapsedHeight,
  expandedHeight,
  isExpandable,
  isExpanded,
  onExpandedChange,
  children,
}: RoutePanelProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const targetHeight = isExpanded ? expandedHeight : collapsedHeight;
  const height = useSharedValue(targetHeight);
  const animatedStyle = useAnimatedStyle(() => ({ height: height.get() }));

  useEffect(() => {
    height.set(withTiming(targetHeight));
  }, [height, targetHeight]);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => {
      height.set(Math.min(expandedHeight, Math.max(collapsedHeight, targetHeight - translationY)));
    })
    .onEnd(({ translationY, velocityY }) => {
      const projectedHeight = targetHeight - translationY - velocityY * PROJECTION_SECONDS;
      const shouldExpand = projectedHeight > (collapsedHeight + expandedHeight) / 2;
      height.set(withTiming(shouldExpand ? expandedHeight : collapsedHeight));
      scheduleOnRN(onExpandedChange, shouldExpand);
    });

  return (
    <Animated.View style={[styles.panel, animatedStyle]}>
      <View
        className="w-full max-w-content flex-1 rounded-t-3xl bg-surface pt-6"
        style={[FLOATING_STYLE, { paddingBottom: insets.bottom }]}
      >
        {isExpandable && (
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="-mt-11 w-32 self-center">
              <Touchable
                aria-label={t(isExpanded ? 'directions.collapsePanel' : 'directions.expandPanel')}
                className="h-11 items-center pt-7"
                onPress={() => onExpandedChange(!isExpanded)}
              >
                <View className="h-1 w-10 rounded-full bg-outline" />
              </Touchable>
            </View>
          </GestureDetector>
        )}
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', start: 0, end: 0, bottom: 0, alignItems: 'center' },
});
