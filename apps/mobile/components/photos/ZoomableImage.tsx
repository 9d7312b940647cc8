import { useEffect, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampZoom, NO_ZOOM, scaleZoom, type Size } from './zoomGeometry';

const DEFAULT_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;

export interface ZoomProps {
  viewport: Size;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

interface ZoomableImageProps extends ZoomProps {
  uri: string;
  label: string;
  /** The image's size on screen at scale 1. */
  size: Size;
}

/** Zooms on a pinch, a double tap or a change of `isZoomed`, and pans while zoomed. */
export function ZoomableImage({
  uri,
  label,
  size,
  viewport,
  isZoomed,
  onZoomChange,
}: ZoomableImageProps): ReactElement {
  const zoom = useSharedValue(NO_ZOOM);

  useEffect(() => {
    const isScaled = zoom.get().scale > 1;
    if (isZoomed !== isScaled) zoom.set(withTiming({ ...NO_ZOOM, scale: isZoomed ? DEFAULT_SCALE : 1 }));
  }, [isZoomed, zoom]);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const scaledZoom = scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport);
      zoom.set(clampZoom(scaledZoom, size, viewport));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onZoomChange, zoom.get().scale > 1);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: (point) => {
      'worklet';
      const target = isZoomed ? NO_ZOOM : scaleZoom(NO_ZOOM, DEFAULT_SCALE, point, viewport);
      zoom.set(
        withTiming({ ...clampZoom(target, size, viewport) }, undefined, (isFinished) => {
          if (isFinished) scheduleOnRN(onZoomChange, !isZoomed);
        }),
      );
    },
  });
  // Declared last: in the browser preview, the last gesture configured decides whether the pager gets swipes.
  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, size, viewport));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View collapsable={false} style={[styles.viewport, viewport]}>
        <Animated.View style={zoomStyle}>
          {/* Without `scale`, Android decodes a local file at the view's size, which blurs when zoomed. */}
          <Image
            accessible
            role="img"
            aria-label={label}
            source={{ uri }}
            resizeMethod="scale"
            style={size}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
