import { COUNTRY_CODES } from '@farhop/core';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';

import { FLAG_IMAGES } from './flagImages.generated';
import { layOutMap } from './map/layOutMap';
import RouteMap from './RouteMap';

const SIZE = { width: 390, height: 260 };
const TOP_INSET = 110;

function layOutMarkers(route: string) {
  return layOutMap(route.split(' '), SIZE, TOP_INSET).markers;
}

describe('bundled data', () => {
  it('has a flag for each country', () => {
    expect(Object.keys(FLAG_IMAGES)).toEqual(COUNTRY_CODES);
  });

  it('has a position for each country', () => {
    expect(COUNTRY_CODES.filter((code) => layOutMarkers(code).length !== 1)).toEqual([]);
  });
});

describe('layOutMap', () => {
  const routes = ['BE NL LU', 'IT VA SM', 'KN AG MS GP DM MQ LC VC', 'US BR ZA IN AU JP NO IS'];

  it.each(routes)('keeps the markers of %s from overlapping', (route) => {
    const markers = layOutMarkers(route);
    const gaps = markers.flatMap((first, index) =>
      markers
        .slice(index + 1)
        .map(
          (second) =>
            Math.hypot(first.x - second.x, first.y - second.y) - first.radius - second.radius,
        ),
    );

    expect(Math.min(...gaps)).toBeGreaterThan(0);
  });

  it('gives each of three neighbours a numbered marker', () => {
    expect(layOutMarkers('BE NL LU').map((marker) => marker.radius)).toEqual([11, 11, 11]);
  });

  it('reduces the intermediate stops of a crowded route to dots', () => {
    const radii = layOutMarkers('GB NL BE LU DE CZ AT JP').map((marker) => marker.radius);

    expect(radii).toEqual([11, 3.5, 3.5, 3.5, 3.5, 3.5, 3.5, 11]);
  });

  it.each(routes)('keeps the markers of %s between the top bar and the sheet', (route) => {
    const ys = layOutMarkers(route).map((marker) => marker.y);

    expect(Math.min(...ys)).toBeGreaterThan(121);
    expect(Math.max(...ys)).toBeLessThan(225);
  });

  it.each([
    ['the Pacific', 'JP US'],
    ['the Atlantic', 'US GB'],
  ])('draws an eastbound crossing of %s from left to right', (_ocean, route) => {
    const [first, last] = layOutMarkers(route);

    expect(first?.x).toBeLessThan(100);
    expect(last?.x).toBeGreaterThan(290);
  });

  it('zooms out until a coast is beside a remote island', () => {
    expect(layOutMap(['PF'], SIZE, TOP_INSET).landPath.split('M').length).toBeGreaterThan(50);
  });

  it('draws no marker in a header that has no room below the top bar', () => {
    expect(layOutMap(['JP'], { width: 390, height: 150 }, TOP_INSET).markers).toEqual([]);
  });
});

describe('RouteMap', () => {
  it('draws a marker for each stop and a halo on the current one', () => {
    render(<RouteMap countryCodes={['PT', 'ES']} currentCountryCode="ES" topInset={TOP_INSET} />);

    fireEvent(screen.root, 'layout', { nativeEvent: { layout: SIZE } });

    expect(screen.UNSAFE_getAllByType(Circle).map((circle) => circle.props.r)).toEqual([
      11, 18, 11,
    ]);
  });
});
