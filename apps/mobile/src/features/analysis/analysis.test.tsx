import { screen } from '@testing-library/react-native';
import { startingWith, tap } from '../../../test/harness';
import { eachMonth, openOnTrial } from '../../../test/harness/premiumMember';

const GROCERIES = [
  ...eachMonth(['05'], 'SAFEWAY 1180', '30.00'),
  ...eachMonth(['25'], 'SAFEWAY 1180', '70.00'),
  '2026-04-04,SAFEWAY 1180,-45.00',
];

it('opens only the same days of earlier months behind an average', async () => {
  await openOnTrial('2026-04-15', GROCERIES);
  await tap('Analysis');
  await screen.findByText('+$15.00');
  await tap('Groceries, Average: $30.00');
  await screen.findByText('3 transactions');
  expect(screen.getByText('$90.00')).toBeOnTheScreen();
});

it("opens an earlier month's merchant within one account", async () => {
  await openOnTrial('2026-04-15', GROCERIES);
  await tap('Analysis');
  await tap('February');
  await screen.findByLabelText('Spent: $100.00');
  await tap('By account');
  await tap(startingWith('Safeway: $100.00'));
  await screen.findByText('2 transactions');
  expect(screen.getByText('$100.00')).toBeOnTheScreen();
});
