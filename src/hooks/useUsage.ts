import type { Usage } from '../generated';
import { selectUsage } from '../store/accountSelectors';
import { useAppSelector } from '../store/hooks';
import { useNow } from './useNow';

/** Today's usage, which resets at midnight UTC. `null` until the account has loaded. */
export function useUsage(): Usage | null {
  const nowMs = useNow();
  return useAppSelector(state => selectUsage(state, nowMs));
}
