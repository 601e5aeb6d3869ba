import account from './account.json';
import cities from './cities.json';
import common from './common.json';
import cuisines from './cuisines.json';
import detail from './detail.json';
import diets from './diets.json';
import dinerPhotos from './dinerPhotos.json';
import diningCard from './diningCard.json';
import directions from './directions.json';
import explore from './explore.json';
import favorites from './favorites.json';
import find from './find.json';
import forms from './forms.json';
import links from './links.json';
import location from './location.json';
import map from './map.json';
import onboarding from './onboarding.json';
import paywall from './paywall.json';
import photos from './photos.json';
import place from './place.json';
import premium from './premium.json';
import profile from './profile.json';
import report from './report.json';
import trips from './trips.json';
import visit from './visit.json';

export const fr = {
  account,
  cities,
  common,
  cuisines,
  detail,
  diets,
  dinerPhotos,
  diningCard,
  directions,
  explore,
  favorites,
  find,
  forms,
  links,
  location,
  map,
  onboarding,
  paywall,
  photos,
  place,
  premium,
  profile,
  report,
  trips,
  visit,
};
