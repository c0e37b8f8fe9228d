import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import {
  currentScreen,
  goTo,
  openTab,
  serverTools,
  settle,
  startingWith,
  tap,
  type,
} from '../harness';
import { eachMonth, openOnTrial } from '../harness/premiumMember';

jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}));

test('two members who exchange codes see both personalities and a similarity, with no amounts', async () => {
  const { server } = await openOnTrial('2026-03-31', [
    ...eachMonth(['05'], 'SAFEWAY 1180', '300.00'),
    ...eachMonth(['09'], 'STARBUCKS STORE 0412', '100.00'),
  ]);
  const friend = await server.signUp({ displayName: 'Ben' });
  const { uploadStatement } = await serverTools();
  const statement = [
    'Date,Description,Amount',
    '2026-01-01,NORTHFIELD PAYROLL DIR DEP,9000.00',
    '2026-02-05,SAFEWAY 1180,-200.00',
    '2026-03-20,STARBUCKS STORE 0412,-600.00',
  ];
  await uploadStatement(friend, statement.join('\n'), {
    currency: 'USD',
    from: '2026-01-01',
    to: '2026-03-31',
  });

  await openTab('Settings');
  await tap(startingWith('Friends'));
  await tap('Copy code');
  await tap('Add a friend');
  await type('Your friend’s code', (await friend.sync()).user.friendCode);
  await tap('Add friend');
  await screen.findByText('Waiting for them to accept');

  const [[friendCode]] = jest.mocked(Clipboard.setStringAsync).mock.calls;
  await friend.call('POST /friends/accept', { body: { friendCode } });
  await settle();
  await tap(/The Socialiser/);

  // The shares are 3:1 and 1:3, whose cosine is 6/10.
  expect(await screen.findByText('60% alike')).toBeVisible();
  expect(currentScreen()).toBe('Compare');
  expect(screen.getByText('The Home Cook')).toBeVisible();
  expect(screen.getByText('The Socialiser')).toBeVisible();
  expect(screen.getByText('Your financial twin')).toBeVisible();
  expect(screen.getAllByText(/\d/)).toHaveLength(1);

  await goTo('Personality');
  await tap('$900.00 in 3 payments');
  await screen.findByText('3 transactions');
});
