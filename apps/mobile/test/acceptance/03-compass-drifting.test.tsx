import { fireEvent, screen } from '@testing-library/react-native';
import {
  currentScreen,
  openApp,
  serverTools,
  startServer,
  tap,
} from '../harness';

const STATEMENT = [
  'Date,Description,Amount',
  ...['03', '04', '05'].flatMap((month) => [
    `2026-${month}-05,FERNLEAF GROCERY,-1500.00`,
    `2026-${month}-20,FERNLEAF GROCERY,-1500.00`,
  ]),
  '2026-06-05,FERNLEAF GROCERY,-1500.00',
  '2026-06-15,SAFFRON RESTAURANT,-200.00',
].join('\n');

async function openOnDay15() {
  const server = await startServer({ now: '2026-06-15T18:00:00Z' });
  const member = await server.signUp();
  await (await serverTools()).uploadStatement(member, STATEMENT);
  await openApp(member);
}

test('1,700 by day 15 of 30 against an average of 3,000 is drifting, at 1.13', async () => {
  await openOnDay15();

  expect(await screen.findByText('Drifting')).toBeOnTheScreen();
  expect(screen.getByText('1.13× your usual pace')).toBeOnTheScreen();
  await tap(
    /^Spending compass\. June · 15 days left\. About \$\d+ a day .*\. Drifting\. \$200 more than usual has gone on dining\. 1\.13× your usual pace/,
  );

  await screen.findByText('$3,000.00 × 15/30 = $1,500.00');
  expect(screen.getByText('$1,700.00 ÷ $1,500.00 = 1.13')).toBeOnTheScreen();
});

test('the chart speaks each day, and a cause opens its transactions', async () => {
  await openOnDay15();
  await tap(/^Spending compass\./);

  const chart = await screen.findByRole('slider', { name: /day by day/ });
  expect(chart).toHaveAccessibilityValue({ text: /Jun 15\. Spent: \$1,700/ });
  fireEvent(chart, 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(chart).toHaveAccessibilityValue({ text: /Jun 14\. Spent: \$1,500/ });

  await tap('Dining, +$200.00');
  expect(await screen.findByText(/^Saffron/)).toBeOnTheScreen();
  expect(currentScreen()).toBe('Evidence');
});
