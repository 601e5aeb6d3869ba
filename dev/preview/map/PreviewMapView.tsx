import type { MapViewProps } from '@/lib/services/map/types';
import { useColors } from '@/lib/theme/useColors';
import { useState } from 'react';
import { type LayoutRectangle, StyleSheet, Text, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Markers } from './Markers';
import { Shapes } from './Shapes';
import { StreetGrid } from './StreetGrid';
import { useViewport } from './useViewport';

/** Stands in for Google's map, which has no web build. It loads no tiles. */
export function PreviewMapView(props: MapViewProps) {
  const [layout, setLayout] = useState<LayoutRectangle>();

  return (
    <View
      testID="map"
      style={StyleSheet.absoluteFill}
      // A screen beneath another one has no size in the browser.
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setLayout(nativeEvent.layout)}
    >
      {layout && <MapCanvas {...props} layout={layout} />}
    </View>
  );
}

function MapCanvas({ layout, ...props }: MapViewProps & { layout: LayoutRectangle }) {
  const colors = useColors();
  const { width, height } = layout;
  const { padding } = props;
  const { viewport, gesture, handleWheel } = useViewport(props, { width, height, padding });

  return (
    <div
      dir="ltr"
      style={{ position: 'absolute', inset: 0, overflow: 'clip' }}
      onWheel={handleWheel}
    >
      <GestureDetector gesture={gesture}>
        <View style={StyleSheet.absoluteFill}>
          <svg aria-hidden viewBox={[-width / 2, -height / 2, width, height].join(' ')}>
            <StreetGrid viewport={viewport} />
            <Shapes {...props} viewport={viewport} />
          </svg>
        </View>
      </GestureDetector>
      <Markers {...props} viewport={viewport} />
      {/* In the position of Google's logo. */}
      <Text style={[styles.logo, { bottom: padding.bottom, color: colors.muted }]}>
        Preview map
      </Text>
    </div>
  );
}

const styles = StyleSheet.create({
  logo: { position: 'absolute', zIndex: 2, margin: 8, fontSize: 12, pointerEvents: 'none' },
});
