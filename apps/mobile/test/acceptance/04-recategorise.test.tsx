import { screen } from '@testing-library/react-native';
import { goTo, openTab, settle, startingWith, tap } from '../harness';
import { openOnTrial } from '../harness/premiumMember';

it('counts a recategorised transaction in the Groceries total on Analysis', async () => {
  await openOnTrial('2026-01-20', [
    '2026-01-05,SAFEWAY 1180,-96.00',
    '2026-01-19,ZORVEX 7731,-41.25',
  ]);
  await tap('Analysis');
  await screen.findByLabelText(startingWith('Groceries: $96.00'));

  await openTab('Transactions');
  await tap(startingWith('Zorvex'));
  await tap(/^Category/);
  await tap('Groceries');
  await settle();

  await goTo('Analysis');
  await tap(startingWith('Groceries: $137.25, 100%'));
  expect(await screen.findByText('2 transactions')).toBeOnTheScreen();
  expect(screen.getByText('$137.25')).toBeOnTheScreen();
});
