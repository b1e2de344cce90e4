import type { FrameMessage } from './messages';

const OPAQUE_ORIGIN = 'null';

const searchParams = new URLSearchParams(location.search);

export const initialCityName = searchParams.get('city') ?? '';
export const isModal = searchParams.get('mode') === 'modal';

export function postToHost(message: FrameMessage): void {
  const hostOrigin = searchParams.get('origin') ?? location.origin;
  // A host page opened from a file has an opaque origin, which postMessage cannot name.
  window.parent.postMessage(message, hostOrigin === OPAQUE_ORIGIN ? '*' : hostOrigin);
}
