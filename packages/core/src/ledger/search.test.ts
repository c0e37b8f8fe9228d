import { expect, test } from 'vitest';
import { searchFor } from '.';

const row = { description: 'SQ *CRÊPERIE (42)', merchantName: 'Étoile' };

test.each([
  ['creperie', true],
  ['etoile CRÊP', true],
  ['*cr (42', true],
  [' ', true],
  ['.*', false],
  ['creperie nord', false],
])('searching "%s" finds it: %s', (text, isFound) => {
  expect(searchFor(text)(row)).toBe(isFound);
});
