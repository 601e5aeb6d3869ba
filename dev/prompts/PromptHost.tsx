import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { Button, Text, WindowOverlay } from '@/lib/components/ui';
import { useColors } from '@/lib/theme/useColors';

interface PromptOptions<Answer> {
  title: string;
  cancelLabel: string;
  renderChoices: (onAnswer: (answer: Answer) => void) => ReactNode;
}

const usePromptStore = create<{ content: ReactNode }>(() => ({ content: null }));

/** Stands in for a provider's own screen. Resolves to null on cancel, and rejects on request. */
export function showPrompt<Answer>({ title, cancelLabel, renderChoices }: PromptOptions<Answer>) {
  return new Promise<Answer | null>((resolve, reject) => {
    const content = (
      <>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        {renderChoices(resolve)}
        <Button variant="secondary" label={cancelLabel} onPress={() => resolve(null)} />
        <Button
          variant="text"
          size="medium"
          label="Simulate a failure"
          onPress={() => reject(new Error(`Simulated failure of the prompt "${title}"`))}
        />
      </>
    );
    usePromptStore.setState({ content });
  }).finally(() => usePromptStore.setState({ content: null }));
}

/** Renders the prompt passed to `showPrompt`, above `children`. */
export function PromptHost({ children }: PropsWithChildren) {
  return (
    <>
      {children}
      <Prompt />
    </>
  );
}

function Prompt() {
  const colors = useColors();
  const content = usePromptStore((state) => state.content);
  if (!content) return null;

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
          {content}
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
