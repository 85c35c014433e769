import {
  findExtentKey,
  getAutoScrollStep,
} from '../../src/screens/divisions/dragGeometry';

const VIEWPORT = {top: 100, bottom: 700};

test.each([
  [0, -16],
  [136, -8],
  [400, 0],
  [664, 8],
  [900, 16],
])('pointerY %i scrolls by %i', (pointerY, expected) => {
  expect(getAutoScrollStep(pointerY, VIEWPORT)).toBe(expected);
});

test.each([
  [50, null],
  [105, undefined],
  [150, 'pool-a'],
])('y %i is in drop zone %s', (y, expected) => {
  const extents = new Map([
    [null, {top: 0, bottom: 100}],
    ['pool-a', {top: 112, bottom: 300}],
  ]);
  expect(findExtentKey(extents, y)).toBe(expected);
});
