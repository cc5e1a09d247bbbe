/** The upper of the two middle values if their count is even. */
export function getMedian(values: number[]): number {
  return new Float64Array(values).sort()[values.length >> 1];
}

export function getMean(values: number[]): number {
  return values.reduce((total, value) => total + value, 0) / values.length;
}

/** The first item with the lowest `getValue`; undefined if there is no item. */
export function findMinimum<Item>(
  items: Item[],
  getValue: (item: Item) => number,
): Item | undefined {
  const values = items.map(getValue);
  return items[values.indexOf(Math.min(...values))];
}
