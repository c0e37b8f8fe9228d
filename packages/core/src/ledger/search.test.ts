import { expect, test } from 'vitest';
import { searchFor } from '.';

const row = {
  description: "SQ *CRÊPERIE D'OR (42)",
  merchantName: 'Étoile',
  foundName: 'Old Mill',
  note: 'birthday lunch',
};
const extras = { amountOf: () => '1147.73', categoryNameOf: () => 'Dining' };

test.each([
  'creperie',
  'etoile CRÊP',
  '*cr (42',
  ' ',
  'd’or',
  'dor',
  'mill',
  'birthday dining',
  '£1,147.73',
  '-1147.73',
  '-£1147',
  '1.147,73 €',
  'etoile 1147.7',
])('searching "%s" finds it', (text) => {
  expect(searchFor(text, extras)(row)).toBe(true);
});

test.each(['.*', 'creperie nord', '147.73', 'etoile 99'])(
  'searching "%s" does not',
  (text) => {
    expect(searchFor(text, extras)(row)).toBe(false);
  },
);
