import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useOpenUrl } from '@/lib/hooks/useOpenUrl';

import { Touchable } from './Touchable';

const TARGET_CLASSES = 'min-h-11 min-w-11 max-w-full justify-center';

interface ExternalLinkProps {
  /** Without it, `children` are plain content. */
  url: string | undefined;
  children: ReactNode;
}

export function ExternalLink({ url, children }: ExternalLinkProps) {
  const openUrl = useOpenUrl();
  if (!url)
    return (
      <View accessible className={TARGET_CLASSES}>
        {children}
      </View>
    );

  return (
    <Touchable role="link" className={TARGET_CLASSES} onPress={() => openUrl(url)}>
      {children}
    </Touchable>
  );
}
