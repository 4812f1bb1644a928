import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import DraggableFlatList, {
  ScaleDecorator,
} from 'react-native-draggable-flatlist';
import { RefreshControl } from 'react-native-gesture-handler';
import { ReduceMotion } from 'react-native-reanimated';
import { playSelectionHaptic } from '@/services/haptics';
import { GUTTER, TOUCH_TARGET } from '@/theme';
import { useRefreshControl } from '../feedback/use-refresh-control';
import { useContentStyle } from '../layout/scroll-content';
import { DragHandle } from './drag-handle';
import { useStyles } from './reorderable-list-styles';
import { useDragResets } from './use-drag-resets';

const DRAGGED_ITEM_SCALE = 1.03;

/** Limits the drag gesture to the handles, which leaves the rest to scrolling and swiping back. */
const HANDLE_COLUMN = { left: -GUTTER, width: TOUCH_TARGET };

/** By default the drag and the scroll start at the same distance, and the scroll can cancel the drag. */
const DRAG_ACTIVATION_DISTANCE = 1;

/** On a phone, a row that returns to its index keeps its last non-zero offset, so it must not skip to zero. */
const ROW_SPRING = { reduceMotion: ReduceMotion.Never };

interface ReorderableListProps<Item> {
  /** Must follow `onReorder` at once, or the dropped item jumps back. */
  items: Item[];
  /** Names `item` for a screen reader. */
  getLabel: (item: Item) => string;
  /** The row must be a `Card` that starts with `dragHandle`, at its very edge. */
  renderItem: (item: Item, dragHandle: ReactNode) => ReactNode;
  onReorder: (ids: string[]) => void;
  header?: ReactElement;
  /** Adds pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

export function ReorderableList<Item extends { id: string }>({
  items,
  getLabel,
  renderItem,
  onReorder,
  header,
  onRefresh,
}: ReorderableListProps<Item>): ReactNode {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  const { setDragValues, resetTranslation, resetActiveIndex, resetTouch } =
    useDragResets();

  function moveItem(fromIndex: number, toIndex: number): void {
    const ids = items.map(({ id }) => id);
    ids.splice(toIndex, 0, ...ids.splice(fromIndex, 1));
    onReorder(ids);
  }

  return (
    <DraggableFlatList
      data={items}
      keyExtractor={({ id }) => id}
      extraData={items}
      containerStyle={styles.container}
      contentContainerStyle={[contentStyle, styles.content]}
      dragHitSlop={HANDLE_COLUMN}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      // On Android this list's scroll view yields only to gesture-handler's control.
      refreshControl={
        refreshControl && <RefreshControl {...refreshControl.props} />
      }
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.item}
      animationConfig={ROW_SPRING}
      onAnimValInit={setDragValues}
      onScrollBeginDrag={resetTouch}
      onDragBegin={() => {
        resetTranslation();
        playSelectionHaptic();
      }}
      onPlaceholderIndexChange={playSelectionHaptic}
      onDragEnd={({ from, to }) =>
        from === to ? resetActiveIndex() : moveItem(from, to)
      }
      renderItem={({ item, drag, isActive }) => {
        const index = items.indexOf(item);
        return (
          <ScaleDecorator activeScale={DRAGGED_ITEM_SCALE}>
            <View style={styles.item}>
              <View
                testID={isActive ? 'dragged-row' : undefined}
                style={isActive && styles.dragged}
              >
                {renderItem(
                  item,
                  <DragHandle
                    label={getLabel(item)}
                    index={index}
                    itemCount={items.length}
                    onDragStart={drag}
                    onMove={(toIndex) => moveItem(index, toIndex)}
                  />,
                )}
              </View>
            </View>
          </ScaleDecorator>
        );
      }}
    />
  );
}
