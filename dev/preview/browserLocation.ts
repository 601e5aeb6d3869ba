import type { LocationService } from '@/lib/services/location';

/** A browser prompts on the first position request, so an undecided permission counts as given. */
async function hasPermission(): Promise<boolean> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state !== 'denied';
}

export const browserLocation: LocationService = {
  hasPermission,
  requestPermission: hasPermission,
  getPosition: () =>
    new Promise((resolve, reject) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        reject,
      );
    }),
  openSettings: async () => {
    window.alert("A phone opens its settings here. Allow location in the browser's site settings.");
  },
};
