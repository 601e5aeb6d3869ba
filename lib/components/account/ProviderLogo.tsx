import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Image } from 'expo-image';

import type { AuthProvider } from '@/lib/api/schema';

interface ProviderLogoProps {
  provider: AuthProvider;
  /** Applies to Apple's logo. Google's always has its own colours. */
  color: string;
}

export function ProviderLogo({ provider, color }: ProviderLogoProps) {
  return provider === 'apple' ? (
    <MaterialCommunityIcons aria-hidden name="apple" size={24} color={color} />
  ) : (
    <Image
      source={require('@/assets/images/google-logo.svg')}
      style={{ width: 20, height: 20 }}
      contentFit="contain"
    />
  );
}
