import type { Coordinates, Point } from '@cornerpost/contracts';
import {
  findNearestPoint,
  getBoundsAround,
  getCityBounds,
  listOpenPoints,
  listPointsInBounds,
  TILESET,
  type Bounds,
  type City,
} from '@cornerpost/map-tiles';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useDeferredValue, useMemo, useState } from 'react';
import { useNow } from './useNow';
import type { MapFocus, PointsMapViewProps } from '@/lib/map/pointsMapView';

export interface PointFinder {
  allPoints: Point[];
  /** Nearest first. */
  pointsInView: Point[];
  nearestPoint: Point | null;
  selectedPoint: Point | null;
  isOpenNowOnly: boolean;
  /** True once the user has opened a city or a point. */
  hasChosenArea: boolean;
  searchText: string;
  mapProps: Omit<PointsMapViewProps, 'insets'>;
  setSearchText: (text: string) => void;
  toggleOpenNowOnly: () => void;
  showPoint: (point: Point) => void;
  showCity: (city: City) => void;
  showUser: () => void;
  clearSelection: () => void;
  /** Closes the search results, or else the point sheet. Null if neither is open. */
  dismissTopLayer: (() => void) | null;
}

/** `user` follows the user and the nearest point, or shows the country while there is no position. */
type FocusRequest = { type: 'user' } | { type: 'fixed'; focus: MapFocus };
type Selection = { type: 'nearest' } | { type: 'none' } | { type: 'point'; pointId: string };

const NO_POINTS: Point[] = [];

function useOpenNowFilter(points: Point[], isEnabled: boolean): Point[] {
  const minuteTimestamp = startOfMinute(useNow()).getTime();
  return useMemo(
    () => (isEnabled ? listOpenPoints(points, new Date(minuteTimestamp)) : points),
    [points, isEnabled, minuteTimestamp],
  );
}

function getMapFocus(request: FocusRequest, userCoordinates: Coordinates | null, nearestPoint: Point | null): MapFocus {
  if (request.type === 'fixed') {
    return request.focus;
  }
  return { bounds: userCoordinates ? getBoundsAround(userCoordinates, nearestPoint) : TILESET.bounds };
}

function findSelectedPoint(selection: Selection, points: Point[], nearestPoint: Point | null): Point | null {
  if (selection.type === 'point') {
    return points.find(({ id }) => id === selection.pointId) ?? null;
  }
  return selection.type === 'nearest' ? nearestPoint : null;
}

/** The state that a map, its search, its list and its point sheet share. */
export function usePointFinder(allPoints = NO_POINTS, userCoordinates: Coordinates | null = null): PointFinder {
  const [searchText, setSearchText] = useState('');
  const [isOpenNowOnly, setIsOpenNowOnly] = useState(false);
  const [focusRequest, setFocusRequest] = useState<FocusRequest>({ type: 'user' });
  const [selection, setSelection] = useState<Selection>({ type: 'nearest' });
  const [visibleBounds, setVisibleBounds] = useState<Bounds>(TILESET.bounds);

  const points = useOpenNowFilter(allPoints, isOpenNowOnly);
  const nearestPoint = useMemo(
    () => userCoordinates && findNearestPoint(points, userCoordinates),
    [points, userCoordinates],
  );
  const selectedPoint = useMemo(
    () => findSelectedPoint(selection, points, nearestPoint),
    [selection, points, nearestPoint],
  );
  const focus = useMemo(
    () => getMapFocus(focusRequest, userCoordinates, nearestPoint),
    [focusRequest, userCoordinates, nearestPoint],
  );
  // Deferred, so that the map redraws before the list is sorted.
  const listBounds = useDeferredValue(visibleBounds);
  const pointsInView = useMemo(
    () => listPointsInBounds(points, listBounds, userCoordinates),
    [points, listBounds, userCoordinates],
  );

  function selectPoint(point: Point, pointFocus: MapFocus): void {
    setSelection({ type: 'point', pointId: point.id });
    setFocusRequest({ type: 'fixed', focus: pointFocus });
  }

  function clearSelection(): void {
    setSelection({ type: 'none' });
    // The user is browsing now, so a new nearest point must not move the map.
    setFocusRequest({ type: 'fixed', focus });
  }

  const dismissSheet = selectedPoint && clearSelection;

  return {
    allPoints,
    pointsInView,
    nearestPoint,
    selectedPoint,
    isOpenNowOnly,
    hasChosenArea: focusRequest.type === 'fixed',
    searchText,
    mapProps: {
      points,
      highlightedPoint: selectedPoint ?? nearestPoint,
      userCoordinates,
      focus,
      onPointPress: (point) => selectPoint(point, { center: point }),
      onBoundsChange: setVisibleBounds,
    },
    setSearchText,
    toggleOpenNowOnly: () => setIsOpenNowOnly(!isOpenNowOnly),
    showPoint: (point) => selectPoint(point, { bounds: getBoundsAround(point) }),
    showCity: (city) => {
      setSearchText('');
      setSelection({ type: 'none' });
      setFocusRequest({ type: 'fixed', focus: { bounds: getCityBounds(city, points) } });
    },
    showUser: () => {
      setSearchText('');
      setSelection({ type: 'nearest' });
      setFocusRequest({ type: 'user' });
    },
    clearSelection,
    dismissTopLayer: searchText === '' ? dismissSheet : () => setSearchText(''),
  };
}
