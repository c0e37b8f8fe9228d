import { dayOfMonth, eachDay } from '@finance-habit/core/calendar';
import { screen } from '@testing-library/react-native';
import { act } from 'react';
import { navigationRef } from '@/shared/routes';
import {
  goTo,
  openApp,
  serverTools,
  startServer,
  tap,
} from '../../../test/harness';

const csv = (rows: string[]) => ['Date,Description,Amount', ...rows].join('\n');
const routine = (from: string, to: string) =>
  eachDay({ from, to }).flatMap((day) => [
    `${day},FERNLEAF GROCERY,-40.00`,
    ...(dayOfMonth(day) === 1 ? [`${day},MAPLE COURT RENT,-1200.00`] : []),
    ...(dayOfMonth(day) === 28 ? [`${day},PAYROLL,3000.00`] : []),
  ]);

/** The statement ends on 15 November. */
async function start(today: string) {
  const server = await startServer({ now: `${today}T12:00:00Z` });
  const member = await server.signUp();
  const { uploadStatement } = await serverTools();
  const upload = (rows: string[], more = {}) =>
    uploadStatement(member, csv(rows), { to: '2026-11-15', ...more });
  await upload(routine('2026-07-01', '2026-11-15'));
  await member.call('PATCH /check-up', { body: { isDue: false } });
  return { member, upload };
}

test('between uploads Home gives one verdict, counts from today, and every figure opens its rows', async () => {
  const { member, upload } = await start('2026-11-24');
  const onCard = eachDay({ from: '2026-10-17', to: '2026-11-15' }).map(
    (day) => `${day},SAFFRON RESTAURANT,-25.00`,
  );
  await upload(onCard, { name: 'Visa', type: 'credit' });
  await openApp(member);

  await screen.findByText('Heading for a usual month');
  for (const words of [
    'November · 6 days left',
    /^Off course on paper: Maple Court.* left on November 1\./,
    'Leaves out Visa until it has a full month',
    /^Estimated since Nov 15: \+\$3\d\d$/,
    'Pay is due Nov 28.',
  ]) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
  expect(screen.queryByText(/× your usual pace/)).toBeNull();

  await tap(/^Spending compass\./);
  for (const [figure, note] of [
    [
      /^Usual pace: /,
      /^Divided by 3, these give your usual month of \$2,427\./,
    ],
    [
      /^Month end: /,
      /^These make \$1,800 so far\. .* \$6\d\d of everyday spending/,
    ],
    [/^Everyday spending to come/, /The \$6\d\d expected after Nov 15/],
    [/^On track · Groceries \+/, /^These make \$2,440, against a usual month/],
  ] as const) {
    await tap(figure);
    await screen.findByText(note);
    act(() => navigationRef.goBack());
  }
});

test('stale data leads with the last finished month, and What-if asks for an update', async () => {
  const { member } = await start('2026-11-29');
  await member.call('POST /billing/trial', {});
  await member.call('POST /goals', {
    body: {
      name: 'Lisbon',
      type: 'save',
      targetAmount: '2000',
      targetDate: '2027-06-30',
    },
  });
  await openApp(member);
  await screen.findByText('October ended on track');
  expect(
    screen.getByText('As of November 15. Update your data'),
  ).toBeOnTheScreen();

  await goTo('WhatIf', { category: 'groceries', changePct: -20 });
  await screen.findByText(/^Update your data to see what this does/);
});
