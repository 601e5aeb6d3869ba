import type { Place } from '@/lib/api/schema';

/** Drops what a search result or a detail adds to `place`, such as its distance and reviews. */
export function pickCardFields(place: Place): Place {
  return {
    placeId: place.placeId,
    name: place.name,
    lat: place.lat,
    lng: place.lng,
    address: place.address,
    locality: place.locality,
    countryCode: place.countryCode,
    cuisine: place.cuisine,
    businessStatus: place.businessStatus,
    rating: place.rating,
    ratingCount: place.ratingCount,
    dinerRating: place.dinerRating,
    dinerRatingCount: place.dinerRatingCount,
    photoUrl: place.photoUrl,
    dietTags: place.dietTags,
    openIntervals: place.openIntervals,
    isAlwaysOpen: place.isAlwaysOpen,
    hoursValidUntil: place.hoursValidUntil,
    utcOffsetMinutes: place.utcOffsetMinutes,
  };
}
