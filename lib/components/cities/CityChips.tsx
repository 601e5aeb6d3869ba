import { View } from 'react-native';

import type { City } from '@/lib/api/schema';
import { Chip, Text } from '@/lib/components/ui';
import { selectCity } from '@/lib/stores/exploreStore';

/** Cities that one tap makes the search area. */
export function CityChips({ title, cities }: { title: string; cities: City[] }) {
  if (cities.length === 0) return null;

  return (
    <View className="mt-2 gap-1">
      <Text role="heading" variant="smallStrong" color="muted" className="text-center">
        {title}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-2">
        {cities.map((city) => (
          <Chip
            key={`${city.name} ${city.lat}`}
            label={city.name}
            onPress={() => selectCity(city)}
          />
        ))}
      </View>
    </View>
  );
}
