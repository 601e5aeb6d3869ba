import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OfferView } from '@/lib/components/paywall/OfferView';
import { PremiumView } from '@/lib/components/paywall/PremiumView';
import { SignInView } from '@/lib/components/paywall/SignInView';
import { GlowBackground, IconButton, Screen } from '@/lib/components/ui';
import { useBackAction } from '@/lib/hooks/useBackAction';
import { useCheckout } from '@/lib/hooks/useCheckout';
import { usePlans } from '@/lib/hooks/usePlans';
import { usePremium } from '@/lib/hooks/usePremium';
import { refreshEntitlement } from '@/lib/queries/entitlementQuery';
import { goBack } from '@/lib/utils/navigation';

export default function PaywallScreen() {
  const { t } = useTranslation();

  // The server may have locked content while the stored entitlement is still Premium.
  useEffect(() => refreshEntitlement(), []);

  return (
    <Screen background={<GlowBackground />}>
      <View className="flex-1" onAccessibilityEscape={goBack}>
        <View className="absolute top-1 z-10" style={{ end: 14 }}>
          <IconButton icon="close" variant="overlay" label={t('common.close')} onPress={goBack} />
        </View>
        <PaywallContent />
      </View>
    </Screen>
  );
}

function PaywallContent() {
  const premium = usePremium();
  const planSelection = usePlans();
  const checkout = useCheckout();
  const { deferredAction } = checkout;
  useBackAction(deferredAction !== null, checkout.cancelDeferredAction);

  // First, because signing in can bring back a stored entitlement before the action has resumed.
  if (deferredAction) {
    return (
      <SignInView
        plan={deferredAction.type === 'purchase' ? planSelection.selectedPlan : undefined}
        onSignedIn={() => checkout.startAction(deferredAction)}
        onCancel={checkout.cancelDeferredAction}
      />
    );
  }
  if (premium) return <PremiumView premium={premium} outcome={checkout.outcome} />;
  return <OfferView planSelection={planSelection} checkout={checkout} />;
}
