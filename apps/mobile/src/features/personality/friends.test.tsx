import { screen } from '@testing-library/react-native';
import {
  goBack,
  goTo,
  openApp,
  startServer,
  tap,
  type,
} from '../../../test/harness';

test('a free member can accept and remove a friend, but not compare', async () => {
  const server = await startServer();
  const member = await server.signUp();
  const friend = await server.signUp({ displayName: 'Ben' });
  const { friendCode } = (await member.sync()).user;
  await friend.call('POST /friends', { body: { friendCode } });
  await openApp(member);
  await goTo('Friends');

  await tap('Accept: Ben');
  await tap('Compare with Premium');
  await screen.findByText('See further with Premium');
  await goBack();
  await tap('Remove Ben');
  await tap('Remove friend');
  await screen.findByText('Find your financial twin');
  expect(await friend.call('GET /friends')).toEqual({ friends: [] });
  expect(server.requests).not.toContain('GET /friends/comparisons');

  await tap('Add a friend');
  await type('Your friend’s code', '00000000');
  await tap('Add friend');
  await screen.findByText(/^Nobody has that code/);
});
