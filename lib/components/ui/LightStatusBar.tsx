import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** For a screen whose top is dark in both themes. It yields to a screen that covers this one. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
