import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import {
  type AnimatedRef,
  clamp,
  type DerivedValue,
  measure,
  scrollTo,
  type SharedValue,
  useAnimatedReaction,
  useDerivedValue,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playHaptic } from '../../lib/haptics';
import { calculateMaxTop, reorderKeys, type RowLayout } from './rowLayout';

/** A pointer this near to the scroll view's top or bottom scrolls it. */
const EDGE_HEIGHT = 64;
const SCROLL_POINTS_PER_MS = 0.5;

export type ScrollRef = AnimatedRef<KeyboardAwareScrollViewRef>;

/** `pointerY` is in the window, and `originY` is `pointerY` plus the scroll offset at `top` 0. */
type Drag = { key: string; pointerY: number; originY: number };

export type RowDrag = {
  drag: SharedValue<Drag | null>;
  draggedTop: DerivedValue<number>;
  scrollOffset: SharedValue<number>;
  setEdgeScrolling: (isActive: boolean) => void;
};

/** Follows a drag on the UI thread: it reorders `layout` and scrolls at the edges of `scrollRef`. */
export function useRowDrag(layout: SharedValue<RowLayout>, scrollRef?: ScrollRef): RowDrag {
  const drag = useSharedValue<Drag | null>(null);
  const scrollOffset = useScrollOffset(scrollRef);

  const draggedTop = useDerivedValue(() => {
    const current = drag.get();
    if (!current) return 0;
    const top = current.pointerY + scrollOffset.get() - current.originY;
    return clamp(top, 0, calculateMaxTop(layout.get(), current.key));
  });

  useAnimatedReaction(
    () => draggedTop.get(),
    (top) => {
      const current = drag.get();
      if (!current) return;
      const keys = reorderKeys(layout.get(), current.key, top);
      if (keys.join() === layout.get().keys.join()) return;
      layout.set({ keys, heights: layout.get().heights });
      scheduleOnRN(playHaptic, 'reorder');
    },
  );

  const { setActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    const current = drag.get();
    const viewport = scrollRef && measure(scrollRef);
    if (!current || !viewport) return;

    const pointerY = current.pointerY - viewport.pageY;
    const top = draggedTop.get();
    const distance = (timeSincePreviousFrame ?? 0) * SCROLL_POINTS_PER_MS;
    if (pointerY < EDGE_HEIGHT && top > 0) {
      scrollTo(scrollRef, 0, scrollOffset.get() - distance, false);
    } else if (
      pointerY > viewport.height - EDGE_HEIGHT &&
      top < calculateMaxTop(layout.get(), current.key)
    ) {
      scrollTo(scrollRef, 0, scrollOffset.get() + distance, false);
    }
  }, false);

  return { drag, draggedTop, scrollOffset, setEdgeScrolling: setActive };
}
