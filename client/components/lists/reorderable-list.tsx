import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import DraggableFlatList, {
  ScaleDecorator,
} from 'react-native-draggable-flatlist';
import { playSelectionHaptic } from '@/services/haptics';
import { useContentStyle } from '../layout/scroll-content';
import { DragHandle } from './drag-handle';
import { useStyles } from './reorderable-list-styles';

const DRAGGED_ITEM_SCALE = 1.03;

interface ReorderableListProps<Item> {
  /** Must follow `onReorder` at once, or the dropped item jumps back. */
  items: Item[];
  /** Names `item` for a screen reader. */
  getLabel: (item: Item) => string;
  /** The row must contain `dragHandle`, outside any other control. */
  renderItem: (item: Item, dragHandle: ReactNode) => ReactNode;
  onReorder: (ids: string[]) => void;
  header?: ReactElement;
}

export function ReorderableList<Item extends { id: string }>({
  items,
  getLabel,
  renderItem,
  onReorder,
  header,
}: ReorderableListProps<Item>): ReactNode {
  const styles = useStyles();
  const contentStyle = useContentStyle();

  function moveItem(fromIndex: number, toIndex: number): void {
    if (fromIndex === toIndex) return;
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
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.item}
      onDragBegin={playSelectionHaptic}
      onPlaceholderIndexChange={playSelectionHaptic}
      onDragEnd={({ from, to }) => moveItem(from, to)}
      renderItem={({ item, drag }) => {
        const index = items.indexOf(item);
        return (
          <ScaleDecorator activeScale={DRAGGED_ITEM_SCALE}>
            <View style={styles.item}>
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
          </ScaleDecorator>
        );
      }}
    />
  );
}
