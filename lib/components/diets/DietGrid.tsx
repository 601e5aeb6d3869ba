import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { type Diet, dietValues } from '@/lib/api/schema';
import { Icon, Text, Touchable } from '@/lib/components/ui';
import { DIET_ICONS } from '@/lib/theme/icons';
import { toggleDiet } from '@/lib/utils/diets';

/** Below this window width, in units of text size, the icon moves above the name. */
const INLINE_MIN_WIDTH = 388;
/** Below this window width, in units of text size, the grid has one column. */
const TWO_COLUMN_MIN_WIDTH = 300;

interface DietGridProps {
  diets: Diet[];
  onChange: (diets: Diet[]) => void;
}

export function DietGrid({ diets, onChange }: DietGridProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= TWO_COLUMN_MIN_WIDTH;
  const isStacked = hasTwoColumns && width / fontScale < INLINE_MIN_WIDTH;

  return (
    <View className="flex-row flex-wrap gap-3">
      {dietValues.map((diet) => {
        const isSelected = diets.includes(diet);
        const color = isSelected ? 'white' : 'foreground';
        return (
          <Touchable
            key={diet}
            role="checkbox"
            aria-label={t(`diets.${diet}`)}
            aria-checked={isSelected}
            className={clsx(
              'min-h-[68px] grow items-center justify-center rounded-2xl border py-2',
              hasTwoColumns ? 'basis-2/5' : 'basis-full',
              isStacked ? 'gap-0.5 px-2' : 'flex-row gap-2.5 px-3.5',
              isSelected ? 'border-primary bg-primary' : 'border-border bg-card',
            )}
            onPress={() => onChange(toggleDiet(diets, diet))}
          >
            <Icon name={DIET_ICONS[diet]} size={24} color={color} />
            <Text
              variant="bodyStrong"
              color={color}
              className={isStacked ? 'text-center' : 'flex-1'}
            >
              {t(`diets.${diet}`)}
            </Text>
            {isSelected && (
              <View className="absolute top-1.5" style={{ end: 8 }}>
                <Icon name="check" size={16} color="white" />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}
