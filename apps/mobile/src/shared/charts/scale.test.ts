import { labelledIndexes, runsOf, ticksAround } from './scale';

test.each([
  [0, 3450, [0, 1000, 2000, 3000, 4000]],
  [-120, 300, [-200, 0, 200, 400]],
  [0, 9, [0, 5, 10]],
  [0, 0, [0, 1]],
])('ticks around %i and %i are round and whole', (low, high, ticks) => {
  expect(ticksAround(low, high)).toEqual(ticks);
});

test('labels thin out to fit', () => {
  expect(labelledIndexes(31, 5)).toEqual([0, 7, 14, 21, 28]);
  expect(labelledIndexes(3, 5)).toEqual([0, 1, 2]);
});

test('a missing value breaks the line', () => {
  const plot = { x: (index) => index, y: (value) => value };
  expect(runsOf([5, 6, null, 7], plot)).toEqual([['0,5', '1,6'], ['3,7']]);
});
