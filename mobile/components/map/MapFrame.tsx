import {
  getPinBox,
  layOutLabels,
  listDistanceRings,
  listPins,
  MAP_COLORS,
  projectToScreen,
  TILESET,
  type Camera,
  type Pin,
  type PixelSize,
} from '@cornerpost/map-tiles';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { listControlBoxes } from './MapControls';
import { MapLabel } from './MapLabel';
import { MapMarker } from './MapMarker';
import { MapPin } from './MapPin';
import { MapShapes } from './MapShapes';
import { DistanceRings, getRingLabelBox, RingLabel, USER_DOT_SIZE, UserDot } from './UserPosition';
import { getFrameTransform, toLiveCamera, type LiveCamera } from '@/lib/map/liveCamera';
import type { PointsMapViewProps } from '@/lib/map/pointsMapView';

// Drawn beyond each edge, for a gesture to uncover. Android backs an Svg with one bitmap, so it must stay small.
const OVERSCAN_PIXELS = 80;

interface MapFrameProps extends Pick<PointsMapViewProps, 'points' | 'highlightedPoint' | 'userCoordinates' | 'insets'> {
  camera: Camera;
  liveCamera: SharedValue<LiveCamera>;
  size: PixelSize;
  onPinPress: (pin: Pin) => void;
}

/**
 * The map as drawn for one `camera`, transformed to follow `liveCamera`. Give it a new key for each camera: a new
 * frame then mounts with its content and its transform in one commit. Updated in place, the content would arrive from
 * React and the transform from the UI thread, in different display frames, and the map would flicker.
 */
export function MapFrame(props: MapFrameProps): ReactElement {
  const { camera, liveCamera, size, insets, points, highlightedPoint, userCoordinates, onPinPress } = props;
  const drawnCamera = useMemo(() => toLiveCamera(camera), [camera]);
  const frameStyle = useAnimatedStyle(() => ({ transform: getFrameTransform(drawnCamera, liveCamera.get()) }));
  const constantSizeStyle = useAnimatedStyle(() => ({
    transform: [{ scale: liveCamera.get().resolution / drawnCamera.resolution }],
  }));

  const viewport = { ...camera, ...size };
  const drawnViewport = useMemo(
    () => ({ ...camera, width: size.width + 2 * OVERSCAN_PIXELS, height: size.height + 2 * OVERSCAN_PIXELS }),
    [camera, size],
  );
  const pins = useMemo(
    () => listPins(points, drawnViewport, highlightedPoint),
    [points, drawnViewport, highlightedPoint],
  );
  const userBox = userCoordinates && {
    ...projectToScreen(viewport, userCoordinates),
    width: USER_DOT_SIZE,
    height: USER_DOT_SIZE,
  };
  const rings = userCoordinates ? listDistanceRings(userCoordinates, camera.zoom) : [];
  const labels = layOutLabels(TILESET, viewport, [
    ...pins.map((pin) => getPinBox(viewport, pin)),
    ...(userBox ? [userBox, ...rings.map((ring) => getRingLabelBox(userBox, ring))] : []),
    ...listControlBoxes(size, insets),
  ]);

  return (
    <Animated.View style={[styles.frame, frameStyle]}>
      <View style={styles.shapes}>
        <MapShapes viewport={drawnViewport}>
          {userCoordinates && <DistanceRings center={projectToScreen(drawnViewport, userCoordinates)} rings={rings} />}
        </MapShapes>
      </View>
      {labels.map((label) => (
        <MapMarker key={label.name} box={label} style={constantSizeStyle}>
          <MapLabel label={label} />
        </MapMarker>
      ))}
      {userBox &&
        rings.map((ring) => (
          <MapMarker key={ring.label} box={getRingLabelBox(userBox, ring)} style={constantSizeStyle}>
            <RingLabel ring={ring} />
          </MapMarker>
        ))}
      {pins.map((pin) => (
        <MapMarker key={pin.key} box={getPinBox(viewport, pin)} style={constantSizeStyle} isInteractive>
          <MapPin pin={pin} isHighlighted={pin.key === highlightedPoint?.id} onPress={() => onPinPress(pin)} />
        </MapMarker>
      ))}
      {userBox && (
        <MapMarker box={userBox} style={constantSizeStyle}>
          <UserDot />
        </MapMarker>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, pointerEvents: 'box-none' },
  shapes: { position: 'absolute', inset: -OVERSCAN_PIXELS, backgroundColor: MAP_COLORS.water, pointerEvents: 'none' },
});
