/** For lookups that the demo's own tables guarantee. */
export function found<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new Error("The demo's tables contradict each other");
  return value;
}

/** The item at a position, counting round and round the list in either direction. */
export const cyclic = <Item>(items: readonly Item[], index: number): Item =>
  found(items.at(index % items.length));

export const range = (length: number, first = 0): number[] =>
  Array.from({ length }, (_, index) => first + index);

export const sortedBy = <Item>(items: readonly Item[], key: (item: Item) => number): Item[] =>
  items
    .map((item) => ({ item, key: key(item) }))
    .sort((a, b) => a.key - b.key)
    .map(({ item }) => item);

export function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    if (!values.has(key)) values.set(key, compute(key));
    return values.get(key) as Value;
  };
}
