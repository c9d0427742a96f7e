import { useEffect, useState } from 'react';
import type { TemplateId } from '../../generated';
import { useIsScreenAtRest } from '../../hooks/useIsScreenAtRest';

/**
 * The templates whose thumbnail may be drawn. One is added per frame, so that the screen opens
 * at once and stays responsive: first those of `listedIds` that are nearest to `selectedId`.
 */
export function useDrawnTemplateIds(listedIds: TemplateId[], selectedId: TemplateId): TemplateId[] {
  const isAtRest = useIsScreenAtRest();
  const [drawnIds, setDrawnIds] = useState<TemplateId[]>([]);

  function getDistance(templateId: TemplateId) {
    return Math.abs(listedIds.indexOf(templateId) - listedIds.indexOf(selectedId));
  }
  const nextId = listedIds
    .filter(templateId => !drawnIds.includes(templateId))
    .sort((first, second) => getDistance(first) - getDistance(second))
    .at(0);

  useEffect(() => {
    if (!isAtRest || nextId === undefined) {
      return undefined;
    }
    const frame = requestAnimationFrame(() => setDrawnIds(ids => [...ids, nextId]));
    return () => cancelAnimationFrame(frame);
  }, [isAtRest, nextId]);

  return drawnIds;
}
