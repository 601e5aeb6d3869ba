import type { MapViewProps } from '@/lib/services/map/types';
import { useEffect, useRef, useState, type WheelEvent } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import {
  fitCamera,
  type Frame,
  getViewportCenter,
  interpolateViewport,
  panViewport,
  type Viewport,
  zoomViewport,
} from './viewport';

const ANIMATION_MS = 300;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

/** Moves the viewport with `camera` and with the user's drags, pinches and wheel. */
export function useViewport(
  { camera, onGestureEnd, onBackgroundPress }: MapViewProps,
  frame: Frame,
) {
  const [viewport, setViewport] = useState(() => fitCamera(camera, frame));
  const latest = useRef({ viewport, frame, animationId: 0 }).current;

  useEffect(() => {
    latest.frame = frame;
  });

  // Unlike a phone, a browser window can change its width, so that fits the camera again too.
  useEffect(() => {
    const from = latest.viewport;
    const to = fitCamera(camera, latest.frame, from.scale);
    const startTime = performance.now();

    function drawFrame() {
      const remaining = Math.max(0, 1 - (performance.now() - startTime) / ANIMATION_MS);
      latest.viewport = interpolateViewport(from, to, 1 - remaining ** 3);
      setViewport(latest.viewport);
      if (remaining > 0) latest.animationId = requestAnimationFrame(drawFrame);
    }

    drawFrame();
    return () => cancelAnimationFrame(latest.animationId);
  }, [camera, frame.width, latest]);

  function moveViewport(nextViewport: Viewport) {
    cancelAnimationFrame(latest.animationId);
    latest.viewport = nextViewport;
    setViewport(nextViewport);
  }

  const endGesture = () => onGestureEnd?.(getViewportCenter(latest.viewport));

  const pan = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX: x, changeY: y }) => moveViewport(panViewport(latest.viewport, { x, y })))
    .onEnd(endGesture);
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => moveViewport(zoomViewport(latest.viewport, scaleChange)))
    .onEnd(endGesture);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => onBackgroundPress?.());

  function handleWheel({ deltaY }: WheelEvent) {
    moveViewport(zoomViewport(latest.viewport, 2 ** (-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL)));
    endGesture();
  }

  return { viewport, gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap), handleWheel };
}
