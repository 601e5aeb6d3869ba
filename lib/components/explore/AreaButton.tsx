import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/lib/components/ui';
import type { SearchArea } from '@/lib/stores/exploreStore';

import { getAreaName } from './areaName';

interface AreaButtonProps {
  area: SearchArea;
  disabled: boolean;
}

/** Names the search area, and opens City Search. */
export function AreaButton({ area, disabled }: AreaButtonProps) {
  const { t } = useTranslation();
  const name = getAreaName(area, t);

  return (
    <Touchable
      aria-label={t('explore.area.change', { area: name })}
      disabled={disabled}
      className="shrink"
      onPress={() => router.navigate('/city-search')}
    >
      <Text variant="small" color="muted">
        {t(`explore.area.${area.kind}Caption`)}
      </Text>
      <View className="flex-row items-center gap-1">
        <Text
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.6}
          className="shrink"
        >
          {name}
        </Text>
        {!disabled && <Icon name="chevron-down" size={26} color="accent" />}
      </View>
    </Touchable>
  );
}
