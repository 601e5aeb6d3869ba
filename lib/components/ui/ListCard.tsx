import { clsx } from 'clsx';
import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

/** A card whose children are rows with a divider between them. */
export function ListCard({ children }: PropsWithChildren) {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} className={clsx('border-border', index > 0 && 'border-t')}>
            {row}
          </View>
        ))}
    </Card>
  );
}
