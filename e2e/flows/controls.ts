/** Finds a control by its whole accessible `name`, or by a pattern. */
export function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true });
}

export function pressControl(page, name, role = 'button') {
  return getControl(page, name, role).click();
}
