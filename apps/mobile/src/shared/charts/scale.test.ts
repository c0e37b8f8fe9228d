import { extentOf, labelledIndexes, runsOf } from './scale';

test.each([
  [0, 4042, [0, 1000, 2000, 3000, 4000], 4042],
  [0, 3700, [0, 1000, 2000, 3000, 4000], 4000],
  [-120, 300, [-200, -100, 0, 100, 200, 300], 300],
  [0, 12, [0, 5, 10], 12],
  [0, 0, [0, 1], 1],
])('a scale from %i to %i has round ticks', (least, most, ticks, highest) => {
  expect(extentOf(least, most)).toEqual({ lowest: ticks[0], highest, ticks });
});

test('labels thin out to fit', () => {
  expect(labelledIndexes(31, 5)).toEqual([0, 7, 14, 21, 28]);
  expect(labelledIndexes(3, 5)).toEqual([0, 1, 2]);
});

test('a missing value breaks the line', () => {
  const plot = { x: (index) => index, y: (value) => value };
  expect(runsOf([5, 6, null, 7], plot)).toEqual([['0,5', '1,6'], ['3,7']]);
});
