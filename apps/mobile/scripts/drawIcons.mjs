// Draws the app's icons and splash from the emblem: node apps/mobile/scripts/drawIcons.mjs PATH_TO_CHROMIUM
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium } from 'playwright-core';

const here = (path) => fileURLToPath(new URL(path, import.meta.url));
const { size, strokeWidth, strokes, hub } = JSON.parse(
  readFileSync(here('../src/theme/emblem.json')),
);

const WEB = 'public/icons';
const ICONS = [
  { name: 'icon', pixels: 1024, radius: 0 },
  { name: 'splash', pixels: 512, radius: 26 },
  { name: 'favicon', pixels: 64, radius: 22 },
  // Android crops this one to its middle two thirds, and supplies the green.
  { name: 'foreground', pixels: 1024, margin: 20 },
  { name: 'notification', pixels: 96, margin: -12 },
  { name: 'small', pixels: 192, radius: 22, folder: WEB },
  { name: 'large', pixels: 512, radius: 22, folder: WEB },
  // The system rounds this one itself.
  { name: 'full', pixels: 512, radius: 0, folder: WEB },
];

function drawing({ radius, margin = 0 }) {
  const side = size + 2 * margin;
  const ground = `<rect width="${size}" height="${size}" rx="${radius}" fill="#22C55E"/>`;
  return `<body style="margin:0"><svg style="display:block" viewBox="${-margin} ${-margin} ${side} ${side}">
    ${radius === undefined ? '' : ground}
    <path d="${strokes.join('')}" fill="none" stroke="#fff" stroke-width="${strokeWidth}" stroke-linecap="round"/>
    <circle cx="${hub.cx}" cy="${hub.cy}" r="${hub.r}" fill="#fff"/></svg>`;
}

const browser = await chromium.launch({ executablePath: process.argv[2] });
for (const icon of ICONS) {
  const viewport = { width: icon.pixels, height: icon.pixels };
  const page = await browser.newPage({ viewport });
  await page.setContent(drawing(icon));
  const path = here(`../${icon.folder ?? 'assets'}/${icon.name}.png`);
  await page.screenshot({ path, omitBackground: icon.radius !== 0 });
}
await browser.close();
