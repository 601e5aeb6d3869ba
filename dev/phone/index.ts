import { registerApp } from '@/lib/registerApp';
import { deviceServices } from '@/lib/services/deviceServices';
import Constants from 'expo-constants';

import { sandboxBilling } from '../billing/sandboxBilling';
import { PromptHost } from '../prompts/PromptHost';
import { getDevServerUrl } from '../serverUrl';
import { testIdentity } from '../signIn/testIdentity';

registerApp(
  {
    ...deviceServices,
    serverUrl: getDevServerUrl(`http://${Constants.expoConfig?.hostUri}`),
    billing: sandboxBilling,
    identity: testIdentity,
  },
  PromptHost,
);
