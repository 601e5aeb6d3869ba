import type { MapStyleElement } from 'react-native-maps';

import { FIXED_COLORS, PALETTES } from './colors';

const light = {
  land: '#ECEAF2',
  road: PALETTES.light.surface,
  park: '#CDEBD3',
  water: '#BBD9F5',
  label: PALETTES.light.muted,
  route: FIXED_COLORS.primary,
  circleFill: 'rgba(124, 58, 237, 0.04)',
  circleStroke: 'rgba(124, 58, 237, 0.6)',
};

const dark: typeof light = {
  land: '#161B25',
  road: PALETTES.dark.border,
  park: '#15302A',
  water: '#132B47',
  label: PALETTES.dark.muted,
  route: PALETTES.dark.accent,
  circleFill: 'rgba(167, 139, 250, 0.05)',
  circleStroke: 'rgba(167, 139, 250, 0.6)',
};

export const MAP_PALETTES = { light, dark };

export const ROUTE_STROKE_WIDTH = 6;
export const CIRCLE_STROKE_WIDTH = 1.5;

function createGoogleStyle({ land, road, park, water, label }: typeof light): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    // Google's own restaurant pins could be mistaken for matches.
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'road', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ];
}

export const GOOGLE_MAP_STYLES = { light: createGoogleStyle(light), dark: createGoogleStyle(dark) };

/** The shadow of a control or a card that overlays the map. */
export const FLOATING_STYLE = {
  boxShadow: '0 0 0 1px rgba(255, 255, 255, 0.08), 0 2px 10px rgba(15, 20, 25, 0.16)',
};
