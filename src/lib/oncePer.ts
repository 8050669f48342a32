/** Works a value out once for each key, and forgets it with the key. */
export function oncePer<Key extends object, Value extends object>(): (
  key: Key,
  work: () => Value
) => Value {
  const known = new WeakMap<Key, Value>();
  return (key, work) => {
    let value = known.get(key);
    if (!value) known.set(key, (value = work()));
    return value;
  };
}
