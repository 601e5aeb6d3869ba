import type { IconName } from '@/lib/theme/icons';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface NoteCardProps {
  icon: IconName;
  message: string;
}

/** Says why a section has no content, or no more of it. */
export function NoteCard({ icon, message }: NoteCardProps) {
  return (
    <Card className="flex-row items-center gap-3 p-3.5">
      <Icon name={icon} color="muted" />
      <Text variant="small" color="muted" className="flex-1">
        {message}
      </Text>
    </Card>
  );
}
