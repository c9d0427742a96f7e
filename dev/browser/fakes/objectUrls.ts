const objectUrls = new WeakMap<Uint8Array, string>();

/** The same array always gets the same URL, so that an `Image` does not reload on each render. */
export function getObjectUrl(bytes: Uint8Array): string {
  const url = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
  objectUrls.set(bytes, url);
  return url;
}
