interface Identified {
  id: string;
}

/** Appends `item` unless an item with its id exists. */
export function addItem<Item extends Identified>(
  items: Item[],
  item: NoInfer<Item>,
): Item[] {
  return items.some(({id}) => id === item.id) ? items : [...items, item];
}

export function updateItem<Item extends Identified>(
  items: Item[],
  id: string,
  changes: Partial<NoInfer<Item>>,
): Item[] {
  return items.map(item => (item.id === id ? {...item, ...changes} : item));
}

export function removeItem<Item extends Identified>(
  items: Item[],
  id: string,
): Item[] {
  return items.filter(item => item.id !== id);
}
