import { useLocalSearchParams } from 'expo-router';

import { Attributions } from '@/lib/components/detail/Attributions';
import { ContactButtons } from '@/lib/components/detail/ContactButtons';
import { ContributeSection } from '@/lib/components/detail/ContributeSection';
import {
  ClosureBanner,
  DietMismatchBanner,
  OfflineBanner,
  PartialErrorBanner,
} from '@/lib/components/detail/DetailBanners';
import { DetailLayout } from '@/lib/components/detail/DetailLayout';
import { DetailSkeleton, SectionsSkeleton } from '@/lib/components/detail/DetailSkeleton';
import { DietSection } from '@/lib/components/detail/DietSection';
import { HoursSection } from '@/lib/components/detail/HoursSection';
import { LocationSection } from '@/lib/components/detail/LocationSection';
import { PlaceFacts } from '@/lib/components/detail/PlaceFacts';
import { PlaceHeading } from '@/lib/components/detail/PlaceHeading';
import { SummarySection } from '@/lib/components/detail/SummarySection';
import { MissingPlaceState } from '@/lib/components/place/MissingPlaceState';
import { DailyLimitState } from '@/lib/components/premium/DailyLimitState';
import { ReviewSection } from '@/lib/components/reviews/ReviewSection';
import { useDetailOpenCounter, useIsOverDailyLimit } from '@/lib/hooks/useFairUse';
import { usePlaceDetail } from '@/lib/hooks/usePlaceDetail';

export default function PlaceDetailScreen() {
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  const isOverDailyLimit = useIsOverDailyLimit(placeId);
  return isOverDailyLimit ? <DailyLimitState /> : <PlaceDetailContent placeId={placeId} />;
}

function PlaceDetailContent({ placeId }: { placeId: string }) {
  const state = usePlaceDetail(placeId);
  const { status, place, detail, retry } = state;
  useDetailOpenCounter(placeId, status === 'ready');
  if (!place) return status === 'loading' ? <DetailSkeleton /> : <MissingPlaceState {...state} />;

  const isOperational = place.businessStatus === 'operational';

  // What a card lacks comes last, so that nothing moves when `detail` arrives.
  return (
    <DetailLayout key={placeId} place={place} detail={detail}>
      <PlaceHeading place={place} priceLevel={detail?.priceLevel} />
      <ClosureBanner businessStatus={place.businessStatus} />
      <DietMismatchBanner place={place} />
      <OfflineBanner hasDetail={detail !== undefined} />
      {status === 'error' && <PartialErrorBanner onRetry={retry} />}
      {isOperational && <PlaceFacts place={place} />}
      <DietSection place={place} dinerPhotos={detail?.dinerPhotos ?? []} />
      {status === 'loading' && <SectionsSkeleton />}
      {detail && (
        <>
          <ContactButtons detail={detail} />
          <SummarySection summary={detail.summary} />
          <ReviewSection detail={detail} />
          {isOperational && <HoursSection detail={detail} />}
          <LocationSection detail={detail} />
          <ContributeSection placeId={placeId} />
        </>
      )}
      <Attributions attributions={detail?.attributions} />
    </DetailLayout>
  );
}
