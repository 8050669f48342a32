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

/** Gives the same result again for as long as the arguments stay the same. */
export function lastResult<Args extends unknown[], Result>(
  work: (...args: Args) => Result
): (...args: Args) => Result {
  let last: { args: Args; result: Result } | undefined;
  return (...args) => {
    if (!last || last.args.some((arg, index) => arg !== args[index]))
      last = { args, result: work(...args) };
    return last.result;
  };
}
