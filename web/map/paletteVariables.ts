import { PALETTE } from '@cornerpost/contracts';

/** Makes each colour of PALETTE a CSS variable of the same name, such as --mutedText. */
export function setPaletteVariables(element: HTMLElement): void {
  for (const [name, color] of Object.entries(PALETTE)) {
    element.style.setProperty(`--${name}`, color);
  }
}
