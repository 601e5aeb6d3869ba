import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { goBack } from '@/lib/utils/navigation';

/** While `hasDraft`, prevents the screen's removal until the user confirms in a `Dialog`. */
export function useDiscardGuard(hasDraft: boolean) {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasDraft, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    /** Closes the screen without asking. */
    closeAfterSave() {
      isSavedRef.current = true;
      goBack();
    },
    dialogProps: {
      isVisible: blockedAction !== null,
      onCancel: () => setBlockedAction(null),
      onConfirm() {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      },
    },
  };
}
