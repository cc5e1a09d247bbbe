/** For one item: each screen of a climb shows it at a scale of its own. */
const MAX_VALUE_COUNT = 6;

type GetCached<Value> = (item: object, inputs: string, computeValue: () => Value) => Value;

/**
 * Caches values that are derived from an immutable item, for as long as that item is in use.
 * `inputs` lists what a value depends on besides `item`.
 */
export function createItemCache<Value>(): GetCached<Value> {
  const valuesByItem = new WeakMap<object, Map<string, Value>>();
  return (item, inputs, computeValue) => {
    const values = valuesByItem.get(item) ?? new Map<string, Value>();
    const cachedValue = values.get(inputs);
    if (cachedValue) return cachedValue;
    if (values.size >= MAX_VALUE_COUNT) values.clear();
    const value = computeValue();
    valuesByItem.set(item, values.set(inputs, value));
    return value;
  };
}
