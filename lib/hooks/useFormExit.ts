import { useServices } from '@/lib/services/services';
import { showToast } from '@/lib/stores/toastStore';

import { useDiscardGuard } from './useDiscardGuard';

/** Closes a `SheetForm` after a confirmed discard or a successful submission. */
export function useFormExit(hasDraft: boolean) {
  const { haptics } = useServices();
  const { closeAfterSave, dialogProps } = useDiscardGuard(hasDraft);

  function closeWithToast(message: string): void {
    void haptics.playSuccess();
    showToast({ message });
    closeAfterSave();
  }

  return { closeWithToast, dialogProps };
}

export type FormExit = ReturnType<typeof useFormExit>;
