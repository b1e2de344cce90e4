import type { Point } from '@cornerpost/contracts';
import {
  type City,
  getBoundsAround,
  getCityBounds,
  getVisibleBounds,
  listPointsInBounds,
  searchCities,
  TILESET,
} from '@cornerpost/map-tiles';
import { createBaseMap } from '../map/baseMap';
import { getViewport, showBounds } from '../map/viewport';
import { getElement } from './dom';
import { initialCityName, isModal, postToHost } from './host';
import { createPinLayer } from './pinLayer';
import { renderPointDetail } from './pointDetail';
import { focusPointRow, renderPointList } from './pointList';
import { startSearch } from './search';

// From this zoom on, the map already shows where in its city a point is.
const CITY_ZOOM = 11;

export function startPicker(points: Point[]): void {
  getElement('search').hidden = false;
  getElement('map').hidden = false;

  let selectedPoint: Point | null = null;
  let chosenPoint: Point | null = null;
  // Over an inline map, the wheel keeps scrolling the checkout.
  const map = createBaseMap(getElement('map'), { scrollWheelZoom: isModal });
  const pinLayer = createPinLayer(map, points, selectPoint);

  function renderPicker(): void {
    pinLayer.renderPins(selectedPoint ?? chosenPoint);
    getElement('point-list').hidden = selectedPoint !== null;
    getElement('point-detail').hidden = selectedPoint === null;
    if (selectedPoint) {
      renderPointDetail(selectedPoint, selectedPoint === chosenPoint);
    } else {
      renderPointList(listPointsInBounds(points, getVisibleBounds(getViewport(map))), selectPoint);
    }
  }

  function selectPoint(point: Point): void {
    selectedPoint = point;
    if (map.getZoom() < CITY_ZOOM || !map.getBounds().contains([point.lat, point.lon])) {
      showBounds(map, getBoundsAround(point));
    }
    renderPicker();
    getElement('detail-name').focus();
  }

  function showCity(city: City): void {
    selectedPoint = null;
    showBounds(map, getCityBounds(city, points));
  }

  getElement('back').addEventListener('click', () => {
    const previousPointId = selectedPoint?.id;
    selectedPoint = null;
    renderPicker();
    focusPointRow(previousPointId);
  });
  getElement('choose').addEventListener('click', () => {
    if (selectedPoint) {
      chosenPoint = selectedPoint;
      postToHost({ type: 'select', point: chosenPoint });
      renderPicker();
    }
  });
  map.on('moveend', renderPicker);
  startSearch(points, {
    onSelectCity(city) {
      showCity(city);
      getElement('list-title').focus();
    },
    onSelectPoint: selectPoint,
  });

  const [initialCity] = searchCities(TILESET, points, initialCityName);
  if (initialCity) {
    showCity(initialCity);
  }
  renderPicker();
}
