import {
  centerCamera,
  fitCamera,
  getExpansionZoom,
  getVisibleBounds,
  MAP_COLORS,
  MAX_ZOOM,
  projectToWorld,
  type Camera,
  type MapInsets,
  type Pin,
  type PixelSize,
} from '@cornerpost/map-tiles';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { MapControls } from './MapControls';
import { MapFrame } from './MapFrame';
import { useCameraGestures, ZOOM_STEP_SCALE } from './useCameraGestures';
import { toLiveCamera, zoomCamera } from '@/lib/map/liveCamera';
import type { MapFocus, PointsMapViewProps } from '@/lib/map/pointsMapView';

// A gesture uncovers area that is not drawn yet. From this zoom on it is more likely land than sea.
const MIN_INLAND_ZOOM = 7;

function getFocusCamera(focus: MapFocus, size: PixelSize, insets: MapInsets, currentZoom = MAX_ZOOM): Camera {
  return 'bounds' in focus
    ? fitCamera(focus.bounds, size, insets)
    : centerCamera(projectToWorld(focus.center), currentZoom, insets);
}

function SizedMap(props: PointsMapViewProps & { size: PixelSize }): ReactElement {
  const { size, insets, focus, points, highlightedPoint, userCoordinates, onPointPress, onBoundsChange } = props;
  const { camera, liveCamera, gesture, animateCamera } = useCameraGestures(
    () => getFocusCamera(focus, size, insets),
    size,
  );

  function showFocus(target: MapFocus, zoom = camera.zoom): void {
    animateCamera(toLiveCamera(getFocusCamera(target, size, insets, zoom)));
  }

  function openPin(pin: Pin): void {
    if (pin.type === 'point') {
      onPointPress(pin.point);
    } else {
      showFocus({ center: pin }, getExpansionZoom(pin, camera.zoom));
    }
  }

  function scaleMap(scale: number): void {
    animateCamera(zoomCamera(liveCamera.get(), scale, { x: 0, y: (insets.top - insets.bottom) / 2 }));
  }

  const [initialFocus] = useState(focus);
  const handleFocusChange = useEffectEvent(showFocus);
  useEffect(() => {
    if (focus !== initialFocus) {
      handleFocusChange(focus);
    }
  }, [focus, initialFocus]);

  const { top, bottom } = insets;
  useEffect(
    () => onBoundsChange(getVisibleBounds({ ...camera, ...size }, { top, bottom })),
    [camera, size, top, bottom, onBoundsChange],
  );

  const backgroundColor = camera.zoom >= MIN_INLAND_ZOOM ? MAP_COLORS.land : MAP_COLORS.water;
  return (
    <>
      <GestureDetector gesture={gesture}>
        {/* Screen readers get the same points from the list, in a meaningful order. */}
        <View aria-hidden onTouchStart={Keyboard.dismiss} style={[styles.viewport, { backgroundColor }]}>
          <MapFrame
            key={`${camera.x}/${camera.y}/${camera.zoom}`}
            camera={camera}
            liveCamera={liveCamera}
            size={size}
            insets={insets}
            points={points}
            highlightedPoint={highlightedPoint}
            userCoordinates={userCoordinates}
            onPinPress={openPin}
          />
        </View>
      </GestureDetector>
      <MapControls
        camera={camera}
        bottomInset={insets.bottom}
        onZoomIn={() => scaleMap(ZOOM_STEP_SCALE)}
        onZoomOut={() => scaleMap(1 / ZOOM_STEP_SCALE)}
      />
    </>
  );
}

/** The PointsMapView that draws the bundled tiles. It fills its parent. */
export function VectorMap(props: PointsMapViewProps): ReactElement {
  const [size, setSize] = useState<PixelSize | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab can be laid out with no size.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View testID="map" onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
