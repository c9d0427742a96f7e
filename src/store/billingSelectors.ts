import { TEMPLATE_CATALOG } from '../cv/templates';
import { selectAccount, selectIsPro } from './accountSelectors';
import { selectDraftCv } from './draftSelectors';
import type { RootState } from './types';

/** The export gate: the draft has a premium template and the cached entitlement is not Pro. */
export function selectIsExportLocked(state: RootState, nowMs: number): boolean {
  return TEMPLATE_CATALOG[selectDraftCv(state).templateId].isPremium && !selectIsPro(state, nowMs);
}

/** When an earlier subscription ended; `null` for a subscriber and for a user who never was one. */
export function selectExpiredAt(state: RootState, nowMs: number): string | null {
  return selectIsPro(state, nowMs) ? null : (selectAccount(state)?.entitlement.expiresAt ?? null);
}
