import { randomUUID } from 'node:crypto';

import { getControl, pressControl } from './controls';
import { localizePart } from '../support/language';
import { expect } from '../support/test';

export function openTab(page, name) {
  return pressControl(page, name, 'tab');
}

/** Completes the dev account picker. */
export async function pickAccount(page, subject = randomUUID()) {
  await getControl(page, 'Another account', 'textbox').fill(subject);
  await pressControl(page, 'Use this account');
}

/** Signs in on Profile and waits for the first sync. Returns `subject`, by default a new account. */
export async function signIn(page, { subject = randomUUID(), provider = 'Google' } = {}) {
  await openTab(page, 'Profile');
  await pressControl(page, `Sign in with ${provider}`);
  await pickAccount(page, subject);
  await expect(page.getByTestId('profile-account')).toContainText(localizePart('Synced'));
  return subject;
}
