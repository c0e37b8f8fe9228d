import { screen } from '@testing-library/react-native';
import { goTo, settle, tap } from '../../../test/harness';
import {
  openTransaction,
  openWithSmallLedger,
} from '../../../test/harness/smallLedger';

test('a payment is added to the plan from its own screen, and removed again', async () => {
  const { member } = await openWithSmallLedger();
  await member.call('POST /billing/trial');
  await settle();
  await openTransaction('Safeway');
  await tap(/^Add to Planning/);
  await tap('Every month');
  await screen.findByText('See it in Planning');

  await goTo('Planning');
  await tap(/^Safeway: \$96.00, Wed, Jul 8/);
  await screen.findByText(/^You added this payment/);
  await tap('Remove');
  await settle();
  expect((await member.call('GET /series')).series).toEqual([]);
});
