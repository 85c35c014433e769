/** Returns a copy of `items` with the item at `fromIndex` moved to `toIndex`. */
export function moveItem<Item>(
  items: readonly Item[],
  fromIndex: number,
  toIndex: number,
): Item[] {
  const reordered = [...items];
  const movedItems = reordered.splice(fromIndex, 1);
  reordered.splice(toIndex, 0, ...movedItems);
  return reordered;
}
