import { screen } from '@testing-library/react-native';
import {
  currentScreen,
  restartApp,
  setAirplaneMode,
  settle,
  tap,
} from '../../../test/harness';
import { openWithSmallLedger } from '../../../test/harness/smallLedger';

it('counts transfers too, and opens a list with the same total', async () => {
  const { member, onServer } = await openWithSmallLedger();
  const [{ id }] = await onServer('safeway');
  await member.call('PATCH /transactions/:id', {
    params: { id },
    body: { isTransfer: true },
  });
  await settle();
  await tap('Cash flow');
  await screen.findByText(/is not known for these weeks/);
  expect(screen.getByText('Running change')).toBeOnTheScreen();

  await tap('Money out: $375.50');
  await screen.findByText('7 transactions');
  expect(currentScreen()).toBe('Evidence');
  expect(screen.getByText('$375.50')).toBeOnTheScreen();
});

it('shows what it last loaded when offline, and says when it has nothing', async () => {
  await openWithSmallLedger();
  await tap('Cash flow');
  await screen.findByLabelText('Money in: $2,030.00');
  setAirplaneMode(true);
  await restartApp();

  await tap('Cash flow');
  await screen.findByLabelText('Money in: $2,030.00');
  await tap('4 weeks');
  expect(await screen.findByText('This couldn’t be loaded')).toBeOnTheScreen();
});
