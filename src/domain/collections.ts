export interface Identified {
  id: string;
}

export function getById<Item extends Identified>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Error(`id ${id} is not among the ${items.length} items`);
  return item;
}

/** Like `map`, but returns `items` itself if no item changed. Saving compares references. */
export function mapChanged<Item>(items: Item[], transform: (item: Item) => Item): Item[] {
  let result = items;
  for (let index = 0; index < items.length; index += 1) {
    const item = items[index];
    const transformedItem = transform(item);
    if (transformedItem === item) continue;
    if (result === items) result = [...items];
    result[index] = transformedItem;
  }
  return result;
}

/** Like spread, but returns `item` itself if `changes` alters no field. */
export function mergeChanges<Item extends object>(item: Item, changes: Partial<Item>): Item {
  for (const key in changes) {
    if (changes[key] !== item[key]) return { ...item, ...changes };
  }
  return item;
}

export function updateById<Item extends Identified>(
  items: Item[],
  id: string,
  changes: Partial<NoInfer<Item>>,
): Item[] {
  return mapChanged(items, (item) => (item.id === id ? mergeChanges(item, changes) : item));
}

export function removeById<Item extends Identified>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

/** Removes `value` if `values` has it, and otherwise appends it. */
export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
