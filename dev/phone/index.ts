import { registerApp } from '@/lib/registerApp';
import { deviceServices } from '@/lib/services/deviceServices';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { getDevServerUrl } from '../serverUrl';
import { AccountPicker } from '../signIn/AccountPicker';
import { testIdentity } from '../signIn/testIdentity';

registerApp(
  {
    ...deviceServices,
    serverUrl: getDevServerUrl(`http://${Constants.expoConfig?.hostUri}`),
    identity: testIdentity,
  },
  createElement(AccountPicker),
);
