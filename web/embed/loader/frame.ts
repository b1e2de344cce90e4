import { PALETTE } from '@cornerpost/contracts';
import type { FrameMessage } from '../messages';

export interface MapOptions {
  /** The city to show first. */
  city?: string;
}

type MessageHandler = (message: FrameMessage) => void;

// currentScript is set only while the script first runs.
const serverOrigin = new URL((document.currentScript as HTMLScriptElement).src).origin;
const handlerByFrame = new WeakMap<HTMLIFrameElement, MessageHandler>();

export function createFrame(
  mode: 'inline' | 'modal',
  { city }: MapOptions,
  onMessage: MessageHandler,
): HTMLIFrameElement {
  const url = new URL('/embed/map', serverOrigin);
  url.searchParams.set('origin', window.origin);
  url.searchParams.set('mode', mode);
  if (city) {
    url.searchParams.set('city', city);
  }
  const frame = document.createElement('iframe');
  frame.src = url.href;
  frame.title = 'Pickup point map';
  Object.assign(frame.style, {
    display: 'block',
    width: '100%',
    height: '100%',
    border: '0',
    background: PALETTE.background,
  });
  handlerByFrame.set(frame, onMessage);
  return frame;
}

/** Passes a message on only if it comes from our server's origin and from a frame that createFrame made. */
export function routeFrameMessage(event: MessageEvent<FrameMessage>): void {
  if (event.origin !== serverOrigin) {
    return;
  }
  for (const frame of document.querySelectorAll('iframe')) {
    if (frame.contentWindow === event.source) {
      handlerByFrame.get(frame)?.(event.data);
    }
  }
}
