import { useTranslation } from 'react-i18next';

import { Paragraph, Section } from '@/lib/components/ui';

export function SummarySection({ summary }: { summary: string | undefined }) {
  const { t } = useTranslation();
  if (!summary) return null;

  return (
    <Section title={t('detail.about')}>
      <Paragraph>{summary}</Paragraph>
    </Section>
  );
}
