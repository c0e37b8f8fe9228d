import { screen } from '@testing-library/react-native';
import {
  goTo,
  openTab,
  setAirplaneMode,
  settle,
  tap,
  type,
} from '../../../test/harness';
import { eachMonth, openOnTrial } from '../../../test/harness/premiumMember';

const COFFEE = [
  ...eachMonth(['03', '09', '18', '26'], 'STARBUCKS STORE 0412', '50.00'),
  '2026-04-03,STARBUCKS STORE 0412,-60.00',
  '2026-04-09,STARBUCKS STORE 0412,-60.00',
];

it('opens from a Move card, with the saving that the card promised', async () => {
  const { server } = await openOnTrial('2026-04-12', COFFEE);
  server.setNow('2026-04-13T08:00:00Z');
  await settle();
  await openTab('Insights');
  await screen.findAllByText(/25% less frees \$600 a year/);
  await tap('Try it in What-if');
  expect(await screen.findByText('$50.00 less a month')).toBeOnTheScreen();
});

it('moves the compass and a goal', async () => {
  const { member } = await openOnTrial('2026-04-15', COFFEE);
  const goal = { name: 'Fewer lattes', type: 'reduce', category: 'coffee' };
  await member.call('POST /goals', {
    body: { ...goal, targetAmount: '120', targetDate: '2026-08-31' },
  });
  await goTo('WhatIf', { category: 'coffee', changePct: -50 });
  await screen.findByLabelText(
    'Compass at month end: from Drifting to On track',
  );
  expect(
    screen.getByLabelText('Spent in 30 days: from $220 to $110'),
  ).toBeOnTheScreen();
});

it('saves a weekly amount offline, opens it again and deletes it', async () => {
  const { member } = await openOnTrial('2026-04-15', COFFEE);
  const stored = async () => (await member.sync()).scenarios;
  await tap('What-if');
  await tap('Merchant');
  setAirplaneMode(true);
  await tap('Weekly amount');
  await tap('Save scenario');
  await screen.findByText('Enter an amount above 0.');

  await type('By this much each week', '12');
  await tap('Save scenario');
  await screen.findByText('−$52.00 a month');
  expect(await stored()).toEqual([]);
  setAirplaneMode(false);
  await settle();
  expect(await stored()).toMatchObject([
    { scope: 'merchant', targetName: 'Starbucks', weeklyAmount: '-12.00' },
  ]);

  await tap('Percentage');
  await tap(/^Starbucks: \$12.00 less a week/);
  await screen.findByText('$52.00 less a month');

  await tap(/^Delete: Starbucks/);
  await settle();
  expect(await stored()).toEqual([]);
});
