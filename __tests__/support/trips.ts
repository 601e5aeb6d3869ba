import { renderSignedIn } from './account';
import { advanceTime } from './app';
import { buildFavorite } from './favorites';
import { MAP_PLACES } from './map';
import { server } from './server';

/** Opens Favorites with Maison Zaatar and Komorebi in "Paris", and Trattoria Verde in "São Paulo". */
export async function renderTrips({ retiredPlaceIds = [], pendingPlaceIds = [] } = {}) {
  const missingIds = [...retiredPlaceIds, ...pendingPlaceIds];
  const places = MAP_PLACES.filter(({ placeId }) => !missingIds.includes(placeId));
  server.onPost('/places/lookup').reply(200, { places, retiredPlaceIds, pendingPlaceIds });
  const favorites = [
    buildFavorite('Maison Zaatar', { tripLabel: 'Paris', createdAt: '2027-01-08T18:00:00Z' }),
    buildFavorite('Komorebi', { tripLabel: 'Paris' }),
    buildFavorite('Trattoria Verde', { tripLabel: 'São Paulo' }),
  ];
  await renderSignedIn({ url: '/favorites', favorites });
  await advanceTime(0);
}
