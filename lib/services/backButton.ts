import { BackHandler } from 'react-native';

/** Android's Back button or gesture. */
export interface BackButtonService {
  /** Calls `listener` instead of going back. Returns the unsubscriber. */
  interceptPresses(listener: () => void): () => void;
}

export const deviceBackButton: BackButtonService = {
  interceptPresses(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
