import { screen, waitFor } from '@testing-library/react-native';
import { openTab, settle, tap, type } from './harness';
import { openTransaction, openWithSmallLedger } from './harness/smallLedger';

const categoriesOf = (rows) =>
  rows.map((row) => row.userCategory ?? row.category);

test('search and filters narrow the list', async () => {
  await openWithSmallLedger();
  await openTab('Transactions');
  for (const [search, found] of [
    ['starb', '2 transactions'],
    ['groceries', '1 transaction'],
    ['80.0', '2 transactions'],
    ['2,000', '1 transaction'],
  ]) {
    await type(/^Search/, search);
    await screen.findByText(found);
  }
  await type(/^Search/, 'nowhere');
  await tap('Clear search and filters');

  await tap('This month');
  await screen.findByText('7 transactions');
  await tap('Category');
  await tap('Coffee');
  await tap('Done');
  await screen.findByText('1 transaction');
  await screen.findByText('$4.50');
});

test("each of Home's figures opens rows that add up to it", async () => {
  await openWithSmallLedger();
  expect(screen.getByLabelText('Net: +$1,769.50')).toBeVisible();
  for (const [label, amount, count] of [
    ['Spent', '$310.50', '5 transactions'],
    ['Income', '$2,000.00', '1 transaction'],
    ['Refunds', '$80.00', '1 transaction'],
  ]) {
    await tap(`${label}: ${amount}`);
    await screen.findByText(count);
    expect(screen.getByText(amount)).toBeVisible();
    await tap('Back');
  }
});

test.each([
  [false, ['dining', 'coffee']],
  [true, ['dining', 'dining']],
])('recategorising with "always" %s gives %j', async (isAlways, expected) => {
  const { onServer } = await openWithSmallLedger();
  await openTransaction('Starbucks, −$4.50');
  await tap(/^Category/);
  if (isAlways) await tap('Always for this merchant');
  await tap('Dining');
  await settle();
  expect(categoriesOf(await onServer('starbucks'))).toEqual(expected);
});

test('a transfer and a returned purchase leave the month', async () => {
  await openWithSmallLedger();
  await openTransaction('Safeway');
  await tap('Transfer');
  await openTransaction('IKEA, −$80.00');
  await tap('Exclude this returned purchase');
  await openTab('Home');

  await screen.findByLabelText('Spent: $134.50');
  await screen.findByLabelText('Net: +$1,865.50');
  expect(screen.queryByLabelText(/^Refunds:/)).not.toBeOnTheScreen();
});

test('the review lists the largest unknown merchant first, and one tap sorts it or takes that back', async () => {
  const { onServer } = await openWithSmallLedger();
  await openTab('Transactions');
  await tap('Sort merchants');
  await screen.findByText(/^2 merchants/);
  const names = screen.getAllByText(/^(Zorvex|Quillom)/);
  expect(names.map(({ props }) => props.children[0])).toEqual(['Z', 'Q']);

  await tap('Shopping');
  await screen.findByText(/^One merchant/);
  await tap('Housing');
  await screen.findByText('Everything is sorted');
  await settle();
  expect(categoriesOf(await onServer('zorvex'))).toEqual([
    'housing',
    'housing',
  ]);

  await tap('Undo');
  await waitFor(async () =>
    expect(categoriesOf(await onServer('zorvex'))).toEqual(['other', 'other']),
  );
});

test('Settings changes the language and time zone, here and on the server', async () => {
  const { member } = await openWithSmallLedger();
  await openTab('Settings');
  await tap(/^Time zone/);
  await type('Search', 'madr');
  await tap('Madrid');
  await tap(/^Language/);
  await tap('Español');

  await screen.findByText('Zona horaria');
  await settle();
  expect((await member.sync()).user).toMatchObject({
    language: 'es',
    timezone: 'Europe/Madrid',
  });
});
