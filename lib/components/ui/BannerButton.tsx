import type { ComponentProps } from 'react';

import { Button } from './Button';

/** The `action` of a `Banner`. */
export function BannerButton(props: ComponentProps<typeof Button>) {
  return <Button variant="text" size="medium" className="-mx-2 max-w-[45%]" {...props} />;
}
