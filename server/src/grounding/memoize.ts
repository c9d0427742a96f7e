/** Caches the result of `compute` for as long as its argument is reachable, so no text outlives its request. */
export function memoize<Input extends object, Result>(
  compute: (input: Input) => Result,
): (input: Input) => Result {
  const results = new WeakMap<Input, Result>();
  return input => {
    const result = results.get(input) ?? compute(input);
    results.set(input, result);
    return result;
  };
}
