import {
  getStopSelections,
  moveStop,
  replaceStop,
  type Stop,
  type StopSelection,
} from '@farhop/core';
import type { ReactElement } from 'react';
import Sortable, {
  type SortableGridProps,
  type SortableGridRenderItemInfo,
} from 'react-native-sortables';

import { playHaptic } from '../../lib/haptics';
import { spacing } from '../../theme';
import NetworkChecklist, { type RoutePricing } from './NetworkChecklist';
import StopCard from './StopCard';
import SwipeToRemove from './SwipeToRemove';

type Props = {
  pricing: RoutePricing;
  onChange: (stops: StopSelection[]) => void;
  onRemove: (countryCode: string) => void;
  /** The enclosing scroll view, which scrolls when a stop is dragged to its edge. */
  scrollRef?: SortableGridProps<Stop>['scrollableRef'];
};

const getStopKey = (stop: Stop): string => stop.countryCode;

export default function RouteList({ pricing, onChange, onRemove, scrollRef }: Props): ReactElement {
  const { stops } = pricing.plan;
  const selections = getStopSelections(stops);

  function handleMove(fromIndex: number, toIndex: number): void {
    onChange(moveStop(selections, fromIndex, toIndex));
  }

  function renderStop({ item: stop, index }: SortableGridRenderItemInfo<Stop>): ReactElement {
    const handleRemove = (): void => onRemove(stop.countryCode);
    return (
      <SwipeToRemove onRemove={handleRemove}>
        <StopCard
          stop={stop}
          onMoveUp={index > 0 ? () => handleMove(index, index - 1) : undefined}
          onMoveDown={index < stops.length - 1 ? () => handleMove(index, index + 1) : undefined}
          onRemove={handleRemove}
        >
          <NetworkChecklist
            stop={{ countryCode: stop.countryCode, networkIds: stop.networks.map(({ id }) => id) }}
            pricing={pricing}
            onChange={(updatedStop) => onChange(replaceStop(selections, updatedStop))}
          />
        </StopCard>
      </SwipeToRemove>
    );
  }

  return (
    <Sortable.Grid
      data={stops}
      keyExtractor={getStopKey}
      renderItem={renderStop}
      rowGap={spacing.sm}
      customHandle
      dragActivationDelay={0}
      activeItemScale={1.03}
      inactiveItemOpacity={1}
      enableActiveItemSnap={false}
      overDrag="vertical"
      itemEntering={null}
      itemExiting={null}
      scrollableRef={scrollRef}
      onOrderChange={() => playHaptic('reorder')}
      onDragEnd={({ fromIndex, toIndex }) => handleMove(fromIndex, toIndex)}
    />
  );
}
