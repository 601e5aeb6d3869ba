import { focusManager } from '@tanstack/react-query';

/** Calls `listener` each time the app returns to the foreground. Returns the unsubscriber. */
export function subscribeToForeground(listener: () => void): () => void {
  return focusManager.subscribe((isFocused) => {
    if (isFocused) listener();
  });
}
