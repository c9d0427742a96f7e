import { createSelector } from '@reduxjs/toolkit';
import type { Account, Appearance, Language, Usage } from '../generated';
import type { AccountState } from './accountSlice';

const DAY_MS = 24 * 60 * 60 * 1000;

interface State {
  account: AccountState;
}

export function selectAccount(state: State): Account | null {
  return state.account.account;
}

export function selectLanguage(state: State): Language {
  const { pendingSettings, account, fallbackSettings } = state.account;
  return pendingSettings.uiLanguage ?? account?.user.uiLanguage ?? fallbackSettings.uiLanguage;
}

export function selectAppearance(state: State): Appearance {
  const { pendingSettings, account, fallbackSettings } = state.account;
  return pendingSettings.appearance ?? account?.user.appearance ?? fallbackSettings.appearance;
}

/** Reads the cached entitlement, so a subscriber stays Pro offline until it expires. */
export function selectIsPro(state: State, nowMs: number): boolean {
  const entitlement = selectAccount(state)?.entitlement;
  return (
    entitlement?.tier === 'pro' &&
    (entitlement.expiresAt === null || Date.parse(entitlement.expiresAt) > nowMs)
  );
}

/** How many times the allowances have been reset since the cached usage was received. */
function selectResetCount(state: State, nowMs: number): number {
  const resetsAt = selectAccount(state)?.usage.resetsAt;
  return resetsAt ? Math.max(0, Math.floor((nowMs - Date.parse(resetsAt)) / DAY_MS) + 1) : 0;
}

/** The cached usage, corrected for the resets and the expiry that have passed by `nowMs`. */
export const selectUsage = createSelector(
  [selectAccount, selectIsPro, selectResetCount],
  (account, isPro, resetCount): Usage | null => {
    if (account === null) {
      return null;
    }
    const { usage, entitlement, allowances } = account;
    const hasExpired = entitlement.tier === 'pro' && !isPro;
    return {
      assistantUsed: resetCount > 0 ? 0 : usage.assistantUsed,
      assistantLimit: hasExpired ? allowances.free.assistant : usage.assistantLimit,
      importUsed: resetCount > 0 ? 0 : usage.importUsed,
      importLimit: hasExpired ? allowances.free.import : usage.importLimit,
      resetsAt: new Date(Date.parse(usage.resetsAt) + resetCount * DAY_MS).toISOString(),
    };
  },
);
