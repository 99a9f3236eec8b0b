/** Caches every result for as long as the returned function exists. Keys are compared as in a `Map`. */
export function memoizeUnary<Key, Value>(computeValue: (key: Key) => Value): (key: Key) => Value {
  const valueByKey = new Map<Key, Value>();
  return (key) => {
    let value = valueByKey.get(key);
    if (value === undefined) {
      value = computeValue(key);
      valueByKey.set(key, value);
    }
    return value;
  };
}
