import { type ReactElement, useMemo, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import LandDots from './map/LandDots';
import { layOutMap } from './map/layOutMap';
import RouteArcs from './map/RouteArcs';
import StopMarker from './map/StopMarker';

type Props = {
  countryCodes: string[];
  currentCountryCode?: string | null;
  /** Height covered by the status bar and the top bar. */
  topInset: number;
};

/** Fills its parent. Hidden from screen readers, since each screen also lists the stops. */
export default function RouteMap({
  countryCodes,
  currentCountryCode,
  topInset,
}: Props): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  // Callers build `countryCodes` on each render, so the memo depends on its content.
  const routeKey = countryCodes.join();
  const layout = useMemo(
    () => (width === 0 ? null : layOutMap(routeKey.split(','), { width, height }, topInset)),
    [routeKey, width, height, topInset],
  );

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A screen that is covered by another can report a width of 0.
    if (nativeEvent.layout.width > 0) setSize(nativeEvent.layout);
  }

  return (
    <View aria-hidden style={styles.map} onLayout={handleLayout}>
      {layout && (
        <Svg width={width} height={height}>
          <LandDots path={layout.landPath} dotSpacing={layout.dotSpacing} fadeHeight={topInset} />
          {layout.markers.length > 1 && <RouteArcs key={routeKey} arcs={layout.arcs} />}
          {layout.markers.map((marker) => (
            <StopMarker
              key={marker.countryCode}
              marker={marker}
              isCurrent={marker.countryCode === currentCountryCode}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
});
