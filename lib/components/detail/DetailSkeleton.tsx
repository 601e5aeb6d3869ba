import { View } from 'react-native';

import { BackButton, Skeleton, SkeletonBlock } from '@/lib/components/ui';

import { DetailBody } from './DetailBody';
import { useDetailDimensions } from './useDetailDimensions';

/** The whole screen, while a place that no cached card holds is loading. */
export function DetailSkeleton() {
  const { photoHeight, headerHeight } = useDetailDimensions();

  return (
    <View className="flex-1 overflow-hidden bg-background">
      <View className="absolute z-10 justify-end px-3.5 pb-1.5" style={{ height: headerHeight }}>
        <BackButton variant="overlay" />
      </View>
      <Skeleton>
        <View style={{ height: photoHeight }}>
          <SkeletonBlock className="flex-1" />
        </View>
        <DetailBody>
          <SkeletonBlock className="h-7 w-3/5 rounded-lg" />
          <SkeletonBlock className="h-3.5 w-4/5 rounded-md" />
          <SkeletonBlock className="h-3.5 w-2/5 rounded-md" />
          <SkeletonBlock className="h-[62px] rounded-2xl" />
          <SectionBlocks />
          <SectionBlocks />
        </DetailBody>
      </Skeleton>
    </View>
  );
}

/** The sections that a card has no data for. */
export function SectionsSkeleton() {
  return (
    <Skeleton>
      <SectionBlocks />
    </Skeleton>
  );
}

function SectionBlocks() {
  return (
    <View className="gap-3 pt-3">
      <SkeletonBlock className="h-5 w-1/3 rounded-md" />
      <SkeletonBlock className="h-32 rounded-2xl" />
    </View>
  );
}
