export function getElement<T extends HTMLElement = HTMLElement>(id: string): T {
  const element = document.querySelector<T>(`#${id}`);
  if (!element) {
    throw new Error(`index.html has no element with id "${id}"`);
  }
  return element;
}

/** Strings among `children` become text nodes, never markup. */
export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tagName: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

export function createPointIcon(): HTMLElement {
  const { content } = getElement<HTMLTemplateElement>('storefront-icon');
  return createElement('span', { className: 'point-icon' }, content.cloneNode(true));
}
