// Draws the app's icons: a tick above the seven days of a week. Run with `node scripts/icons.mjs`.
import { chromium } from '@playwright/test';

import { chromiumOnPath } from './chromium.mjs';

const days = Array.from(
  { length: 7 },
  (_, day) => `<circle cx="${23 + day * 9}" cy="73" r="3" fill="#fff" opacity="${day < 3 ? 1 : 0.45}"/>`,
).join('');
const tick =
  '<path d="M31 43l13 13 26-28" fill="none" stroke="#fff" stroke-width="9" stroke-linecap="round" stroke-linejoin="round"/>';
const ground = (radius) =>
  `<linearGradient id="g" x2="1" y2="1"><stop stop-color="#2D6A9F"/><stop offset="1" stop-color="#1F5685"/></linearGradient>
   <rect width="100" height="100" rx="${radius}" fill="url(#g)"/>`;
const mark = (scale) => `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${tick}${days}</g>`;

const ICONS = [
  ['assets/icon.png', 1024, ground(0) + mark(1)],
  ['assets/icon-foreground.png', 1024, mark(0.68)],
  ['assets/splash.png', 512, ground(50) + mark(0.9)],
  ['public/icon-192.png', 192, ground(22) + mark(1)],
  ['public/icon-512.png', 512, ground(22) + mark(1)],
  ['public/icon-maskable.png', 512, ground(0) + mark(0.9)],
];

const browser = await chromium.launch({ executablePath: chromiumOnPath });
for (const [path, size, drawing] of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${drawing}</svg>`);
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
