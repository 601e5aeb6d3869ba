import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { SegmentedControl } from '@/lib/components/ui';

/** In a narrower window, at the default text size, the labels would cut the area's name short. */
const MIN_WIDTH_FOR_LABELS = 375;

export type ViewMode = 'list' | 'map';

interface ViewToggleProps {
  value: ViewMode;
  onChange: (value: ViewMode) => void;
}

export function ViewToggle(props: ViewToggleProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();

  return (
    <SegmentedControl
      label={t('explore.view.label')}
      segments={[
        { value: 'list', label: t('explore.view.list'), icon: 'format-list-bulleted' },
        { value: 'map', label: t('explore.view.map'), icon: 'map-outline' },
      ]}
      isIconOnly={width / fontScale < MIN_WIDTH_FOR_LABELS}
      {...props}
    />
  );
}
