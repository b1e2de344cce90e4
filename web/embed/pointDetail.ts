import {
  formatAddress,
  getLocalTime,
  getOpenState,
  getWeekday,
  listHoursRows,
  type Point,
} from '@cornerpost/contracts';
import { createElement, getElement } from './dom';

export function renderPointDetail(point: Point, isChosen: boolean): void {
  const now = getLocalTime(new Date(), point.timezone);
  const { isOpen, description } = getOpenState(point.hours, now);
  const hoursRows = listHoursRows(point.hours).map(({ weekdays, daysLabel, hoursLabel }) =>
    createElement(
      'tr',
      { className: weekdays.includes(getWeekday(now)) ? 'today' : '' },
      createElement('th', { scope: 'row' }, daysLabel),
      createElement('td', {}, hoursLabel),
    ),
  );

  getElement('detail-name').textContent = point.name;
  getElement('detail-address').textContent = formatAddress(point);
  getElement('detail-state').textContent = description;
  getElement('detail-state').classList.toggle('open', isOpen);
  getElement('detail-hours').replaceChildren(...hoursRows);
  getElement('choose').textContent = isChosen ? 'Your pickup point' : 'Choose this point';
  getElement('choose').classList.toggle('chosen', isChosen);
}
