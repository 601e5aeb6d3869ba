import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';

import { useServices } from '@/lib/services/services';

/** Has screen readers speak each new `message` once, as soon as the caller's screen is visible. */
export function useAnnouncement(message: string | undefined): void {
  const { screenReader } = useServices();
  // Undefined outside a navigator, where the caller is always visible.
  const navigation = use(NavigationContext);
  const lastMessageRef = useRef<string>(undefined);

  useEffect(() => {
    function announceChange() {
      if (message && message !== lastMessageRef.current) screenReader.announceMessage(message);
      lastMessageRef.current = message;
    }

    if (navigation && !navigation.isFocused())
      return navigation.addListener('focus', announceChange);
    announceChange();
  }, [message, navigation, screenReader]);
}
