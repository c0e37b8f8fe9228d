import { act, fireEvent, screen } from '@testing-library/react-native';
import { tap } from '../harness';
import { eachMonth, openOnTrial } from '../harness/premiumMember';

it('drops the projected month by 100 for half of 200 on coffee, with no request', async () => {
  const { server } = await openOnTrial('2026-04-15', [
    ...eachMonth(['03', '09', '18', '26'], 'STARBUCKS STORE 0412', '50.00'),
    ...eachMonth(['06'], 'SAFEWAY 1180', '800.00'),
    '2026-04-06,SAFEWAY 1180,-800.00',
  ]);
  await tap('What-if');
  await tap(/^Change spending on/);
  await tap('Coffee');

  const requests = server.requests.length;
  const slider = screen.getByTestId('percent');
  await act(async () => fireEvent(slider, 'valueChange', -50));

  expect(screen.getByText('$100.00 less a month')).toBeOnTheScreen();
  for (const line of [
    'Month spend: from $1,000.00 to $900.00',
    'Week spend: from $230.77 to $207.69',
    'Coffee: from $200.00 to $100.00',
  ]) {
    expect(screen.getByLabelText(line)).toBeOnTheScreen();
  }
  expect(server.requests).toHaveLength(requests);
});
