import type { ReactElement, ReactNode } from 'react';
import { type LayoutChangeEvent, StyleSheet } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { durationsMs } from '../../theme';
import { calculateRowTop, type RowLayout } from './rowLayout';
import type { RowDrag } from './useRowDrag';

const DRAGGED_SCALE = 1.03;
const TIMING = { duration: durationsMs.short };

type Props = {
  rowKey: string;
  index: number;
  layout: SharedValue<RowLayout>;
  rowDrag: RowDrag;
  onMove: (fromIndex: number, toIndex: number) => void;
  renderContent: (dragGesture: PanGesture) => ReactNode;
};

export default function ReorderableRow({
  rowKey,
  index,
  layout,
  rowDrag: { drag, draggedTop, scrollOffset, setEdgeScrolling },
  onMove,
  renderContent,
}: Props): ReactElement {
  const dragGesture = Gesture.Pan()
    // At once, so that neither the scroll view nor a swipe takes the touch.
    .minDistance(0)
    .onStart(({ absoluteY }) => {
      // A second finger does not start another drag.
      if (drag.get()) return;
      const originY = absoluteY + scrollOffset.get() - calculateRowTop(layout.get(), index);
      drag.set({ key: rowKey, pointerY: absoluteY, originY });
      scheduleOnRN(setEdgeScrolling, true);
    })
    .onUpdate(({ absoluteY }) => {
      const current = drag.get();
      if (current?.key === rowKey)
        drag.set({ key: rowKey, pointerY: absoluteY, originY: current.originY });
    })
    .onFinalize(() => {
      if (drag.get()?.key !== rowKey) return;
      drag.set(null);
      scheduleOnRN(setEdgeScrolling, false);
      const toIndex = layout.get().keys.indexOf(rowKey);
      if (toIndex !== index) scheduleOnRN(onMove, index, toIndex);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const isDragged = drag.get()?.key === rowKey;
    // A new row renders once before `layout` lists it.
    const layoutIndex = layout.get().keys.indexOf(rowKey);
    const top = calculateRowTop(layout.get(), layoutIndex === -1 ? index : layoutIndex);
    return {
      zIndex: isDragged ? 1 : 0,
      transform: [
        { translateY: isDragged ? draggedTop.get() : withTiming(top, TIMING) },
        { scale: withTiming(isDragged ? DRAGGED_SCALE : 1, TIMING) },
      ],
    };
  });

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { height } = nativeEvent.layout;
    // A screen that is covered by another can report a height of 0.
    if (height === 0) return;
    // On the UI thread, so that rows measured in one frame do not overwrite each other.
    scheduleOnUI(() => {
      layout.set(({ keys, heights }) => ({ keys, heights: { ...heights, [rowKey]: height } }));
    });
  }

  return (
    <Animated.View onLayout={handleLayout} style={[styles.row, animatedStyle]}>
      {renderContent(dragGesture)}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ row: { position: 'absolute', top: 0, start: 0, end: 0 } });
