import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/lib/components/ui';
import { openPaywall } from '@/lib/utils/navigation';

const TARGET_CLASSES = 'min-h-11 min-w-11 justify-center';
const PILL_CLASSES = 'flex-row items-center justify-center gap-1 rounded-lg bg-scrim px-2.5 py-1';

interface PhotoCounterProps {
  /** Counts from 1. */
  position: number;
  photoCount: number;
  lockedCount: number;
  onPress: () => void;
}

/** The pills in the carousel's bottom corner. One opens the viewer, and the other the Paywall. */
export function PhotoCounter({ position, photoCount, lockedCount, onPress }: PhotoCounterProps) {
  const { t } = useTranslation();
  const isLockedPage = position > photoCount;

  return (
    <View className="flex-row gap-1.5" style={styles.corner}>
      {!isLockedPage && (
        <Touchable aria-label={t('photos.open')} className={TARGET_CLASSES} onPress={onPress}>
          <View className={PILL_CLASSES}>
            <Text variant="captionStrong" color="white">
              {t('photos.counter', { position, photoCount })}
            </Text>
          </View>
        </Touchable>
      )}
      {lockedCount > 0 && (
        <Touchable
          aria-label={
            isLockedPage ? t('photos.unlock') : t('photos.lockedPage', { count: lockedCount })
          }
          className={TARGET_CLASSES}
          onPress={openPaywall}
        >
          <View className={PILL_CLASSES}>
            <Icon name="lock" size={12} color="white" />
            <Text variant="captionStrong" color="white">
              {isLockedPage ? t('photos.unlock') : t('photos.locked', { count: lockedCount })}
            </Text>
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', end: 16, bottom: 26 },
});
