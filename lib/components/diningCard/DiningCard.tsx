import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Diet, Language } from '@/lib/api/schema';
import { Card } from '@/lib/components/ui';
import { listCardRules } from '@/lib/utils/diningCard';

import { CardHeader } from './CardHeader';
import { CardLine } from './CardLine';
import { RuleSection } from './RuleSection';

/** What the staff read, laid out in the direction of their `language`. */
export function DiningCard({ diets, language }: { diets: Diet[]; language: Language }) {
  const { i18n } = useTranslation();

  return (
    <View testID="dining-card" className="gap-3" style={{ direction: i18n.dir(language) }}>
      <Card>
        <CardHeader diets={diets} language={language} />
        {listCardRules(diets).map((rule) => (
          <RuleSection key={rule.statement} rule={rule} language={language} />
        ))}
        <View className="gap-3 bg-accent-tint p-5">
          <CardLine line="question" language={language} variant="statement" color="accent" />
          <CardLine line="thanks" language={language} variant="bodyLarge" />
        </View>
      </Card>
      <View className="px-5">
        <CardLine line="machineTranslation" language={language} variant="small" color="muted" />
      </View>
    </View>
  );
}
