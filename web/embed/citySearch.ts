import type { Point } from '@cornerpost/contracts';
import { type City, describeCity, searchCities, TILESET } from '@cornerpost/map-tiles';
import { createElement, getElement } from './dom';
import { isModal } from './host';

function createOption(city: City, index: number, isActive: boolean): HTMLElement {
  return createElement(
    'li',
    { id: `city-option-${index}`, role: 'option', ariaSelected: String(isActive) },
    createElement('strong', {}, city.name),
    createElement('span', {}, describeCity(city)),
  );
}

/** Runs the search field as an ARIA combobox whose first match is selected automatically. */
export function startCitySearch(points: Point[], onSelect: (city: City) => void): void {
  const input = getElement<HTMLInputElement>('search-input');
  const popup = getElement('search-popup');
  let cities: City[] = [];
  let activeIndex = 0;

  function closePopup(): void {
    popup.hidden = true;
    input.ariaExpanded = 'false';
    input.removeAttribute('aria-activedescendant');
  }

  function openPopup(): void {
    const options = cities.map((city, index) => {
      const option = createOption(city, index, index === activeIndex);
      option.addEventListener('click', () => selectCity(city));
      return option;
    });
    popup.hidden = false;
    getElement('city-options').replaceChildren(...options);
    getElement('search-status').textContent = options.length === 0 ? 'No city found. Try a larger town nearby.' : '';
    input.ariaExpanded = 'true';
    input.setAttribute('aria-activedescendant', options[activeIndex]?.id ?? '');
    options[activeIndex]?.scrollIntoView({ block: 'nearest' });
  }

  function selectCity(city: City): void {
    input.value = city.name;
    onSelect(city);
    // Leaving the field closes the popup and a phone's keyboard.
    getElement('list-title').focus();
  }

  input.addEventListener('input', () => {
    cities = searchCities(TILESET, points, input.value);
    activeIndex = 0;
    if (input.value.trim()) {
      openPopup();
    } else {
      closePopup();
    }
  });
  input.addEventListener('keydown', (event) => {
    const activeCity = cities[activeIndex];
    if (event.key === 'Escape' && !popup.hidden) {
      event.preventDefault();
      closePopup();
    } else if (event.key === 'Enter' && activeCity) {
      selectCity(activeCity);
    } else if ((event.key === 'ArrowDown' || event.key === 'ArrowUp') && activeCity) {
      event.preventDefault();
      activeIndex = (activeIndex + (event.key === 'ArrowDown' ? 1 : cities.length - 1)) % cities.length;
      openPopup();
    }
  });
  input.addEventListener('blur', closePopup);
  // Otherwise the field would lose focus, and the popup close, before the click arrives.
  popup.addEventListener('mousedown', (event) => event.preventDefault());

  // An inline map must not take the focus from the checkout form, nor a phone's keyboard cover the map.
  if (isModal && matchMedia('(pointer: fine)').matches) {
    input.focus();
  }
}
