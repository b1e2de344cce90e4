import type { Point } from '@cornerpost/contracts';
import { createFrame, routeFrameMessage } from './frame';
import { openMap } from './modal';

const FIELD_NAMES = ['id', 'name', 'address', 'city'] as const;
const INLINE_MIN_HEIGHT_PIXELS = 600;

function publishPoint(sourceElement: HTMLElement, point: Point): void {
  // A framework may have replaced the button while the modal was open.
  const target = sourceElement.isConnected ? sourceElement : document.body;
  const scope = target.closest('form') ?? document;
  for (const fieldName of FIELD_NAMES) {
    for (const field of scope.querySelectorAll(`[data-cornerpost-field="${fieldName}"]`)) {
      if (field instanceof HTMLInputElement) {
        field.value = point[fieldName];
        field.dispatchEvent(new Event('input', { bubbles: true }));
        field.dispatchEvent(new Event('change', { bubbles: true }));
      } else {
        field.textContent = point[fieldName];
      }
    }
  }
  target.dispatchEvent(new CustomEvent('cornerpost:select', { detail: point, bubbles: true }));
}

function mountInlineMaps(): void {
  for (const container of document.querySelectorAll<HTMLElement>('[data-cornerpost-map]')) {
    if (container.querySelector('iframe')) {
      continue;
    }
    const frame = createFrame('inline', { city: container.dataset.cornerpostCity }, (message) => {
      if (message.type === 'select') {
        publishPoint(container, message.point);
      }
    });
    frame.style.minHeight = `${INLINE_MIN_HEIGHT_PIXELS}px`;
    container.append(frame);
  }
}

async function handleClick(event: MouseEvent): Promise<void> {
  const button = event.target instanceof Element && event.target.closest<HTMLElement>('[data-cornerpost-open]');
  if (!button) {
    return;
  }
  // A button without type="button" would submit the checkout form.
  event.preventDefault();
  const point = await openMap({ city: button.dataset.cornerpostCity });
  if (point) {
    publishPoint(button, point);
  }
}

window.addEventListener('message', routeFrameMessage);
// Checkouts render their steps late and render them again, so nothing is bound to a particular element.
document.addEventListener('click', (event) => void handleClick(event), { capture: true });
new MutationObserver(mountInlineMaps).observe(document, {
  childList: true,
  subtree: true,
  attributeFilter: ['data-cornerpost-map'],
});
mountInlineMaps();

export { openMap };
