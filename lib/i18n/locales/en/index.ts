import cities from './cities.json';
import common from './common.json';
import cuisines from './cuisines.json';
import detail from './detail.json';
import diets from './diets.json';
import directions from './directions.json';
import explore from './explore.json';
import links from './links.json';
import location from './location.json';
import map from './map.json';
import onboarding from './onboarding.json';
import photos from './photos.json';
import place from './place.json';

export const en = {
  cities,
  common,
  cuisines,
  detail,
  diets,
  directions,
  explore,
  links,
  location,
  map,
  onboarding,
  photos,
  place,
};
