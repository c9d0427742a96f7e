interface Cache<Input, Result> {
  get(input: Input): Result | undefined;
  set(input: Input, result: Result): unknown;
}

function memoizeWithCache<Input, Result>(
  compute: (input: Input) => Result,
  cache: Cache<Input, Result>,
): (input: Input) => Result {
  return input => {
    const result = cache.get(input) ?? compute(input);
    cache.set(input, result);
    return result;
  };
}

/** Caches the result of `compute` for as long as its argument is reachable, so no text outlives its request. */
export function memoize<Input extends object, Result>(compute: (input: Input) => Result) {
  return memoizeWithCache(compute, new WeakMap<Input, Result>());
}

/** Caches for as long as the returned function is reachable, so create it within a request. */
export function memoizeByValue<Input extends string | number, Result>(
  compute: (input: Input) => Result,
) {
  return memoizeWithCache(compute, new Map<Input, Result>());
}
