import { formatAddress, getLocalTime, getOpenState, type Point } from '@cornerpost/contracts';
import { formatPointCount } from '@cornerpost/map-tiles';
import { createElement, createPointIcon, getElement } from './dom';

const MAX_ROW_COUNT = 50;

function createRow(point: Point, onSelect: (point: Point) => void): HTMLElement {
  const { isOpen, description } = getOpenState(point.hours, getLocalTime(new Date(), point.timezone));
  const text = createElement(
    'span',
    { className: 'row-text' },
    createElement('strong', {}, point.name),
    createElement('span', {}, formatAddress(point)),
    createElement('span', { className: isOpen ? 'open-state open' : 'open-state' }, description),
  );
  const button = createElement('button', { type: 'button', id: `row-${point.id}` }, createPointIcon(), text);
  button.addEventListener('click', () => onSelect(point));
  return createElement('li', {}, button);
}

function getHint(pointCount: number): string {
  if (pointCount === 0) {
    return 'No pickup points here. Zoom out or search for a city.';
  }
  return pointCount > MAX_ROW_COUNT
    ? `Zoom in or search for a city to see the other ${pointCount - MAX_ROW_COUNT}.`
    : '';
}

export function renderPointList(points: Point[], onSelect: (point: Point) => void): void {
  getElement('list-title').textContent = `${formatPointCount(points.length)} in view`;
  getElement('point-rows').replaceChildren(
    ...points.slice(0, MAX_ROW_COUNT).map((point) => createRow(point, onSelect)),
  );
  getElement('list-hint').textContent = getHint(points.length);
  getElement('list-scroller').scrollTop = 0;
}

/** Focuses the row of `pointId`, or the title if the point is no longer listed. */
export function focusPointRow(pointId: string | undefined): void {
  (document.getElementById(`row-${pointId}`) ?? getElement('list-title')).focus();
}
