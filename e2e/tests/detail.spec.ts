import { getControl, pressControl } from '../flows/controls';
import { dragToNextPhoto, openFirstPlace, startPinch, swipeToNextPhoto } from '../flows/detail';
import { openExplore } from '../flows/explore';
import { SERVER_URL } from '../support/addresses';
import { expect, test } from '../support/test';

const getCarousel = (page) => getControl(page, 'Photos', 'slider');

async function shareFirstPlace(page) {
  await openExplore(page, ['Vegan']);
  const name = await openFirstPlace(page);
  await pressControl(page, 'Share');
  const link = await page.getByTestId('toast').getByText(`${SERVER_URL}/p/`).textContent();
  return { name, link };
}

test('a shared link opens its place in a fresh install, and Back goes to Explore', async ({
  page,
}) => {
  const { name, link } = await shareFirstPlace(page);
  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('sumac.'))
      .forEach((key) => localStorage.removeItem(key)),
  );

  // A phone hands the link to the installed app, which routes by its path.
  await page.goto(new URL(link).pathname);
  await expect(getControl(page, name, 'heading')).toBeVisible();
  await pressControl(page, 'Back');
  await expect(page.getByTestId('place-card').first()).toBeVisible();
});

test('without the app, a shared link opens the web page of its place', async ({ page }) => {
  const { name, link } = await shareFirstPlace(page);
  await page.goto(link);

  await expect(getControl(page, name, 'heading')).toBeVisible();
  await expect(getControl(page, 'Open in Sumac', 'link')).toBeVisible();
});

test.describe('photos', () => {
  test.beforeEach(async ({ page }) => {
    const { places } = await openExplore(page, ['Vegan', 'Gluten-free']);
    await page.goto(`/p/${places.find((place) => place.photoUrl).placeId}`);
    await expect(getCarousel(page)).toHaveAttribute('aria-valuetext', 'Photo 1 of 2');
  });

  test('the second photo loads only when the user swipes to it', async ({ page }) => {
    const secondPhoto = page.locator('img[src*="/photos/1?"]');
    await expect(secondPhoto).toHaveCount(0);

    await swipeToNextPhoto(page);
    await expect(secondPhoto).toBeInViewport({ ratio: 0.99 });
  });

  test('a slow drag past halfway turns the page', async ({ page }) => {
    await dragToNextPhoto(page);
    await expect(page.getByText('2 / 2')).toBeVisible();
  });

  test('a tap opens the viewer at the photo that was swiped to', async ({ page }) => {
    await swipeToNextPhoto(page);
    await expect(page.getByText('2 / 2')).toBeVisible();
    await getCarousel(page).click();

    await expect(page.getByText(/^Photo by/)).toBeVisible();
    await expect(getCarousel(page).locator('img[src*="/photos/1?"]')).toBeInViewport();
  });

  test("the viewer's buttons bring the next photo into view", async ({ page }) => {
    await pressControl(page, /View photos/);
    await pressControl(page, 'Next photo');

    await expect(getCarousel(page).locator('img[src*="/photos/1?"]')).toBeInViewport({
      ratio: 0.99,
    });
  });

  test('a pinch magnifies the photo in the viewer', async ({ page }) => {
    await pressControl(page, /View photos/);
    const photo = getCarousel(page).locator('img');
    await expect(page.getByText(/^Photo by/)).toBeVisible();
    await startPinch(page);

    await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(600);
  });
});
