// Draws docs/pictures from the sandbox's sample members: node scripts/pictures.js
import {
  linkSandbox,
  skipCelebration,
  startStandIn,
} from '@finance-habit/server/testing';
import { DEVICE, launchChromium, PHONE, signIn } from './browser';
import { goTo, settled } from './navigation';

const SCHEMES = { light: '#E2E8F0', dark: '#16211D' };
const GAP = 20;

const server = await startStandIn({ web: true, now: '2026-01-15T12:00:00Z' });
const browser = await launchChromium();

const saver = await server.signUp();
await linkSandbox(saver, 'steady');
const goal = await saver.call('POST /goals', {
  body: {
    name: 'Lisbon',
    type: 'save',
    targetAmount: '2400',
    targetDate: '2026-08-31',
  },
});
await saver.call('PATCH /notification-prefs', {
  body: { goal: false, weekly: false },
});
server.setNow('2026-05-18T12:00:00Z');
const drifter = await server.signUp();
await linkSandbox(drifter, 'drifting');

const SHOTS = [
  { member: drifter, screen: 'Home' },
  { member: drifter, screen: 'Compass' },
  { member: saver, screen: 'Goal', params: { id: goal.id } },
  { member: saver, screen: 'Progress' },
];

async function photograph({ member, screen, params }, colorScheme) {
  await skipCelebration(member);
  const page = await browser.newPage({
    ...DEVICE,
    colorScheme,
    reducedMotion: 'reduce',
  });
  await page.goto(server.url);
  await signIn(page, member);
  await page.getByText('Recent transactions').waitFor();
  await goTo(page, screen, params);
  await settled(page);
  const picture = await page.screenshot();
  await page.close();
  return `<img src="data:image/png;base64,${picture.toString('base64')}">`;
}

for (const [scheme, ground] of Object.entries(SCHEMES)) {
  const images = [];
  for (const shot of SHOTS) images.push(await photograph(shot, scheme));
  const strip = await browser.newPage({
    viewport: {
      width: SHOTS.length * (PHONE.width + GAP) + GAP,
      height: PHONE.height + 2 * GAP,
    },
  });
  await strip.setContent(`
    <style>
      body { margin: 0; display: flex; gap: ${GAP}px; padding: ${GAP}px; background: ${ground} }
      img { border-radius: 24px }
    </style>
    ${images.join('')}`);
  await strip.screenshot({ path: `docs/pictures/${scheme}.png` });
}
await browser.close();
await server.close();
