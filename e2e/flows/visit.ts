import { pickAccount } from './account';
import { getControl, pressControl } from './controls';
import { expect } from '../support/test';

export function getPlaceCard(page, { name }) {
  return page.getByTestId('place-card').filter({ has: page.getByText(name, { exact: true }) });
}

export function getTagRow(page, dietName) {
  return page.getByTestId('detail-diet-tag').filter({ hasText: dietName });
}

/** Opens the I Ate Here sheet from Restaurant Detail, gives four stars and presses `choices`. */
export async function fillVisit(page, ...choices) {
  await pressControl(page, 'I ate here');
  for (const choice of ['4 stars out of 5', ...choices]) await pressControl(page, choice, 'radio');
}

/** Submits the open sheet while signed out, and signs in to a new account when it asks. */
export async function submitAsNewUser(page, submitLabel = 'Submit') {
  await pressControl(page, submitLabel);
  await pressControl(page, 'Sign in with Google');
  await pickAccount(page);
}

export function waitForSheetToClose(page) {
  return expect(getControl(page, 'How was it?', 'heading')).toBeHidden();
}

/** Returns a JPEG of a printed page that has `title` over `lines`. */
export async function drawDocument(browser, title, lines) {
  const page = await browser.newPage({ viewport: { width: 600, height: 760 } });
  await page.setContent(`
    <body style="margin: 0; background: #6b4a32; font: 30px/2 serif; text-align: center">
      <div style="display: grid; place-content: center; height: 650px; margin: 48px;
                  border: 8px double #b08d57; background: #fbf5e6; color: #3b2a1a">
        <h1 style="margin: 0">${title}</h1>${lines.join('<br>')}
      </div>
    </body>`);
  const jpeg = await page.screenshot({ type: 'jpeg' });
  await page.close();
  return jpeg;
}

export async function choosePhoto(page, buffer) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, 'Choose a photo'),
  ]);
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Runs `action` and returns the id of the photo that it uploads. */
export async function waitForUpload(page, action) {
  const [response] = await Promise.all([
    page.waitForResponse('**/places/*/diner-photos'),
    action(),
  ]);
  return (await response.json()).photoId;
}

export async function findByName(page, name) {
  await pressControl(page, 'Find a restaurant by name');
  await getControl(page, 'Restaurant name', 'textbox').fill(name);
}
