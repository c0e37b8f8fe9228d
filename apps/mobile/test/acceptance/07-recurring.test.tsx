import { screen } from '@testing-library/react-native';
import { settle, tap } from '../harness';
import { eachMonth, openOnTrial } from '../harness/premiumMember';

it('plans the next of three monthly charges of 9.99, until it is ignored', async () => {
  const { member } = await openOnTrial(
    '2026-03-20',
    eachMonth(['12'], 'SPOTIFY USA', '9.99'),
  );
  const stored = async () => (await member.sync()).series[0].status;
  await tap('Planning');

  const payment = await screen.findByRole('button', { name: /^Spotify/ });
  expect(payment).toHaveTextContent(/Sun, Apr 12.*\$9\.99/);

  await tap(/^Spotify/);
  await tap('Confirm');
  await settle();
  expect(await stored()).toBe('confirmed');

  await tap('Confirmed');
  await tap('Ignore');
  await settle();
  expect(await stored()).toBe('ignored');
  expect(screen.getByText('$0.00')).toBeOnTheScreen();
});
