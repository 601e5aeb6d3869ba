import { localizeName } from '../support/language';

/** Finds a control by its whole accessible `name` in English, or by a pattern. */
export function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name: localizeName(name), exact: true });
}

export function pressControl(page, name, role = 'button') {
  return getControl(page, name, role).click();
}

/** Returns 1 if lines run towards greater x positions, and otherwise -1. */
export function getDirectionSign(page) {
  return page.evaluate(() => (document.dir === 'rtl' ? -1 : 1));
}
