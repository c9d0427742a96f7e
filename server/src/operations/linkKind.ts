import type { z } from 'zod';
import type { linkKindSchema } from '../cvs/itemSchemas.js';

type LinkKind = z.infer<typeof linkKindSchema>;

const HOST_PATTERNS: [LinkKind, RegExp][] = [
  ['github', /^(?:www\.)?github\.com$/],
  ['linkedin', /(?:^|\.)linkedin\.com$/],
  ['appstore', /^(?:apps|itunes)\.apple\.com$/],
];

/** `url` may lack its scheme. */
export function getLinkKind(url: string): LinkKind {
  const host = url.toLowerCase().replace(/^https?:\/\/|[/?#].*/g, '');
  return HOST_PATTERNS.find(([, pattern]) => pattern.test(host))?.[0] ?? 'website';
}
