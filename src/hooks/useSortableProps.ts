import { useMemo } from 'react';
import { useScreenScrollRef } from '../components/ScreenScrollView';
import { useServices } from './useServices';

export type MoveHandler = (fromIndex: number, toIndex: number) => void;

/** The haptics, scrolling and drop handling that every draggable list shares. */
export function useSortableProps(onMove: MoveHandler) {
  const { haptics } = useServices();
  const scrollableRef = useScreenScrollRef();
  return useMemo(
    () => ({
      scrollableRef,
      inactiveItemOpacity: 0.6,
      itemEntering: null,
      itemExiting: null,
      onDragStart: () => haptics.playEffect('impact'),
      onOrderChange: () => haptics.playEffect('selection'),
      onDragEnd: ({ fromIndex, toIndex }: { fromIndex: number; toIndex: number }) => {
        haptics.playEffect('impact');
        if (fromIndex !== toIndex) {
          onMove(fromIndex, toIndex);
        }
      },
    }),
    [haptics, onMove, scrollableRef],
  );
}
