import { useTranslation } from 'react-i18next';

import { resolveServerUrl } from '@/lib/api/client';
import { Icon, IconTile, ListCard, ListRow, Section } from '@/lib/components/ui';
import { useOpenUrl } from '@/lib/hooks/useOpenUrl';

const PAGES = [
  { name: 'privacy', icon: 'shield-lock-outline' },
  { name: 'terms', icon: 'file-document-outline' },
] as const;

export function AboutSection() {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <Section title={t('profile.about.title')}>
      <ListCard>
        {PAGES.map(({ name, icon }) => (
          <ListRow
            key={name}
            role="link"
            title={t(`profile.about.${name}`)}
            leading={<IconTile icon={icon} tone="neutral" />}
            trailing={<Icon name="open-in-new" size={18} color="muted" />}
            onPress={() => openUrl(resolveServerUrl(`/${name}`))}
          />
        ))}
      </ListCard>
    </Section>
  );
}
