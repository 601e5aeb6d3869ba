import cities from './cities.json';
import common from './common.json';
import cuisines from './cuisines.json';
import diets from './diets.json';
import explore from './explore.json';
import location from './location.json';
import onboarding from './onboarding.json';
import place from './place.json';

export const en = {
  cities,
  common,
  cuisines,
  diets,
  explore,
  location,
  onboarding,
  place,
};
