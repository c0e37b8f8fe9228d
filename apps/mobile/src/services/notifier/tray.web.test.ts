import { tray } from './tray.web';

const DAY_MS = 86_400_000;

test('a notice planned months ahead does not show at once', async () => {
  const heard = [];
  const stop = tray.listen(({ id }) => heard.push(id));
  await tray.show({ id: 'far' }, new Date(Date.now() + 60 * DAY_MS));
  await tray.show({ id: 'now' }, new Date(Date.now() + 5));
  await new Promise((resolve) => setTimeout(resolve, 50));
  stop();
  expect(heard).toEqual(['now']);
});
