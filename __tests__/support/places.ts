import { buildPlace } from './builders';
import { server } from './server';

export function buildPlaceDetail(overrides = {}) {
  const { distanceM, ...place } = buildPlace(overrides);
  return {
    photos: [],
    lockedPhotoCount: 0,
    dinerPhotos: [],
    reviews: [],
    lockedReviewCount: 0,
    weeklyHours: [],
    attributions: [],
    ...place,
  };
}

export function stubPlaceDetail(overrides = {}) {
  const detail = buildPlaceDetail(overrides);
  server.onGet(`/places/${detail.placeId}`).reply(200, detail);
}

export function buildPhotos(photoCount) {
  return Array.from({ length: photoCount }, (_, index) => ({
    url: `/places/Maison-Zaatar/photos/${index}?signature=s`,
    authors: [{ name: `Author ${index + 1}`, url: `https://maps.example/authors/${index}` }],
    googleMapsUrl: `https://maps.example/photos/${index}`,
    flagUrl: `https://maps.example/photos/${index}/report`,
  }));
}

export function buildReview({ authorName = 'Nadia Karim', ...overrides } = {}) {
  return {
    author: { name: authorName, url: 'https://maps.example/authors/nadia' },
    authorInitials: 'NK',
    rating: 4,
    text: 'Lovely mezze.',
    time: '2027-01-11T18:00:00Z',
    mentionedDiets: [],
    googleMapsUrl: 'https://maps.example/reviews/1',
    flagUrl: 'https://maps.example/reviews/1/report',
    ...overrides,
  };
}
