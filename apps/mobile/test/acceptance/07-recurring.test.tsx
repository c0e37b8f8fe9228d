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

  expect(
    await screen.findByLabelText('Spotify: $9.99, Sun, Apr 12, Detected'),
  ).toBeOnTheScreen();

  await tap(/^Spotify/);
  await tap('Confirm');
  await settle();
  expect(await stored()).toBe('confirmed');

  await tap(/^Spotify.*Confirmed$/);
  await tap('Ignore');
  await settle();
  expect(await stored()).toBe('ignored');
  expect(screen.getByText('$0.00')).toBeOnTheScreen();
});
