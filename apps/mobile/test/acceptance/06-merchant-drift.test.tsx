import { screen, within } from '@testing-library/react-native';
import { tap } from '../harness';
import { eachMonth, openOnTrial } from '../harness/premiumMember';

it('lists a merchant that went from 40 a month to 60, but not one a cent short', async () => {
  await openOnTrial('2026-04-30', [
    ...eachMonth(['08', '21'], 'COPPER KETTLE', '20.00'),
    '2026-04-09,COPPER KETTLE,-35.00',
    '2026-04-28,COPPER KETTLE,-25.00',
    ...eachMonth(['15'], 'ZORVEX', '40.00'),
    '2026-04-15,ZORVEX,-59.99',
  ]);
  await tap('Analysis');

  const drift = within(await screen.findByTestId('drift'));
  expect(drift.getByText('+$20.00')).toBeOnTheScreen();
  expect(
    drift.getByLabelText('Copper Kettle, 30 days: $60.00'),
  ).toBeOnTheScreen();
  expect(drift.queryByText('Zorvex')).toBeNull();

  await tap('Copper Kettle, Average: $40.00');
  expect(await screen.findByText('$120.00')).toBeOnTheScreen();
});
