import { screen } from '@testing-library/react-native';

import { advanceTime, navigateTo, pressControl, renderApp } from '../support/app';
import { buildPlace } from '../support/builders';
import { stubSearch } from '../support/server';
import { services, setOnline } from '../support/services';

const countAnnouncements = (pattern) =>
  services.screenReader.announceMessage.mock.calls.filter(([message]) => pattern.test(message))
    .length;

/** Follows iOS, which joins the label or else the text of every descendant, hidden ones too. */
function getVoiceOverName(element) {
  if (typeof element === 'string') return element;
  return element.props['aria-label'] || element.children.map(getVoiceOverName).join(' ');
}

beforeEach(async () => {
  stubSearch({ places: [buildPlace(), buildPlace({ name: 'Komorebi' })] });
  await renderApp();
  await screen.findByText('Komorebi');
});

test('the count of results is announced once, also after a visit to another tab', async () => {
  await navigateTo('/profile');
  await navigateTo('/');

  expect(countAnnouncements(/^2 /)).toBe(1);
});

test('a hidden screen announces nothing', async () => {
  await navigateTo('/profile');
  await setOnline(false);

  expect(countAnnouncements(/Offline/)).toBe(0);
});

test('a banner that appeared on a hidden screen is announced on return', async () => {
  await navigateTo('/profile');
  await setOnline(false);
  await navigateTo('/');

  expect(countAnnouncements(/Offline/)).toBe(1);
});

test('two toasts with the same text are both announced', async () => {
  await pressControl(/Maison Zaatar/, 'checkbox');
  await pressControl(/Komorebi/, 'checkbox');

  expect(countAnnouncements(/^Saved/)).toBe(2);
});

test("a toast's action stays longer for a screen reader", async () => {
  services.screenReader.isEnabled.mockResolvedValue(true);
  await pressControl(/Komorebi/, 'checkbox');
  await advanceTime(15_000);

  expect(screen.getByTestId('toast')).toBeOnTheScreen();
});

test("a card's name holds no icon glyph", () => {
  const card = screen.getByRole('button', { name: /Komorebi/ });
  expect(getVoiceOverName(card)).not.toMatch(/\p{Private_Use}/u);
});
