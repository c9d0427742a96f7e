import { selectIsPro } from '../store/accountSelectors';
import { useAppSelector } from '../store/hooks';
import { useNow } from './useNow';

/** Turns false when the subscription expires, also offline. */
export function useIsPro(): boolean {
  const nowMs = useNow();
  return useAppSelector(state => selectIsPro(state, nowMs));
}
