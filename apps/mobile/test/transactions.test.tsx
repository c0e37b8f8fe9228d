import { screen, waitFor } from '@testing-library/react-native';
import {
  openTab,
  serverTools,
  setAirplaneMode,
  settle,
  tap,
  type,
} from './harness';
import { openTransaction, openWithSmallLedger } from './harness/smallLedger';

const categoriesOf = (rows) =>
  rows.map((row) => row.userCategory ?? row.category);

test('search and filters narrow the list', async () => {
  await openWithSmallLedger();
  await openTab('Transactions');
  for (const [search, found] of [
    ['starb', '2 transactions'],
    ['groceries', '1 transaction'],
    ['80.0', '1 transaction'],
    ['2,000', '1 transaction'],
    ['starbucks -$4.50', '1 transaction'],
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

test('a filter on an account goes with its link', async () => {
  const { member } = await openWithSmallLedger();
  const { uploadStatement } = await serverTools();
  const { links, accounts } = await member.sync();
  await member.call('PATCH /accounts/:id', {
    params: { id: accounts[0].id },
    body: { name: 'Old bank' },
  });
  const abroad =
    'Date,Description,Amount\n2026-06-13,PANADERIA SOL,-4.00\n2026-06-14,NOMINA,900.00';
  await uploadStatement(member, abroad, { currency: 'EUR' });
  await settle();
  await openTab('Transactions');
  await tap('Account');
  await tap('Old bank');
  await tap('Done');
  await screen.findByText('9 transactions');

  await member.call('DELETE /links/:id', { params: { id: links[0].id } });
  await settle();
  await screen.findByText('2 transactions');
});

test("each of Home's figures opens rows that add up to it", async () => {
  await openWithSmallLedger();
  expect(screen.getByLabelText('Net: +$1,719.50')).toBeVisible();
  for (const [label, amount, count] of [
    ['Spent', '$310.50', '5 transactions'],
    ['Refunds', '$30.00', '1 transaction'],
    ['Income', '$2,000.00', '1 transaction'],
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

test('the "always" switch shows and changes what is saved', async () => {
  const { onServer } = await openWithSmallLedger();
  const always = () => screen.getByLabelText('Always for this merchant');
  await openTransaction('Starbucks, −$4.50');
  await tap(/^Category/);
  await tap('Always for this merchant');
  await waitFor(() => expect(always()).toBeChecked());
  await tap('Dining');
  await openTransaction('Starbucks, −$5.00');
  await tap(/^Category/);
  expect(always()).toBeChecked();

  await tap('Use the automatic category');
  await settle();
  expect(categoriesOf(await onServer('starbucks'))).toEqual([
    'coffee',
    'coffee',
  ]);
});

test("Home's totals follow a transfer, and a returned purchase that is counted again, offline", async () => {
  await openWithSmallLedger('2026-06-14,ZORVEX REFUND,90.00\n');
  await screen.findByLabelText('Spent: $220.50');
  setAirplaneMode(true);
  await openTransaction('Safeway');
  await tap('Transfer');
  await openTransaction('Zorvex, −$90.00');
  await tap('Count them again');
  await openTab('Home');

  await screen.findByLabelText('Spent: $214.50');
  await screen.findByLabelText('Refunds: $120.00');
  await screen.findByLabelText('Net: +$1,905.50');
});

test('Sort merchants asks about the largest first, and an answer can be taken back or changed later', async () => {
  const { onServer } = await openWithSmallLedger();
  await openTab('Transactions');
  await tap('Sort merchants');
  await screen.findByRole('heading', { name: 'Zorvex' });
  await tap('A one-off');
  await screen.findByRole('heading', { name: 'Quillom' });
  await tap('Go back');
  await screen.findByRole('heading', { name: 'Zorvex' });
  await tap('Something else');
  await tap('Housing');
  await screen.findByRole('heading', { name: 'Quillom' });
  await tap('Not sure');
  await screen.findByText('Nothing left to sort');
  await settle();
  expect(await onServer('zorvex')).toMatchObject([
    { category: 'housing', excluded: false },
    { category: 'housing', excluded: false },
  ]);

  await tap('Your answers');
  await tap('Money out: Housing');
  await tap('Money out');
  await tap('Use the automatic category');
  await settle();
  expect(categoriesOf(await onServer('zorvex'))).toEqual(['other', 'other']);
});

test('a new name and a note are found by search, here and on the server', async () => {
  const { onServer } = await openWithSmallLedger();
  await openTransaction('Zorvex, −$90.00');
  await tap('Add a note');
  await type('Note', 'Piano for June');
  await tap('Save');
  await tap('Rename merchant');
  await type('Name', 'Music school');
  await tap('Save');
  await openTab('Transactions');
  await type(/^Search/, 'music piano');
  await screen.findByText('1 transaction');

  await settle();
  expect(await onServer('zorvex')).toMatchObject([
    { merchantName: 'Music school', note: 'Piano for June' },
    { merchantName: 'Music school' },
  ]);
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
