import type { Place } from '@/lib/api/schema';

import type { IconName } from './icons';

/** Each cuisine's icon, and a colour that has 4.5:1 contrast with white. */
export const CUISINE_STYLES: Record<Place['cuisine'], { color: string; icon: IconName }> = {
  italian: { color: '#15803D', icon: 'pizza' },
  japanese: { color: '#DC2626', icon: 'noodles' },
  indian: { color: '#B45309', icon: 'pot-steam' },
  mexican: { color: '#0F766E', icon: 'taco' },
  thai: { color: '#BE185D', icon: 'chili-mild' },
  korean: { color: '#4338CA', icon: 'grill' },
  turkish: { color: '#9F1239', icon: 'kettle-steam' },
  lebanese: { color: '#C2410C', icon: 'fruit-citrus' },
  mediterranean: { color: '#0E7490', icon: 'fruit-grapes' },
  chinese: { color: '#991B1B', icon: 'food-takeout-box' },
  vietnamese: { color: '#4D7C0F', icon: 'bowl-mix' },
  indonesian: { color: '#7C2D12', icon: 'rice' },
  pakistani: { color: '#14532D', icon: 'pot-mix' },
  persian: { color: '#A21CAF', icon: 'flower' },
  middle_eastern: { color: '#8A6A12', icon: 'seed' },
  moroccan: { color: '#701A75', icon: 'tea' },
  african: { color: '#5C4A1E', icon: 'peanut' },
  greek: { color: '#0369A1', icon: 'pillar' },
  french: { color: '#1D4ED8', icon: 'baguette' },
  spanish: { color: '#E11D48', icon: 'white-balance-sunny' },
  american: { color: '#1E3A8A', icon: 'hamburger' },
  brazilian: { color: '#3F6212', icon: 'fire' },
  caribbean: { color: '#047857', icon: 'palm-tree' },
  other: { color: '#57617A', icon: 'silverware-fork-knife' },
};
