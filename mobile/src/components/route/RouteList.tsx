import {
  getStopSelections,
  moveStop,
  replaceStop,
  type Stop,
  type StopSelection,
} from '@farhop/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PanGesture } from 'react-native-gesture-handler';

import { announceText } from '../../lib/announceText';
import ReorderableList from '../reorder/ReorderableList';
import type { ScrollRef } from '../reorder/useRowDrag';
import NetworkChecklist, { type RoutePricing } from './NetworkChecklist';
import StopCard from './StopCard';
import SwipeToRemove from './SwipeToRemove';

type Props = {
  pricing: RoutePricing;
  onChange: (stops: StopSelection[]) => void;
  onRemove: (countryCode: string) => void;
  /** The enclosing scroll view, which scrolls when a stop is dragged to its edge. */
  scrollRef?: ScrollRef;
};

const getStopKey = (stop: Stop): string => stop.countryCode;

export default function RouteList({ pricing, onChange, onRemove, scrollRef }: Props): ReactElement {
  const { t } = useTranslation();
  const { stops } = pricing.plan;
  const selections = getStopSelections(stops);

  function handleMove(fromIndex: number, toIndex: number): void {
    onChange(moveStop(selections, fromIndex, toIndex));
    announceText(t('route.stopCount', { stopCount: toIndex + 1, limit: stops.length }));
  }

  function renderStop(stop: Stop, index: number, dragGesture: PanGesture): ReactElement {
    const handleRemove = (): void => onRemove(stop.countryCode);
    return (
      <SwipeToRemove onRemove={handleRemove}>
        <StopCard
          stop={stop}
          dragGesture={dragGesture}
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
    <ReorderableList
      items={stops}
      getKey={getStopKey}
      renderItem={renderStop}
      onMove={handleMove}
      scrollRef={scrollRef}
    />
  );
}
