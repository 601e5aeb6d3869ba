import { getControl } from '../flows/controls';
import { openExplore } from '../flows/explore';
import { failRequests, stallRequests } from '../flows/network';
import { findByName } from '../flows/visit';
import { captureScreen } from '../support/capture';
import { test } from '../support/test';

const FIND = '/places/find?*';

test('find by name', async ({ page }) => {
  const field = getControl(page, 'Restaurant name', 'textbox');
  const { places } = await openExplore(page, ['Vegan', 'Gluten-free']);
  await findByName(page, '');
  await captureScreen(page, 'find-intro', 'Have a place in mind?');
  await field.fill(places[0].name.split(' ')[0]);
  await captureScreen(page, 'find', 'Not confirmed');
  await field.fill('zzzzqq');
  await captureScreen(page, 'find-not-found', 'No restaurant found');
  await stallRequests(page, FIND);
  await field.fill('Falafel');
  await captureScreen(page, 'find-loading', 'Restaurant name');
  await failRequests(page, FIND);
  await field.fill('Falafel house');
  await captureScreen(page, 'find-error', 'Try again');
});
