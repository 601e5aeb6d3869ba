import { useNavigation } from '@react-navigation/native';
import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions } from 'react-native';

import { SignInButtons } from '@/lib/components/account/SignInButtons';
import { Button, Dialog, Text } from '@/lib/components/ui';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import type { FormExit } from '@/lib/hooks/useFormExit';
import { useIsSignedIn } from '@/lib/stores/accountStore';

import { FailureBanner } from './FailureBanner';

interface SheetFormProps<Values> {
  /** Selects the texts. */
  name: 'visit' | 'photo' | 'report';
  exit: FormExit;
  /** The request that `onSubmit` makes, if the form waits for one. */
  request?: { isPending: boolean; error: Error | null };
  scrollRef?: Ref<ScrollView>;
  /** Returns the values to submit, or shows what is wrong and returns null. */
  validateForm: () => Values | null;
  onSubmit: (values: Values) => void;
  children: ReactNode;
}

/** Scrolling fields over a pinned button. A signed-out user signs in first, keeping the draft. */
export function SheetForm<Values>({
  name,
  exit,
  request,
  scrollRef,
  validateForm,
  onSubmit,
  children,
}: SheetFormProps<Values>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const isSignedIn = useIsSignedIn();
  const [isSignInRequested, setIsSignInRequested] = useState(false);
  const signInPrompt = isSignInRequested && !isSignedIn ? t(`forms.${name}.signIn`) : undefined;
  useAnnouncement(signInPrompt);

  function submitForm() {
    // A sign-in can finish, or a second tap arrive, after the sheet has closed.
    const values = navigation.isFocused() ? validateForm() : null;
    if (values !== null) onSubmit(values);
  }

  function handlePress() {
    Keyboard.dismiss();
    if (isSignedIn) submitForm();
    else setIsSignInRequested(validateForm() !== null);
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-3.5 px-gutter pb-4 pt-1"
      >
        {children}
      </ScrollView>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        className="shrink-0 grow-0 border-t border-border"
        style={{ maxHeight: height / 2 }}
        contentContainerClassName="gap-2.5 px-gutter py-3"
      >
        {signInPrompt ? (
          <>
            <Text variant="smallStrong" className="text-center">
              {signInPrompt}
            </Text>
            <SignInButtons onSignedIn={submitForm} />
          </>
        ) : (
          <>
            {request?.error && <FailureBanner error={request.error} />}
            <Button
              label={t(`forms.${name}.submit`)}
              isLoading={request?.isPending}
              onPress={handlePress}
            />
          </>
        )}
      </ScrollView>
      <Dialog
        title={t(`forms.${name}.discardTitle`)}
        message={t(`forms.${name}.discardMessage`)}
        confirmLabel={t('forms.discard')}
        {...exit.dialogProps}
      />
    </>
  );
}
