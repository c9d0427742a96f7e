import type { FileLocation } from './types';

export function getFileName({ path }: FileLocation): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
