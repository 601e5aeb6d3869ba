import { getDirection } from '@/lib/i18n';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { PromptHost } from '../prompts/PromptHost';

export function PreviewRoot({ children }: PropsWithChildren) {
  // react-native-web resolves `start` and `end` from this prop, which React Native's types lack.
  const webProps = { dir: getDirection() };

  return (
    <View style={{ flex: 1 }} {...webProps}>
      <PromptHost>{children}</PromptHost>
    </View>
  );
}
