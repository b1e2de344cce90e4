import '@fontsource-variable/inter/wght.css';
import './layout.css';
import './components.css';
import type { Point } from '@cornerpost/contracts';
import { setPaletteVariables } from '../map/paletteVariables';
import { getElement } from './dom';
import { postToHost } from './host';

const POINTS_TIMEOUT_MS = 30_000;

async function fetchPoints(): Promise<Point[]> {
  const response = await fetch('/points', { signal: AbortSignal.timeout(POINTS_TIMEOUT_MS) });
  if (!response.ok) {
    throw new Error(`GET /points returned status ${response.status}`);
  }
  const { items } = (await response.json()) as { items: Point[] };
  return items;
}

/** In a collapsed checkout step the frame has no size, and the map could not fit its first view. */
function waitUntilDisplayed(): Promise<void> {
  return new Promise((resolve) => {
    const observer = new ResizeObserver(() => {
      if (document.body.clientWidth > 0) {
        observer.disconnect();
        resolve();
      }
    });
    observer.observe(document.body);
  });
}

async function loadPage(): Promise<void> {
  try {
    // The tiles are most of the download, so the loading state does not wait for them.
    const [{ startPicker }, points] = await Promise.all([import('./picker'), fetchPoints(), waitUntilDisplayed()]);
    startPicker(points);
  } catch (error) {
    console.error(error);
    getElement('load-error').hidden = false;
  } finally {
    getElement('loading').hidden = true;
  }
}

setPaletteVariables(document.documentElement);
getElement('retry').addEventListener('click', () => location.reload());
document.addEventListener('keydown', (event) => {
  if (event.key === 'Escape' && !event.defaultPrevented) {
    postToHost({ type: 'close' });
  }
});
void loadPage();
