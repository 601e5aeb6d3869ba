import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';

import {
  Button,
  IconTile,
  ListCard,
  ListRow,
  Text,
  TextField,
  WindowOverlay,
} from '@/lib/components/ui';
import { useColors } from '@/lib/theme/useColors';

import { type AccountPrompt, useAccountPromptStore } from './testIdentity';

const SUBJECTS = ['test-account-1', 'test-account-2'];
const PROVIDER_NAMES = { apple: 'Apple', google: 'Google' };

/** Stands in for the provider's sign-in page. */
export function AccountPicker() {
  const prompt = useAccountPromptStore((state) => state.prompt);
  return prompt && <AccountForm {...prompt} />;
}

function AccountForm({ provider, resolve, reject }: AccountPrompt) {
  const colors = useColors();
  const [text, setText] = useState('');
  const typedSubject = text.trim().toLowerCase();

  return (
    <WindowOverlay>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <ScrollView
          aria-modal
          role="dialog"
          keyboardShouldPersistTaps="handled"
          style={[styles.panel, { backgroundColor: colors.surface }]}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="subheading">
            Choose a test {PROVIDER_NAMES[provider]} account
          </Text>
          <ListCard>
            {SUBJECTS.map((subject) => (
              <ListRow
                key={subject}
                title={subject}
                leading={<IconTile icon="account-outline" />}
                onPress={() => resolve(subject)}
              />
            ))}
          </ListCard>
          <TextField
            autoCapitalize="none"
            autoCorrect={false}
            label="Another account"
            placeholder="Any name"
            value={text}
            onChangeText={setText}
          />
          <Button
            label="Use this account"
            disabled={!typedSubject}
            onPress={() => resolve(typedSubject)}
          />
          <Button variant="secondary" label="Cancel sign-in" onPress={() => resolve(null)} />
          <Button
            variant="text"
            size="medium"
            label="Simulate a failure"
            onPress={() => reject(new Error(`Simulated failure of provider ${provider}`))}
          />
        </ScrollView>
      </KeyboardAvoidingView>
    </WindowOverlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFillObject, alignItems: 'center', justifyContent: 'center' },
  panel: { flexGrow: 0, width: '88%', maxWidth: 400, marginVertical: 48, borderRadius: 24 },
  content: { gap: 12, padding: 20 },
});
