import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Paragraph } from '@/lib/components/ui';

const COLLAPSED_LINE_COUNT = 5;
/** A longer text exceeds `COLLAPSED_LINE_COUNT` lines at every screen width. */
const MAX_UNCOLLAPSED_LENGTH = 420;

interface ReviewTextProps {
  text: string;
  isCollapsible: boolean;
}

export function ReviewText({ text, isCollapsible }: ReviewTextProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = isCollapsible && !isExpanded && text.length > MAX_UNCOLLAPSED_LENGTH;

  return (
    <View>
      <Paragraph variant="small" numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </Paragraph>
      {isCollapsed && (
        <Button
          variant="text"
          size="medium"
          label={t('detail.reviews.expand')}
          className="-mx-3 self-start"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
