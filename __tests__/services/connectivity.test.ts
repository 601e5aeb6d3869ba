import { refresh } from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';

import { deviceConnectivity } from '@/lib/services/connectivity';

test('the connection is read again when the app returns to the foreground', () => {
  const unsubscribe = deviceConnectivity.subscribe(jest.fn());
  focusManager.setFocused(false);
  focusManager.setFocused(true);
  unsubscribe();

  expect(refresh).toHaveBeenCalledTimes(1);
});
