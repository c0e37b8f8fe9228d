import { screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { goTo, openApp, serverTools, startServer, tap } from '../harness';
import { disk } from '../harness/phoneFiles';

jest.mock('react-native-svg/lib/commonjs/fabric/NativeSvgViewModule', () => ({
  __esModule: true,
  default: { toDataURL: (_view, _options, done) => done('cGljdHVyZQ==') },
}));

test('a badge reaches the share sheet as a picture, and a failure says so', async () => {
  const { linkSandbox, skipCelebration } = await serverTools();
  const member = await (await startServer()).signUp();
  await linkSandbox(member, 'saver');
  await skipCelebration(member);
  const [{ code }] = (await member.sync()).achievements;
  await openApp(member);
  await goTo('Achievement', { code });
  await tap('Share');
  await tap('Share picture');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  expect([disk.get(uri), options.mimeType]).toEqual([
    'cGljdHVyZQ==',
    'image/png',
  ]);

  jest.mocked(shareAsync).mockRejectedValue(new Error('No app takes it'));
  await tap('Share picture');
  await screen.findByText(/^The picture couldn’t be shared/);
});
