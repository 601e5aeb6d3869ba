import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { resolveServerUrl } from '@/lib/api/client';
import { Icon, Spinner, Text } from '@/lib/components/ui';
import { PHOTO_FADE_MS } from '@/lib/theme/motion';

import { usePinchZoom } from './usePinchZoom';

export function ZoomablePhoto({ url }: { url: string }) {
  const { t } = useTranslation();
  const { pinchGesture, animatedStyle } = usePinchZoom();
  const [status, setStatus] = useState<'loading' | 'ready' | 'error'>('loading');

  if (status === 'error') {
    return (
      <View className="flex-1 items-center justify-center gap-3 px-gutter">
        <Icon name="image-off-outline" size={40} color="white" />
        <Text color="white" className="text-center">
          {t('photos.loadFailed')}
        </Text>
      </View>
    );
  }

  return (
    <GestureDetector gesture={pinchGesture}>
      <View collapsable={false} className="flex-1 items-center justify-center overflow-hidden">
        {status === 'loading' && <Spinner color="white" />}
        <Animated.View style={[styles.frame, animatedStyle]}>
          <Image
            testID="photos-image"
            source={resolveServerUrl(url)}
            contentFit="contain"
            cachePolicy="memory-disk"
            transition={PHOTO_FADE_MS}
            // Zooming needs the full resolution.
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
            onLoad={() => setStatus('ready')}
            onError={() => setStatus('error')}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
});
