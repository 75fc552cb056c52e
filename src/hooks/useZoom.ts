import { useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type AnimatedStyle, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Highlight } from '../types/api';
import type { Point } from '../types/geometry';
import {
  centreOnPoint,
  clampTransform,
  MIN_ZOOM_SCALE,
  scaleAboutPoint,
  type ZoomBounds,
  type ZoomTransform,
} from '../utils/zoomTransform';

const INITIAL_TRANSFORM: ZoomTransform = { scale: MIN_ZOOM_SCALE, x: 0, y: 0 };
const BUTTON_ZOOM_FACTOR = 1.6;
const DOUBLE_TAP_ZOOM_FACTOR = 2.5;
const BUTTON_PAN_VIEWPORT_SHARE = 1 / 3;

export interface Zoom {
  gesture: ComposedGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
  canZoomIn: boolean;
  isZoomed: boolean;
  zoomIn(): void;
  zoomOut(): void;
  /** Reveals more of the image in `direction`, whose components are -1, 0 or 1. */
  panTowards(direction: Point): void;
}

export function useZoom(bounds: ZoomBounds, highlight: Highlight | null): Zoom {
  const transform = useSharedValue(INITIAL_TRANSFORM);
  // A copy of the scale, updated when a gesture ends, for the buttons' disabled state.
  const [settledScale, setSettledScale] = useState(MIN_ZOOM_SCALE);
  const viewportCentre = { x: bounds.viewport.width / 2, y: bounds.viewport.height / 2 };

  // Rotation and split screen change the bounds.
  useEffect(() => transform.set(clampTransform(transform.get(), bounds)), [transform, bounds]);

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
    .onStart(({ x, y }) => {
      'worklet';
      const nextTransform =
        transform.get().scale > MIN_ZOOM_SCALE
          ? INITIAL_TRANSFORM
          : scaleAboutPoint(transform.get(), DOUBLE_TAP_ZOOM_FACTOR, { x, y }, bounds);
      transform.set(nextTransform);
      scheduleOnRN(setSettledScale, nextTransform.scale);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function applyTransform(nextTransform: ZoomTransform): void {
    transform.set(nextTransform);
    setSettledScale(nextTransform.scale);
  }

  function zoomIn(): void {
    const current = transform.get();
    if (highlight && current.scale === MIN_ZOOM_SCALE) {
      const target = { x: highlight.x + highlight.w / 2, y: highlight.y + highlight.h / 2 };
      applyTransform(centreOnPoint(BUTTON_ZOOM_FACTOR, target, bounds));
    } else {
      applyTransform(scaleAboutPoint(current, BUTTON_ZOOM_FACTOR, viewportCentre, bounds));
    }
  }

  function zoomOut(): void {
    applyTransform(
      scaleAboutPoint(transform.get(), 1 / BUTTON_ZOOM_FACTOR, viewportCentre, bounds),
    );
  }

  function panTowards(direction: Point): void {
    const current = transform.get();
    const x = current.x - direction.x * bounds.viewport.width * BUTTON_PAN_VIEWPORT_SHARE;
    const y = current.y - direction.y * bounds.viewport.height * BUTTON_PAN_VIEWPORT_SHARE;
    applyTransform(clampTransform({ scale: current.scale, x, y }, bounds));
  }

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    animatedStyle,
    canZoomIn: settledScale < bounds.maxScale,
    isZoomed: settledScale > MIN_ZOOM_SCALE,
    zoomIn,
    zoomOut,
    panTowards,
  };
}
