import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { SignInButtons } from '@/lib/components/account/SignInButtons';
import { Button, NoteCard } from '@/lib/components/ui';
import type { Plan } from '@/lib/services/billing';

import { PaywallHeader } from './PaywallHeader';

interface SignInViewProps {
  /** The plan whose purchase follows the sign-in. */
  plan: Plan | undefined;
  onSignedIn: () => void;
  onCancel: () => void;
}

export function SignInView({ plan, onSignedIn, onCancel }: SignInViewProps) {
  const { t } = useTranslation();
  // A sign-in that completes after the user has left must not open the payment sheet.
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return (
    <ScrollView contentContainerClassName="grow px-gutter pb-1.5">
      <View className="grow justify-center gap-5 py-5">
        <PaywallHeader
          icon="account"
          title={t('paywall.signIn.title')}
          message={t('paywall.signIn.message')}
        />
        {plan && (
          <NoteCard
            icon="crown-outline"
            message={t(`paywall.plans.${plan.period}.afterSignIn`, { price: plan.displayPrice })}
          />
        )}
      </View>
      <SignInButtons onSignedIn={() => isMounted.current && onSignedIn()} />
      <Button
        variant="text"
        label={t('paywall.signIn.cancel')}
        className="mt-1.5"
        onPress={onCancel}
      />
    </ScrollView>
  );
}
