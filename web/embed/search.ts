import { formatAddress, type Point } from '@cornerpost/contracts';
import { type City, describeCity, searchCities, searchPoints, TILESET } from '@cornerpost/map-tiles';
import { createElement, getElement } from './dom';
import { isModal } from './host';

interface SearchHandlers {
  onSelectCity: (city: City) => void;
  onSelectPoint: (point: Point) => void;
}

interface SearchResult {
  title: string;
  description: string;
  select: () => void;
}

const MAX_POINT_RESULT_COUNT = 8;

function listResults(points: Point[], query: string, { onSelectCity, onSelectPoint }: SearchHandlers): SearchResult[] {
  const cityResults = searchCities(TILESET, points, query).map((city) => ({
    title: city.name,
    description: describeCity(city),
    select: () => onSelectCity(city),
  }));
  const pointResults = searchPoints(points, query)
    .slice(0, MAX_POINT_RESULT_COUNT)
    .map((point) => ({ title: point.name, description: formatAddress(point), select: () => onSelectPoint(point) }));
  return [...cityResults, ...pointResults];
}

function createOption({ title, description }: SearchResult, index: number, isActive: boolean): HTMLElement {
  return createElement(
    'li',
    { id: `search-option-${index}`, role: 'option', ariaSelected: String(isActive) },
    createElement('strong', {}, title),
    createElement('span', {}, description),
  );
}

/** Runs the search field as an ARIA combobox whose first match is selected automatically. */
export function startSearch(points: Point[], handlers: SearchHandlers): void {
  const input = getElement<HTMLInputElement>('search-input');
  const popup = getElement('search-popup');
  let results: SearchResult[] = [];
  let activeIndex = 0;

  function closePopup(): void {
    popup.hidden = true;
    input.ariaExpanded = 'false';
    input.removeAttribute('aria-activedescendant');
  }

  function openPopup(): void {
    const options = results.map((result, index) => {
      const option = createOption(result, index, index === activeIndex);
      option.addEventListener('click', () => selectResult(result));
      return option;
    });
    popup.hidden = false;
    getElement('search-options').replaceChildren(...options);
    getElement('search-status').textContent = options.length === 0 ? 'Nothing found. Try the name of your town.' : '';
    input.ariaExpanded = 'true';
    input.setAttribute('aria-activedescendant', options[activeIndex]?.id ?? '');
    options[activeIndex]?.scrollIntoView({ block: 'nearest' });
  }

  function selectResult({ title, select }: SearchResult): void {
    input.value = title;
    // Leaving the field closes the popup and a phone's keyboard.
    input.blur();
    select();
  }

  input.addEventListener('input', () => {
    results = listResults(points, input.value, handlers);
    activeIndex = 0;
    if (input.value.trim()) {
      openPopup();
    } else {
      closePopup();
    }
  });
  input.addEventListener('keydown', (event) => {
    const activeResult = results[activeIndex];
    if (event.key === 'Escape' && !popup.hidden) {
      event.preventDefault();
      closePopup();
    } else if (event.key === 'Enter' && activeResult) {
      selectResult(activeResult);
    } else if ((event.key === 'ArrowDown' || event.key === 'ArrowUp') && activeResult) {
      event.preventDefault();
      activeIndex = (activeIndex + (event.key === 'ArrowDown' ? 1 : results.length - 1)) % results.length;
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
