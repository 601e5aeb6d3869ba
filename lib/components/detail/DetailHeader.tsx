import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { Place } from '@/lib/api/schema';
import { HeartButton } from '@/lib/components/favorites/HeartButton';
import { BackButton, LightStatusBar, Text } from '@/lib/components/ui';
import { FIXED_COLORS } from '@/lib/theme/colors';
import { MAX_HEADER_SCALE } from '@/lib/theme/typography';

import { ShareButton } from './ShareButton';
import { useDetailDimensions } from './useDetailDimensions';

/** `titled` is solid too. */
export type HeaderAppearance = 'transparent' | 'solid' | 'titled';

interface DetailHeaderProps {
  place: Place;
  appearance: HeaderAppearance;
}

const getFadeStyle = (isVisible: boolean) =>
  ({ opacity: isVisible ? 1 : 0, transitionProperty: 'opacity', transitionDuration: 120 }) as const;

export function DetailHeader({ place, appearance }: DetailHeaderProps) {
  const { headerHeight } = useDetailDimensions();
  const isSolid = appearance !== 'transparent';
  const buttonVariant = isSolid ? 'plain' : 'overlay';

  return (
    <View className="absolute inset-x-0 top-0 z-10 justify-end" style={{ height: headerHeight }}>
      {!isSolid && <LightStatusBar />}
      <LinearGradient
        colors={[FIXED_COLORS.scrim, FIXED_COLORS.transparent]}
        style={styles.scrim}
      />
      <Animated.View style={[StyleSheet.absoluteFill, getFadeStyle(isSolid)]}>
        <View className="flex-1 border-b border-border bg-surface" />
      </Animated.View>
      <View className="h-14 flex-row items-center gap-1 px-3.5">
        <BackButton variant={buttonVariant} />
        {/* Screen readers get the name from the heading below. */}
        <Animated.View aria-hidden style={[styles.title, getFadeStyle(appearance === 'titled')]}>
          {isSolid && (
            <Text
              testID="detail-header-title"
              variant="subheading"
              maxFontSizeMultiplier={MAX_HEADER_SCALE}
              numberOfLines={1}
            >
              {place.name}
            </Text>
          )}
        </Animated.View>
        <ShareButton place={place} variant={buttonVariant} />
        <HeartButton place={place} variant={buttonVariant} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the light status bar readable on a bright photo.
  scrim: { ...StyleSheet.absoluteFillObject, opacity: 0.7 },
  title: { flex: 1 },
});
