import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/lib/services/services';

/** While `isActive` and the screen is visible, Android's Back calls `onBack` instead of leaving. */
export function useBackAction(isActive: boolean, onBack: () => void): void {
  const { backButton } = useServices();
  const isEnabled = useIsFocused() && isActive;

  useEffect(() => {
    if (isEnabled) return backButton.interceptPresses(onBack);
  }, [backButton, isEnabled, onBack]);
}
