import { z } from 'zod';
import type { Language } from '../../http/commonSchemas.js';

export const DELETION_PATH = '/account/deletion';

export const noticeSchema = z.enum(['sign_in_failed', 'no_account', 'expired']);

export type Notice = z.infer<typeof noticeSchema>;

export function createPageUrl(language: Language, notice?: Notice): string {
  return `${DELETION_PATH}?language=${language}${notice ? `&notice=${notice}` : ''}`;
}
