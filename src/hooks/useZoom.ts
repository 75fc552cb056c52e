import { useEffect, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Highlight } from '../types/api';
import type { Point } from '../types/geometry';
import {
  clampTransform,
  computeOpeningTransform,
  MIN_ZOOM_SCALE,
  scaleAboutHighlight,
  scaleAboutPoint,
  type ZoomBounds,
  type ZoomTransform,
} from '../utils/zoomTransform';

const WHOLE_IMAGE_TRANSFORM: ZoomTransform = { scale: MIN_ZOOM_SCALE, x: 0, y: 0 };
/** The area to centre on in an image without a highlight. */
const IMAGE_TOP: Highlight = { x: 0, y: 0, w: 1, h: 0.1 };
const BUTTON_ZOOM_FACTOR = 1.6;
const DOUBLE_TAP_ZOOM_FACTOR = 2.5;
const BUTTON_PAN_VIEWPORT_RATIO = 1 / 3;
// The phone defaults are 200 ms, which is too short for a slow tap, and any distance.
const DOUBLE_TAP_MAX_DELAY_MS = 500;
const DOUBLE_TAP_MAX_DISTANCE = 40;

export interface Zoom {
  gesture: ComposedGesture;
  transform: SharedValue<ZoomTransform>;
  canZoomIn: boolean;
  isZoomed: boolean;
  zoomIn(): void;
  zoomOut(): void;
  /** Reveals more of the image in `direction`, whose components are -1, 0 or 1. */
  panTowards(direction: Point): void;
}

export function useZoom(bounds: ZoomBounds, highlight: Highlight | null): Zoom {
  const target = highlight ?? IMAGE_TOP;
  const openingTransform = computeOpeningTransform(target, bounds);
  const transform = useSharedValue(openingTransform);
  // A copy of the scale, updated when a gesture ends, for the buttons' disabled state.
  const [settledScale, setSettledScale] = useState(openingTransform.scale);

  // The first layout, rotation and split screen each change `bounds`.
  useEffect(() => {
    const nextTransform = computeOpeningTransform(target, bounds);
    transform.set(nextTransform);
    scheduleOnRN(setSettledScale, nextTransform.scale);
  }, [transform, target, bounds]);

  const pinch = Gesture.Pinch()
    .withTestId('zoom-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      transform.set(
        scaleAboutPoint(transform.get(), scaleChange, { x: focalX, y: focalY }, bounds),
      );
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(setSettledScale, transform.get().scale);
    });

  const pan = Gesture.Pan()
    .withTestId('zoom-pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, bounds));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('zoom-double-tap')
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MAX_DELAY_MS)
    .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
    .onStart(({ x, y }) => {
      'worklet';
      const nextTransform =
        transform.get().scale === bounds.maxScale
          ? WHOLE_IMAGE_TRANSFORM
          : scaleAboutPoint(transform.get(), DOUBLE_TAP_ZOOM_FACTOR, { x, y }, bounds);
      transform.set(nextTransform);
      scheduleOnRN(setSettledScale, nextTransform.scale);
    });

  function applyTransform(nextTransform: ZoomTransform): void {
    transform.set(nextTransform);
    setSettledScale(nextTransform.scale);
  }

  function scaleImage(factor: number): void {
    applyTransform(scaleAboutHighlight(transform.get(), factor, target, bounds));
  }

  function panTowards(direction: Point): void {
    const current = transform.get();
    const x = current.x - direction.x * bounds.viewport.width * BUTTON_PAN_VIEWPORT_RATIO;
    const y = current.y - direction.y * bounds.viewport.height * BUTTON_PAN_VIEWPORT_RATIO;
    applyTransform(clampTransform({ scale: current.scale, x, y }, bounds));
  }

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    transform,
    canZoomIn: settledScale < bounds.maxScale,
    isZoomed: settledScale > MIN_ZOOM_SCALE,
    zoomIn: () => scaleImage(BUTTON_ZOOM_FACTOR),
    zoomOut: () => scaleImage(1 / BUTTON_ZOOM_FACTOR),
    panTowards,
  };
}
