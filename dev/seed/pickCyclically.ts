/** Returns the item at `index`, wrapping around. `items` must not be empty. */
export function pickCyclically<T>(items: readonly T[], index: number): T {
  return items[index % items.length] as T;
}
