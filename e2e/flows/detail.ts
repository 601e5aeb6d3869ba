import { getControl, getDirectionSign } from './controls';
import { expect } from '../support/test';

const TOUCH_STEP_COUNT = 12;
const FRAME_SECONDS = 0.016;

/** Opens Restaurant Detail from the first card on Explore, and returns the place's name. */
export async function openFirstPlace(page) {
  const nameText = page.getByTestId('place-name').first();
  const name = await nameText.textContent();
  await nameText.click();
  await expect(getControl(page, name, 'heading')).toBeVisible();
  return name;
}

/**
 * Moves fingers across the photos on screen, to the x positions that `getPositions` returns for a
 * progress from 0 to 1. Explicit timestamps keep their velocity the same on a busy machine.
 */
async function moveTouches(page, getPositions, { shouldRelease, stepSeconds = FRAME_SECONDS }) {
  const devTools = await page.context().newCDPSession(page);
  const { y, height } = await getControl(page, 'Photos', 'slider').boundingBox();
  let timestamp = Date.now() / 1_000;
  const dispatchTouches = (type, positions) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      timestamp: (timestamp += stepSeconds),
      touchPoints: positions.map((x, id) => ({ id, x, y: y + height / 2 })),
    });

  await dispatchTouches('touchStart', getPositions(0));
  for (let step = 1; step <= TOUCH_STEP_COUNT; step++) {
    await dispatchTouches('touchMove', getPositions(step / TOUCH_STEP_COUNT));
  }
  if (shouldRelease) await dispatchTouches('touchEnd', []);
}

export async function swipeToNextPhoto(page) {
  const sign = await getDirectionSign(page);
  await moveTouches(page, (progress) => [200 + sign * (120 - 240 * progress)], {
    shouldRelease: true,
  });
}

/** So slow that the release has no velocity. */
export function dragToNextPhoto(page) {
  const getPositions = (progress) => [340 - 320 * progress];
  return moveTouches(page, getPositions, { shouldRelease: true, stepSeconds: 1 });
}

/** Spreads two fingers and keeps them down. */
export function startPinch(page) {
  const getPositions = (progress) => [165 - 130 * progress, 225 + 130 * progress];
  return moveTouches(page, getPositions, { shouldRelease: false });
}

export async function scrollToSection(page, title) {
  const { y } = await getControl(page, title, 'heading').boundingBox();
  await page
    .getByTestId('detail-scroll')
    .evaluate((view, offset) => (view.scrollTop += offset), y - 120);
}
