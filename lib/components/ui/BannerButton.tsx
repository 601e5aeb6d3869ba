import type { ComponentProps } from 'react';

import { useIsLargeText } from '@/lib/hooks/useIsLargeText';

import { Button } from './Button';

/** The `action` of a `Banner`. */
export function BannerButton(props: ComponentProps<typeof Button>) {
  const isLargeText = useIsLargeText();
  return (
    <Button
      variant="text"
      size="medium"
      className={isLargeText ? '-mx-3 self-start' : '-mx-2 max-w-[45%]'}
      {...props}
    />
  );
}
