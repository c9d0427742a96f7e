import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';
import type { MoveHandler } from './useSortableProps';

/** Lets a screen reader's user move an item that others drag. */
export function useMoveActions(
  index: number,
  itemCount: number,
  onMove: MoveHandler,
): AccessibilityProps {
  const { t } = useTranslation();
  return {
    accessibilityActions: [
      ...(index > 0 ? [{ name: 'moveUp', label: t('common.moveUp') }] : []),
      ...(index < itemCount - 1 ? [{ name: 'moveDown', label: t('common.moveDown') }] : []),
    ],
    onAccessibilityAction: ({ nativeEvent }) =>
      onMove(index, nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1),
  };
}
