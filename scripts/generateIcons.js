/**
 * Draws the app icons and splash images into assets/icons/. The mascot is read from the running
 * app, so run `npm run export:dev` first.
 */
const path = require('node:path');
const { chromium } = require('@playwright/test');

const { LAUNCH_OPTIONS } = require('../test/browser/support/browserOptions');
const { openApp } = require('../test/browser/support/openApp');

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/icons');
const SIZE_PX = 1024;
const MASCOT_VIEW_BOX = '0 0 120 120';

const COLORS = { sky: '#2F3468', hole: '#FFFBF4', binding: '#DB5A2C', sun: '#F8D9B4' };

/** Android shows the central 72 of an adaptive icon's 108 dp. */
const ADAPTIVE_VIEW_BOX = '-25 -25 150 150';

/** Maps luminance to opacity: the eyes and the beak become holes, and the feathers a tint. */
const MONOCHROME_FILTER = `
  <filter id="monochrome" color-interpolation-filters="sRGB">
    <feColorMatrix type="luminanceToAlpha"/>
    <feComponentTransfer><feFuncA type="table" tableValues="0 0 0 0 .6 .6 .7 1 1 1 1"/></feComponentTransfer>
    <feComposite in2="SourceAlpha" operator="in"/>
  </filter>`;

/** Returns SVG content by file name, in a 100 × 100 space unless `viewBox` says otherwise. */
function createImages(mascotMarkup) {
  const drawMascot = (size, centerY = 50) =>
    `<svg x="${51.5 - size / 2}" y="${centerY - size / 2}" width="${size}" height="${size}"
      viewBox="${MASCOT_VIEW_BOX}">${mascotMarkup}</svg>`;
  const drawSplash = (color) => `<circle cx="50" cy="50" r="50" fill="${color}"/>${drawMascot(69)}`;
  const calendarPage = `
    <rect x="-25" y="-25" width="150" height="150" fill="${COLORS.sky}"/>
    <rect x="-25" y="-25" width="150" height="48" fill="${COLORS.binding}"/>
    <path d="M32 12.5h0M68 12.5h0" stroke="${COLORS.hole}" stroke-width="8" stroke-linecap="round"/>`;

  return {
    icon: { content: calendarPage + drawMascot(67, 61) },
    'adaptive-background': { content: calendarPage, viewBox: ADAPTIVE_VIEW_BOX },
    'adaptive-foreground': { content: drawMascot(66, 59), viewBox: ADAPTIVE_VIEW_BOX },
    'adaptive-monochrome': {
      content: `${MONOCHROME_FILTER}<g filter="url(#monochrome)">${drawMascot(74)}</g>`,
      viewBox: ADAPTIVE_VIEW_BOX,
    },
    'splash-light': { content: drawSplash(COLORS.sun) },
    'splash-dark': { content: drawSplash(COLORS.sky) },
  };
}

async function generateIcons() {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  await openApp(page, { permission: 'undetermined' });
  const mascotMarkup = await page.locator(`svg[viewBox="${MASCOT_VIEW_BOX}"]`).innerHTML();
  await page.goto('about:blank');

  for (const [name, image] of Object.entries(createImages(mascotMarkup))) {
    const { content, viewBox = '0 0 100 100' } = image;
    await page.setContent(
      `<body style="margin: 0"><svg viewBox="${viewBox}" display="block">${content}</svg></body>`,
    );
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

generateIcons();
