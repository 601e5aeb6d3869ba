import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, Text } from '@/lib/components/ui';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import type { IconName } from '@/lib/theme/icons';

interface PhotoStepperProps {
  index: number;
  photoCount: number;
  /** Includes the page of the locked photos. */
  pageCount: number;
  onIndexChange: (index: number) => void;
}

/** The counter between two buttons, which page for those who cannot swipe. */
export function PhotoStepper({ index, photoCount, pageCount, onIndexChange }: PhotoStepperProps) {
  const { t } = useTranslation();
  const values = { position: index + 1, photoCount };
  const spokenPosition = t('photos.position', values);
  const isLockedPage = index >= photoCount;
  useAnnouncement(isLockedPage ? t('photos.unlock') : spokenPosition);

  function renderButton(icon: IconName, label: string, targetIndex: number) {
    const isDisabled = targetIndex < 0 || targetIndex >= pageCount;
    return (
      <IconButton
        icon={icon}
        label={label}
        color="white"
        disabled={isDisabled}
        className={isDisabled ? 'opacity-30' : undefined}
        onPress={() => onIndexChange(targetIndex)}
      />
    );
  }

  return (
    <View className="flex-row items-center gap-1">
      {renderButton('chevron-left', t('photos.previous'), index - 1)}
      {isLockedPage ? (
        <Icon name="lock" color="white" />
      ) : (
        <Text variant="bodyStrong" color="white" aria-label={spokenPosition}>
          {t('photos.counter', values)}
        </Text>
      )}
      {renderButton('chevron-right', t('photos.next'), index + 1)}
    </View>
  );
}
