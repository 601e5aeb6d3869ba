import '../support/language';

import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { i18n } from '@/lib/i18n';
import { deviceLocalization } from '@/lib/services/localization';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

async function simulateStart({ language, isRTL }) {
  await i18n.changeLanguage(language);
  reloadAppAsync.mockClear();
  Object.assign(I18nManager, { isRTL, allowRTL: jest.fn(), forceRTL: jest.fn() });
}

test.each([
  { language: 'en', isRTL: false },
  { language: 'ar', isRTL: true },
])('an app that starts in $language with isRTL $isRTL keeps running', async (start) => {
  await simulateStart(start);
  deviceLocalization.applyLanguage(start.language);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('English on a right-to-left phone restarts left to right', async () => {
  await simulateStart({ language: 'en', isRTL: true });
  deviceLocalization.applyLanguage('en');

  expect(I18nManager.allowRTL).toHaveBeenCalledWith(false);
  expect(I18nManager.forceRTL).toHaveBeenCalledWith(false);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('Arabic on a left-to-right phone restarts right to left', async () => {
  await simulateStart({ language: 'ar', isRTL: false });
  deviceLocalization.applyLanguage('ar');

  expect(I18nManager.forceRTL).toHaveBeenCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('a change of language restarts the app', async () => {
  await simulateStart({ language: 'en', isRTL: false });
  deviceLocalization.applyLanguage('fr');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
