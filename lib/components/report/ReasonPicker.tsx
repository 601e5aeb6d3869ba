import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReportReason } from '@/lib/api/schema';
import { FieldError, Icon, IconTile, ListCard, ListRow } from '@/lib/components/ui';

const PLACE_REASONS = [
  { value: 'closed', icon: 'store-off-outline' },
  { value: 'wrong_information', icon: 'pencil-outline' },
] as const;

interface ReasonPickerProps {
  reason: ReportReason | null;
  hasError: boolean;
  onChange: (reason: ReportReason) => void;
}

export function ReasonPicker({ reason, hasError, onChange }: ReasonPickerProps) {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={t('report.reasonLabel')} className="gap-1.5">
      <ListCard>
        {PLACE_REASONS.map(({ value, icon }) => (
          <ListRow
            key={value}
            role="radio"
            aria-checked={value === reason}
            title={t(`report.reason.${value}.title`)}
            subtitle={t(`report.reason.${value}.hint`)}
            leading={<IconTile icon={icon} />}
            trailing={
              value === reason ? (
                <Icon name="radiobox-marked" size={24} color="accent" />
              ) : (
                <Icon name="radiobox-blank" size={24} color="muted" />
              )
            }
            onPress={() => onChange(value)}
          />
        ))}
      </ListCard>
      {hasError && <FieldError message={t('report.reasonRequired')} />}
    </View>
  );
}
