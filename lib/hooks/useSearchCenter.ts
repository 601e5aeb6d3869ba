import { useExploreStore } from '@/lib/stores/exploreStore';
import { useLocationStore } from '@/lib/stores/locationStore';

/** Returns Explore's area and its centre, which is null while the device has no position. */
export function useSearchCenter() {
  const area = useExploreStore((state) => state.area);
  const { position, failure } = useLocationStore();
  return { area, center: area.kind === 'device' ? position : area.center, failure };
}
