import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';
import type { CvRecord } from '../../storage/cvRecord';

/** A saved, created or duplicated CV moves to the top of the list, and the viewport follows it. */
export function useScrollToNewest(
  newestCvId: string | undefined,
): RefObject<FlatList<CvRecord> | null> {
  const listRef = useRef<FlatList<CvRecord>>(null);
  const shownCvIdRef = useRef(newestCvId);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && shownCvIdRef.current !== newestCvId) {
      shownCvIdRef.current = newestCvId;
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [isFocused, newestCvId]);

  return listRef;
}
