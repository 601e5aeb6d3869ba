import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { KeyboardFrame } from './KeyboardFrame';
import { NavigationBar } from './NavigationBar';
import { Screen } from './Screen';
import { TextField } from './TextField';

interface SearchScreenProps extends ComponentProps<typeof TextField> {
  title: string;
  children: ReactNode;
}

/** A focused search field, with `children` in the space between it and the keyboard. */
export function SearchScreen({ title, children, ...fieldProps }: SearchScreenProps) {
  return (
    <KeyboardFrame>
      <Screen>
        <NavigationBar title={title} />
        <View className="px-gutter pb-4">
          <TextField
            autoFocus
            autoCorrect={false}
            returnKeyType="search"
            icon="magnify"
            {...fieldProps}
          />
        </View>
        {children}
      </Screen>
    </KeyboardFrame>
  );
}
