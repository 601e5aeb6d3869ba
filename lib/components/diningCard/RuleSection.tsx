import type { ComponentProps } from 'react';
import { View } from 'react-native';

import type { Language } from '@/lib/api/schema';
import { IconTile } from '@/lib/components/ui';
import { DIET_ICONS } from '@/lib/theme/icons';
import type { CardRule, Statement } from '@/lib/utils/diningCard';

import { CardLine } from './CardLine';

/** Red marks an exclusion, amber a condition, green a permission and the accent a request. */
const TILES: Record<Statement, ComponentProps<typeof IconTile>> = {
  gluten: { icon: DIET_ICONS.gluten_free, tone: 'danger' },
  meat: { icon: 'food-drumstick-off', tone: 'danger' },
  pork: { icon: 'food-steak-off', tone: 'danger' },
  halalMeat: { icon: DIET_ICONS.halal, tone: 'warning' },
  kosherMeat: { icon: DIET_ICONS.kosher, tone: 'warning' },
  halalKosherMeat: { icon: 'food-drumstick', tone: 'warning' },
  meatWithDairy: { icon: 'call-split', tone: 'danger' },
  seafood: { icon: 'fish-off', tone: 'danger' },
  fish: { icon: 'fish', tone: 'success' },
  kosherFish: { icon: 'fish', tone: 'warning' },
  dairy: { icon: DIET_ICONS.dairy_free, tone: 'danger' },
  rennet: { icon: 'cheese-off', tone: 'danger' },
  kosherCheese: { icon: 'cheese', tone: 'warning' },
  animalProducts: { icon: 'egg-off', tone: 'danger' },
  alcohol: { icon: DIET_ICONS.alcohol_free, tone: 'danger' },
  kosherWine: { icon: 'fruit-grapes', tone: 'warning' },
  kosherGrapeJuice: { icon: 'fruit-grapes', tone: 'warning' },
  crossContact: { icon: 'pot-steam', tone: 'accent' },
  kosherKitchen: { icon: 'certificate', tone: 'accent' },
};

export function RuleSection({ rule, language }: { rule: CardRule; language: Language }) {
  return (
    <View className="gap-3 border-b border-border p-5">
      <View className="flex-row gap-3">
        <IconTile {...TILES[rule.statement]} />
        <View className="flex-1 justify-center">
          <CardLine line={rule.statement} language={language} variant="statement" />
        </View>
      </View>
      {rule.details.map((line) => (
        <CardLine key={line} line={line} language={language} variant="bodyLarge" />
      ))}
    </View>
  );
}
