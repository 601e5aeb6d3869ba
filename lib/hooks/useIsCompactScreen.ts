import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT = 700;

/** Reports whether the phone is so short that a screen should trim its decoration. */
export function useIsCompactScreen(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}
