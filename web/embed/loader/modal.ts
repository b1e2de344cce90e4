import { PALETTE, type Point } from '@cornerpost/contracts';
import { createFrame, type MapOptions } from './frame';

// Styles are set through the CSSOM, which a store's Content-Security-Policy allows without 'unsafe-inline'.
const DIALOG_STYLE: Partial<CSSStyleDeclaration> = {
  width: 'min(1040px, 100%)',
  height: 'min(840px, 100%)',
  maxWidth: 'calc(100% - 12px)',
  maxHeight: 'calc(100% - 12px)',
  margin: 'auto',
  padding: '0',
  border: '0',
  borderRadius: '24px',
  overflow: 'hidden',
  background: PALETTE.background,
  boxShadow: '0 0 0 100vmax rgb(0 0 0 / 60%)',
};

const CLOSE_BUTTON_STYLE: Partial<CSSStyleDeclaration> = {
  all: 'revert',
  position: 'absolute',
  top: '8px',
  right: '8px',
  width: '44px',
  height: '44px',
  padding: '0',
  border: '0',
  borderRadius: '50%',
  background: PALETTE.raisedHigh,
  color: PALETTE.text,
  font: '24px/1 sans-serif',
  cursor: 'pointer',
};

function createCloseButton(dialog: HTMLDialogElement): HTMLButtonElement {
  const button = document.createElement('button');
  button.textContent = '×';
  button.setAttribute('aria-label', 'Close');
  Object.assign(button.style, CLOSE_BUTTON_STYLE);
  button.addEventListener('click', () => dialog.close());
  return button;
}

/** Opens the map as a modal. Resolves to the chosen point, or to null if it is closed or another is already open. */
export function openMap(options: MapOptions = {}): Promise<Point | null> {
  if (document.querySelector('dialog[data-cornerpost-dialog][open]')) {
    return Promise.resolve(null);
  }
  return new Promise((resolve) => {
    const dialog = document.createElement('dialog');
    let chosenPoint: Point | null = null;
    const frame = createFrame('modal', options, (message) => {
      if (message.type === 'select') {
        chosenPoint = message.point;
        dialog.close();
      } else if (message.type === 'close') {
        dialog.close();
      }
    });
    frame.addEventListener('load', () => frame.contentWindow?.focus());

    dialog.toggleAttribute('data-cornerpost-dialog');
    dialog.setAttribute('aria-label', 'Choose a pickup point');
    Object.assign(dialog.style, DIALOG_STYLE);
    dialog.append(frame, createCloseButton(dialog));
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(chosenPoint);
    });
    document.body.append(dialog);
    dialog.showModal();
  });
}
