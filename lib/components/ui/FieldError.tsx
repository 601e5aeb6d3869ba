import { useAnnouncement } from '@/lib/hooks/useAnnouncement';

import { Text } from './Text';

/** Says what is wrong with the field above it, to screen readers too. */
export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);

  return (
    <Text variant="small" color="danger">
      {message}
    </Text>
  );
}
