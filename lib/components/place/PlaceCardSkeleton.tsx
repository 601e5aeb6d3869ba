import { View } from 'react-native';

import { Card, SkeletonBlock } from '@/lib/components/ui';

export function PlaceCardSkeleton() {
  return (
    <Card>
      <SkeletonBlock className="aspect-[49/20] w-full" />
      <View className="gap-2.5 p-3.5">
        <SkeletonBlock className="h-5 w-1/2 rounded-md" />
        <SkeletonBlock className="h-3.5 w-3/4 rounded-md" />
        <View className="flex-row gap-1.5">
          <SkeletonBlock className="h-6 w-20 rounded-lg" />
          <SkeletonBlock className="h-6 w-24 rounded-lg" />
        </View>
      </View>
    </Card>
  );
}
