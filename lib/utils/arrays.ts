/** Returns `items` with those that satisfy `predicate` first. Both groups keep their order. */
export function moveToFront<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): Item[] {
  return [...items.filter(predicate), ...items.filter((item) => !predicate(item))];
}
