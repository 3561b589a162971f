// Renders the app icons and the splash image to assets/ with the system Chromium.
import path from 'node:path';

import { chromium } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');
const CHROMIUM_PATH = process.env.CHROMIUM_PATH ?? '/usr/bin/chromium';

// The drawings use a 100 × 100 view box centred on the origin.
const PIN_PATH =
  'M0-33c-12.2 0-22 9.6-22 21.6 0 14 13.6 25.6 19.6 30.4a3.8 3.8 0 0 0 4.8 0c6-4.8 19.6-16.4 19.6-30.4C22-23.4 12.2-33 0-33z';
const HOUSE_PATH =
  'M-1.4-22.6a2.1 2.1 0 0 1 2.8 0l8.4 7.4a2.1 2.1 0 0 1 .7 1.6v9.5a2 2 0 0 1-2 2H3v-5.4a3 3 0 0 0-6 0v5.4h-5.5a2 2 0 0 1-2-2v-9.5a2.1 2.1 0 0 1 .7-1.6z';

const BACKGROUND = `
  <linearGradient id="background" x1="0.2" y1="0" x2="0.8" y2="1">
    <stop stop-color="#0A1936"/><stop offset="1" stop-color="#14568A"/>
  </linearGradient>
  <rect x="-50" y="-50" width="100" height="100" fill="url(#background)"/>`;

interface MarkColors {
  pin: string;
  /** `none` leaves the house as a hole in the pin. */
  house: string;
  rings: string;
}

/** A pin that holds a house, standing in two rings. */
function drawMark({ pin, house, rings }: MarkColors, scale: number): string {
  return `
    <g transform="scale(${scale})">
      <mask id="gap">
        <rect x="-50" y="-50" width="100" height="100" fill="white"/>
        <path d="${PIN_PATH}" stroke="black" stroke-width="5"/>
      </mask>
      <g mask="url(#gap)" fill="none" stroke="${rings}" stroke-width="2.8">
        <ellipse cy="20" rx="17" ry="6"/>
        <ellipse cy="20" rx="32" ry="13" opacity="0.55"/>
      </g>
      <path d="${PIN_PATH}${HOUSE_PATH}" fill="${pin}" fill-rule="evenodd"/>
      <path d="${HOUSE_PATH}" fill="${house}"/>
    </g>`;
}

const ON_NAVY: MarkColors = { pin: '#FFFFFF', house: '#E8921F', rings: '#8FDCF5' };
const ON_CREAM: MarkColors = { pin: '#0E6B93', house: '#FFFFFF', rings: '#0E6B93' };
const SILHOUETTE: MarkColors = { pin: '#FFFFFF', house: 'none', rings: '#FFFFFF' };

// Android masks an adaptive icon, and the splash image, to a circle of about 61% of its width.
const SAFE_ZONE_SCALE = 0.72;

const IMAGES = [
  { name: 'icon', size: 1024, content: BACKGROUND + drawMark(ON_NAVY, 1.05) },
  { name: 'adaptive-icon-background', size: 432, content: BACKGROUND },
  { name: 'adaptive-icon', size: 432, content: drawMark(ON_NAVY, SAFE_ZONE_SCALE) },
  { name: 'monochrome-icon', size: 432, content: drawMark(SILHOUETTE, SAFE_ZONE_SCALE) },
  { name: 'notification-icon', size: 96, content: drawMark(SILHOUETTE, 1.35) },
  { name: 'splash', size: 768, content: drawMark(ON_CREAM, 1) },
  { name: 'splash-dark', size: 768, content: drawMark(ON_NAVY, 1) },
];

async function generateIcons() {
  const browser = await chromium.launch({ executablePath: CHROMIUM_PATH });
  try {
    for (const { name, size, content } of IMAGES) {
      const page = await browser.newPage({ viewport: { width: size, height: size } });
      await page.setContent(
        `<svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">${content}</svg>`,
      );
      const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
      await page.screenshot({ path: outputPath, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
