import { type ReactElement, type ReactNode, useEffect } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import ReorderableRow from './ReorderableRow';
import { calculateListHeight, type RowLayout } from './rowLayout';
import { type ScrollRef, useRowDrag } from './useRowDrag';

type Props<Item> = {
  items: Item[];
  getKey: (item: Item) => string;
  /** The row attaches `dragGesture` to its handle. */
  renderItem: (item: Item, index: number, dragGesture: PanGesture) => ReactNode;
  onMove: (fromIndex: number, toIndex: number) => void;
  /** The enclosing scroll view, which scrolls when a row is dragged to its edge. */
  scrollRef?: ScrollRef;
};

/** The UI thread positions every row, so nothing jumps when React renders the new order. */
export default function ReorderableList<Item>({
  items,
  getKey,
  renderItem,
  onMove,
  scrollRef,
}: Props<Item>): ReactElement {
  const layout = useSharedValue<RowLayout>({ keys: items.map(getKey), heights: {} });
  const rowDrag = useRowDrag(layout, scrollRef);
  const listStyle = useAnimatedStyle(() => ({ height: calculateListHeight(layout.get()) }));

  // Callers build `items` on each render, so the effect depends on their keys.
  const joinedKeys = items.map(getKey).join();
  useEffect(() => {
    const keys = joinedKeys === '' ? [] : joinedKeys.split(',');
    scheduleOnUI(() => layout.set({ keys, heights: layout.get().heights }));
  }, [layout, joinedKeys]);

  return (
    <Animated.View style={listStyle}>
      {items.map((item, index) => (
        <ReorderableRow
          key={getKey(item)}
          rowKey={getKey(item)}
          index={index}
          layout={layout}
          rowDrag={rowDrag}
          onMove={onMove}
          renderContent={(dragGesture) => renderItem(item, index, dragGesture)}
        />
      ))}
    </Animated.View>
  );
}
