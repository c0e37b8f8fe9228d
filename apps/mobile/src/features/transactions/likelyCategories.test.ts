import { likelyCategories } from './likelyCategories';

const firstChoice = (...days: string[]) =>
  likelyCategories(days.map((day) => ({ date: `2026-${day}` })))[0];

test('a merchant paid once a month is offered bills first', () => {
  expect(firstChoice('01-02', '02-02', '03-02')).toBe('housing');
  expect(firstChoice('01-02', '02-02')).toBe('shopping');
  expect(firstChoice('01-02', '01-09', '02-02', '02-09', '03-02')).toBe(
    'shopping',
  );
});
