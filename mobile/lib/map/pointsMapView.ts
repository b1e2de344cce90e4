import type { Coordinates, Point } from '@cornerpost/contracts';
import type { Bounds, MapInsets } from '@cornerpost/map-tiles';
import type { ComponentType } from 'react';

/** Bounds to fit, or a position to centre at the current zoom. */
export type MapFocus = { bounds: Bounds } | { center: Coordinates };

export interface PointsMapViewProps {
  points: Point[];
  highlightedPoint: Point | null;
  userCoordinates: Coordinates | null;
  /** The map moves whenever this is a new object. */
  focus: MapFocus;
  insets: MapInsets;
  onPointPress: (point: Point) => void;
  /** Called with the bounds between the insets each time the map comes to rest. */
  onBoundsChange: (bounds: Bounds) => void;
}

export type PointsMapView = ComponentType<PointsMapViewProps>;
