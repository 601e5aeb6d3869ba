import { getControl, pressControl } from './controls';
import { completeOnboarding } from './onboarding';
import { expect } from '../support/test';

/** Runs `action` and returns the body of the search response that it causes. */
export async function waitForSearch(page, action) {
  const [response] = await Promise.all([page.waitForResponse('**/places/search?*'), action()]);
  return response.json();
}

/** Completes onboarding with `diets`, and returns the search result that Explore then shows. */
export async function openExplore(page, diets = []) {
  const result = await waitForSearch(page, () => completeOnboarding(page, diets));
  await expect(page.getByTestId('place-card').first()).toBeVisible();
  return result;
}

export async function typeCity(page, text) {
  await pressControl(page, /Change search area/);
  await getControl(page, 'City', 'textbox').fill(text);
}

/** Scrolls through the virtualized list, and returns the text of each card from top to bottom. */
export async function readAllCards(page) {
  const summary = await page.getByText(/^\d+ places? within/).textContent();
  const offsetsByText = new Map();

  await expect(async () => {
    const cards = await page.getByTestId('explore-list').evaluate(readRenderedCards);
    cards.forEach(({ text, offset }) => offsetsByText.set(text, offset));
    expect(offsetsByText.size).toBe(parseInt(summary));
  }).toPass({ intervals: [50] });

  return [...offsetsByText].sort((first, second) => first[1] - second[1]).map(([text]) => text);
}

function readRenderedCards(list) {
  const cards = [...list.querySelectorAll('[data-testid="place-card"]')].map((card) => ({
    text: card.innerText,
    offset: list.scrollTop + card.getBoundingClientRect().top,
  }));
  const previousScrollTop = list.scrollTop;
  list.scrollTop += list.clientHeight / 2;
  if (list.scrollTop === previousScrollTop) list.scrollTop = 0;
  return cards;
}

export function parseCardDistanceM(cardText) {
  const [, value, unit] = cardText.match(/· ([\d.]+)\s(k?m) ·/);
  return Number(value) * (unit === 'km' ? 1_000 : 1);
}
