import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/lib/components/ui';

interface PhotoCounterProps {
  /** Counts from 1. */
  position: number;
  photoCount: number;
  lockedCount: number;
  onPress: () => void;
}

/** The pill in the carousel's bottom corner. */
export function PhotoCounter({ position, photoCount, lockedCount, onPress }: PhotoCounterProps) {
  const { t } = useTranslation();
  const hasLocked = lockedCount > 0;

  return (
    <Touchable
      aria-label={hasLocked ? t('photos.openWithLocked', { count: lockedCount }) : t('photos.open')}
      className="min-h-11 justify-center"
      style={styles.corner}
      onPress={onPress}
    >
      <View className="flex-row items-center gap-2 rounded-lg bg-scrim px-2.5 py-1">
        <Text variant="captionStrong" color="white">
          {t('photos.counter', { position, photoCount })}
        </Text>
        {hasLocked && (
          <View className="flex-row items-center gap-1">
            <Icon name="lock" size={12} color="white" />
            <Text variant="captionStrong" color="white">
              {t('photos.locked', { count: lockedCount })}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', end: 16, bottom: 26 },
});
