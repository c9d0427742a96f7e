/** A native module may reject with a plain object, so `instanceof Error` is not a reliable test. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}
