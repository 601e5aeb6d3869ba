import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, Text } from '@/lib/components/ui';
import { useServices } from '@/lib/services/services';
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
  const { screenReader } = useServices();
  const isLockedPage = index >= photoCount;
  const describePage = (pageIndex: number) =>
    pageIndex < photoCount
      ? t('photos.position', { position: pageIndex + 1, photoCount })
      : t('photos.unlock');

  // Only the buttons announce the page, because the pager speaks its own value.
  function showPage(targetIndex: number) {
    onIndexChange(targetIndex);
    screenReader.announceMessage(describePage(targetIndex));
  }

  function renderButton(icon: IconName, label: string, targetIndex: number) {
    const isDisabled = targetIndex < 0 || targetIndex >= pageCount;
    return (
      <IconButton
        icon={icon}
        label={label}
        color="white"
        disabled={isDisabled}
        className={isDisabled ? 'opacity-30' : undefined}
        onPress={() => showPage(targetIndex)}
      />
    );
  }

  return (
    <View className="flex-row items-center gap-1">
      {renderButton('chevron-left', t('photos.previous'), index - 1)}
      {isLockedPage ? (
        <Icon name="lock" color="white" />
      ) : (
        <Text variant="bodyStrong" color="white" aria-label={describePage(index)}>
          {t('photos.counter', { position: index + 1, photoCount })}
        </Text>
      )}
      {renderButton('chevron-right', t('photos.next'), index + 1)}
    </View>
  );
}
