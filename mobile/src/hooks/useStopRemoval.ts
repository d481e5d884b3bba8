import { insertStop, removeStop, SECOND_MS, type StopSelection } from '@farhop/core';
import { useEffect, useState } from 'react';

const UNDO_TIMEOUT_MS = 10 * SECOND_MS;

type Removal = { stop: StopSelection; stopIndex: number };

type StopRemoval = {
  removeCountry: (countryCode: string) => void;
  /** The props of `UndoBar`, or null while there is nothing to undo. */
  undo: { countryCode: string; onUndo: () => void } | null;
};

export function useStopRemoval(
  stops: StopSelection[],
  onChange: (stops: StopSelection[]) => void,
): StopRemoval {
  const [removal, setRemoval] = useState<Removal | null>(null);

  useEffect(() => {
    if (!removal) return;
    const timer = setTimeout(() => setRemoval(null), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [removal]);

  function removeCountry(countryCode: string): void {
    const stop = stops.find((candidate) => candidate.countryCode === countryCode);
    if (!stop) return;
    setRemoval({ stop, stopIndex: stops.indexOf(stop) });
    onChange(removeStop(stops, countryCode));
  }

  if (!removal) return { removeCountry, undo: null };

  const restoredStops = insertStop(stops, removal.stop, removal.stopIndex);
  // The country was added again, or another one filled the route.
  if (restoredStops === stops) return { removeCountry, undo: null };

  function onUndo(): void {
    onChange(restoredStops);
    setRemoval(null);
  }
  return { removeCountry, undo: { countryCode: removal.stop.countryCode, onUndo } };
}
