import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Place, TravelMode } from '@/lib/api/schema';
import { useBackAction } from '@/lib/hooks/useBackAction';
import { useRoute } from '@/lib/hooks/useRoute';

import { ModeToggle } from './ModeToggle';
import { RouteContent } from './RouteContent';
import { RouteMap } from './RouteMap';
import { RoutePanel } from './RoutePanel';

const COLLAPSED_PANEL_HEIGHT = 364;
const MAX_COLLAPSED_WINDOW_FRACTION = 0.6;
/** What the expanded panel leaves below the status bar, for the header and Google's logo. */
const MIN_MAP_HEIGHT = 164;

interface DirectionsViewProps {
  place: Place;
  initialMode: TravelMode;
}

export function DirectionsView({ place, initialMode }: DirectionsViewProps) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [mode, setMode] = useState(initialMode);
  const routeStates = { walk: useRoute(place, 'walk'), drive: useRoute(place, 'drive') };
  const state = routeStates[mode];
  const hasModes = state.status !== 'noLocation' && state.status !== 'tooFar';
  const collapsedHeight = Math.min(
    COLLAPSED_PANEL_HEIGHT + insets.bottom,
    Math.round(height * MAX_COLLAPSED_WINDOW_FRACTION),
  );
  const expandedHeight = height - insets.top - MIN_MAP_HEIGHT;
  const [isExpansionRequested, setIsExpansionRequested] = useState(false);
  const isExpandable = Boolean(state.route?.steps.length);
  const isExpanded = isExpandable && isExpansionRequested;
  useBackAction(isExpanded, () => setIsExpansionRequested(false));

  return (
    <View className="flex-1 bg-background">
      <RouteMap
        place={place}
        route={state.route}
        coveredHeight={isExpanded ? expandedHeight : collapsedHeight}
      />
      <RoutePanel
        collapsedHeight={collapsedHeight}
        expandedHeight={expandedHeight}
        isExpandable={isExpandable}
        isExpanded={isExpanded}
        onExpandedChange={setIsExpansionRequested}
      >
        {hasModes && <ModeToggle routeStates={routeStates} value={mode} onChange={setMode} />}
        {/* The key starts each mode's steps from the top. */}
        <RouteContent key={mode} place={place} mode={mode} state={state} />
      </RoutePanel>
    </View>
  );
}
