import { Fragment, useCallback, useDeferredValue, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { useSortableProps, type MoveHandler } from '../hooks/useSortableProps';
import { SIZE, SPACING, useThemedStyles, type Colors } from '../theme';
import { Icon } from './Icon';
import { useScreenScrollRef } from './ScreenScrollView';

/** Draggable rows are slow to mount, so a longer list first shows plain rows without handles. */
const MAX_EAGER_ROW_COUNT = 12;

interface SortableListProps<Item> {
  items: Item[];
  /** Every row renders again when this function's identity changes. */
  renderItem: (item: Item, index: number) => ReactNode;
  onMove: MoveHandler;
}

/** Rows of a card, each with a drag handle and a divider below it. */
export function SortableList<Item extends { id: string }>({
  items,
  renderItem,
  onMove,
}: SortableListProps<Item>) {
  const styles = useThemedStyles(createStyles);
  const sortableProps = useSortableProps(onMove);
  const scrollRef = useScreenScrollRef();
  const hasFocus = useRef(false);
  const isSortable = items.length > 1;
  const isGridMounted = useDeferredValue(true, items.length <= MAX_EAGER_ROW_COUNT);
  const renderRow = useCallback(
    ({ item, index }: { item: Item; index: number }) => (
      <View style={styles.row}>
        <View style={styles.content}>{renderItem(item, index)}</View>
        {isSortable && !isGridMounted && <View style={styles.handle} />}
        {isSortable && isGridMounted && (
          <Sortable.Handle>
            <View testID="drag-handle" style={styles.handle}>
              <Icon name="reorder-two-outline" color="mutedText" />
            </View>
          </Sortable.Handle>
        )}
      </View>
    ),
    [isGridMounted, isSortable, renderItem, styles],
  );

  // A new row waits at the top of the list until it is measured, so the keyboard's own scroll to
  // an `autoFocus` field in it goes to the wrong offset.
  function revealFocusedInput() {
    if (hasFocus.current) {
      scrollRef?.current?.assureFocusedInputVisible();
    }
  }

  if (!isGridMounted) {
    return items.map((item, index) => (
      <Fragment key={item.id}>{renderRow({ item, index })}</Fragment>
    ));
  }
  return (
    <View
      onFocus={() => (hasFocus.current = true)}
      onBlur={() => (hasFocus.current = false)}
      onLayout={revealFocusedInput}
    >
      <Sortable.Grid
        {...sortableProps}
        columns={1}
        data={items}
        renderItem={renderRow}
        customHandle
        dragActivationDelay={0}
        activeItemScale={1.02}
        enableActiveItemSnap={false}
        overDrag="none"
      />
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: colors.border,
      backgroundColor: colors.surface,
    },
    content: { flex: 1 },
    handle: {
      width: SIZE.touchTarget,
      height: SIZE.touchTarget,
      alignItems: 'flex-end',
      justifyContent: 'center',
      paddingRight: SPACING.xxs,
    },
  });
}
