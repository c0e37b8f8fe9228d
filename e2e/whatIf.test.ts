import { linkSandbox } from '@finance-habit/server/testing';
import { expect, test } from 'vitest';
import { see, signIn, startJourney, tap } from './support';

test('the trial opens What-if, and the preview follows a drag with no request', async () => {
  const { server, page } = await startJourney({ now: '2026-06-17T12:00:00Z' });
  const member = await server.signUp();
  await linkSandbox(member);
  await signIn(page, member);
  await tap(page, 'What-if');
  await tap(page, 'Start 14-day free trial');
  await see(page, '20% less');

  const track = await page.getByTestId('percent').boundingBox();
  const y = track.y + track.height / 2;
  const asked = () => server.requests.filter((key) => key !== 'GET /sync');
  const before = asked();
  await page.mouse.move(track.x + track.width / 2, y);
  await page.mouse.down();
  await page.mouse.move(track.x, y, { steps: 10 });
  await see(page, '100% less');
  await page.getByLabel(/ to \$0\.00$/).waitFor();
  await page.mouse.move(track.x + track.width, y, { steps: 10 });
  await see(page, '50% more');
  await see(page, /more a month$/);
  await page.mouse.up();
  expect(asked()).toEqual(before);
});
