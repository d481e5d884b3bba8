import { calculateListHeight, calculateMaxTop, reorderKeys } from './rowLayout';

const layout = { keys: ['PT', 'ES', 'FR'], heights: { PT: 60, ES: 200, FR: 60 } };

it('adds the rows and the gaps between them', () => {
  expect(calculateListHeight(layout)).toBe(336);
});

it('keeps a dragged row inside the list', () => {
  expect(calculateMaxTop(layout, 'ES')).toBe(136);
});

it.each([
  ['PT', 100, ['PT', 'ES', 'FR']],
  ['PT', 101, ['ES', 'PT', 'FR']],
  ['PT', 276, ['ES', 'FR', 'PT']],
  ['ES', 0, ['ES', 'PT', 'FR']],
  ['ES', 136, ['PT', 'FR', 'ES']],
])('orders %s, dragged to %d, as %j', (key, top, expectedKeys) => {
  expect(reorderKeys(layout, key, top)).toEqual(expectedKeys);
});
