import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { authProviderValues } from '@/lib/api/schema';
import { Banner, Text, Touchable } from '@/lib/components/ui';
import { useSignIn } from '@/lib/hooks/useSignIn';
import { SIGN_IN_COLORS } from '@/lib/theme/signInColors';
import { useThemeName } from '@/lib/theme/useColors';

import { ProviderLogo } from './ProviderLogo';

interface SignInButtonsProps {
  /** Continues the action that needed an account. Requests made from it carry the new token. */
  onSignedIn?: () => void;
}

/** Apple's and Google's buttons, with progress and the reason for a failure. */
export function SignInButtons({ onSignedIn }: SignInButtonsProps) {
  const { t } = useTranslation();
  const themeName = useThemeName();
  const { startSignIn, pendingProvider, failure } = useSignIn(onSignedIn);

  return (
    <View className="gap-2.5">
      {authProviderValues.map((provider) => {
        const { color, ...surfaceStyle } = SIGN_IN_COLORS[provider][themeName];
        const label = t(`account.signInWith.${provider}`);
        return (
          <Touchable
            key={provider}
            aria-label={label}
            aria-busy={pendingProvider === provider}
            disabled={pendingProvider !== null}
            className="min-h-[52px] flex-row items-center justify-center gap-2.5 rounded-[14px] border px-4 py-2"
            style={surfaceStyle}
            onPress={() => startSignIn(provider)}
          >
            {pendingProvider === provider ? (
              <ActivityIndicator color={color} />
            ) : (
              <ProviderLogo provider={provider} color={color} />
            )}
            <Text variant="bodyStrong" className="shrink text-center" style={{ color }}>
              {label}
            </Text>
          </Touchable>
        );
      })}
      {failure && (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          title={t(`account.signInFailure.${failure.reason}`, {
            provider: t(`account.provider.${failure.provider}`),
          })}
        />
      )}
    </View>
  );
}
