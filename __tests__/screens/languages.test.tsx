import { fireEvent, screen, within } from '@testing-library/react-native';
import { getLocales, useLocales } from 'expo-localization';

import { i18n } from '@/lib/i18n';
import { getRouteQuery } from '@/lib/queries/routeQuery';

import { advanceTime, renderApp } from '../support/app';
import { PARIS, PLANS } from '../support/builders';
import { renderDetail } from '../support/detail';
import { PREMIUM_ROUTE, renderDirections } from '../support/directions';
import { normalizeText } from '../support/language';
import { buildReview } from '../support/places';
import { getLastParams, server, stubRoutes } from '../support/server';
import { services } from '../support/services';

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

/** An icon is a glyph in a private use area. */
function getIcon(parent) {
  return within(parent).getByText(/\p{Co}/u, { includeHiddenElements: true });
}

beforeEach(() => {
  useLocales.mockImplementation(getLocales);
});

test("the device's first supported language is applied", async () => {
  useLocales.mockReturnValue([{ languageCode: 'de' }, { languageCode: 'tr' }]);
  await renderApp();

  expect(services.localization.applyLanguage).toHaveBeenLastCalledWith('tr');
});

test('a route in one language is not reused for another', async () => {
  const englishKey = getRouteQuery('place', PARIS, 'walk').queryKey;
  await i18n.changeLanguage('fr');

  expect(getRouteQuery('place', PARIS, 'walk').queryKey).not.toEqual(englishKey);
});

describe('in French', () => {
  beforeEach(() => i18n.changeLanguage('fr'));

  test('a card is in French', async () => {
    await renderApp();
    expect(
      await screen.findByText('Libanais · 240 m · Ouvert jusqu’à 22:30', {
        normalizer: normalizeText,
      }),
    ).toBeOnTheScreen();
  });

  test.each(['/cities/suggestions', '/geocode'])('%s is asked for French names', async (url) => {
    server.onGet('/cities/suggestions').reply(200, { suggestions: [] });
    server.onGet('/geocode').reply(200, { city: null });
    await renderApp({ url: '/city-search' });
    fireEvent.changeText(await screen.findByLabelText('Ville'), 'Lisbonne');
    await advanceTime(300);
    await screen.findByText('Ville introuvable');

    expect(getLastParams(url).language).toBe('fr');
  });

  test('route steps are requested in French', async () => {
    await renderDirections();
    expect(getLastParams('/directions').language).toBe('fr');
  });
});

describe('in Arabic', () => {
  beforeEach(() => i18n.changeLanguage('ar'));

  test('the back arrow is mirrored', async () => {
    await renderDetail();
    expect(getIcon(screen.getByRole('button', { name: 'رجوع' }))).toHaveStyle(MIRRORED_STYLE);
  });

  test('a right turn still points right', async () => {
    stubRoutes({ walk: PREMIUM_ROUTE });
    await renderDirections();
    const [, rightTurn] = await screen.findAllByTestId('route-step');

    expect(getIcon(rightTurn)).not.toHaveStyle(MIRRORED_STYLE);
  });

  test('a field is aligned to the right', async () => {
    await renderApp({ url: '/city-search' });
    expect(await screen.findByLabelText('المدينة')).toHaveStyle({ textAlign: 'right' });
  });

  test('a heading is bold in the system font, on a taller line', async () => {
    await renderDetail();
    expect(screen.getByText('ساعات العمل')).toHaveStyle({
      fontFamily: undefined,
      fontWeight: '700',
      lineHeight: 28,
    });
  });

  test('an English review runs left to right', async () => {
    await renderDetail({ reviews: [buildReview()] });
    expect(screen.getByText('Lovely mezze.')).toHaveStyle({ direction: 'ltr' });
  });

  test("the store's price has the digits of the other numbers", async () => {
    services.billing.getPlans.mockResolvedValue([{ ...PLANS[0], displayPrice: '١٬٢٠٩٫٩٠ ج.م.' }]);
    await renderApp({ url: '/paywall' });

    expect(await screen.findByText('1,209.90 ج.م.')).toBeOnTheScreen();
  });
});
