/** The part of `Map` that the storage fakes use. A persistent implementation returns promises. */
export interface EntryStore<Value> {
  get(key: string): Value | undefined;
  keys(): Iterable<string>;
  set(key: string, value: Value): unknown;
  delete(key: string): unknown;
}
