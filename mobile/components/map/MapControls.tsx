import {
  formatCredits,
  getScaleBar,
  MAX_ZOOM,
  MIN_ZOOM,
  TILESET,
  type Box,
  type Camera,
  type MapInsets,
  type PixelSize,
} from '@cornerpost/map-tiles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton } from '@/components/core';
import { COLORS, MIN_TARGET_SIZE, SPACING } from '@/constants/design';

const LEGEND_HEIGHT = 30;
const ZOOM_BUTTONS_SIZE = { width: MIN_TARGET_SIZE + SPACING.screen, height: 2 * MIN_TARGET_SIZE };

/** Returns the areas of the viewport where a label would show through or between controls. */
export function listControlBoxes({ width, height }: PixelSize, insets: MapInsets): Box[] {
  const legendTop = height - insets.bottom - LEGEND_HEIGHT;
  return [
    { x: width / 2, y: insets.top / 2, width, height: insets.top },
    { x: width / 2, y: legendTop + LEGEND_HEIGHT / 2, width, height: LEGEND_HEIGHT },
    { x: width - ZOOM_BUTTONS_SIZE.width / 2, y: legendTop - ZOOM_BUTTONS_SIZE.height / 2, ...ZOOM_BUTTONS_SIZE },
  ];
}

interface MapControlsProps {
  camera: Camera;
  bottomInset: number;
  onZoomIn: () => void;
  onZoomOut: () => void;
}

/** The zoom buttons, the scale bar and the credits of the map data. */
export function MapControls({ camera, bottomInset, onZoomIn, onZoomOut }: MapControlsProps): ReactElement {
  const scaleBar = getScaleBar(camera);
  return (
    <View style={[styles.controls, { bottom: bottomInset }]}>
      <IconButton icon="add" label="Zoom in" isDisabled={camera.zoom >= MAX_ZOOM} onPress={onZoomIn} />
      <IconButton icon="remove" label="Zoom out" isDisabled={camera.zoom <= MIN_ZOOM} onPress={onZoomOut} />
      <View style={styles.legend}>
        <View
          accessible
          role="img"
          aria-label={`Map scale: ${scaleBar.label}`}
          style={[styles.scaleBar, { width: scaleBar.pixels }]}
        >
          <AppText variant="small" color={COLORS.secondaryText} allowFontScaling={false} style={styles.scaleLabel}>
            {scaleBar.label}
          </AppText>
        </View>
        <AppText variant="small" color={COLORS.mutedText} align="right" allowFontScaling={false} style={styles.credits}>
          {formatCredits(TILESET)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: SPACING.screen,
    right: SPACING.screen,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.md,
    height: LEGEND_HEIGHT,
    pointerEvents: 'none',
  },
  scaleBar: { borderBottomWidth: 2, borderColor: COLORS.mutedText },
  scaleLabel: { width: 64 },
  credits: { flex: 1, fontSize: 10, lineHeight: 12 },
});
