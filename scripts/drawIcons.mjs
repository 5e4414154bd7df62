// Draws the app icon and writes it for iOS, Android and the browser.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

const TOP = '#5E17C9';
const BOTTOM = '#B844E8';

// Android's grid: 108 units, of which a launcher shows the middle 72.
const GRID = 108;
const SHOWN = 72;
const MARGIN = (GRID - SHOWN) / 2;
const CORNER = 16;

const ANDROID = 'android/app/src/main/res';
const ANDROID_XMLNS =
  'xmlns:android="http://schemas.android.com/apk/res/android"';
// Android 7 has no adaptive icons.
const ANDROID_PIXELS = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

// A quarter note whose stem is a tuner's needle, dead on the centre mark.
const PIVOT = { x: 54, y: 72 };

function onDial(degrees, radius) {
  const angle = (degrees * Math.PI) / 180;
  const x = PIVOT.x + radius * Math.sin(angle);
  const y = PIVOT.y - radius * Math.cos(angle);
  return `${x.toFixed(2)},${y.toFixed(2)}`;
}

const STROKES = [
  ...[-36, -24, -12, 12, 24, 36].map((degrees) => ({
    path: `M${onDial(degrees, 36)} L${onDial(degrees, 41)}`,
    width: 2.2,
    opacity: 1 - Math.abs(degrees) / 70,
  })),
  { path: `M${onDial(0, 2.4)} L${onDial(0, 43)}`, width: 3, opacity: 1 },
];
const NOTE_HEAD =
  'M54.97,67.1 A9.6,6.7 -25 1 1 37.57,75.2 A9.6,6.7 -25 1 1 54.97,67.1 Z';

function svg(corner) {
  const strokes = STROKES.map(
    ({ path, width, opacity }) =>
      `<path d="${path}" stroke-width="${width}" opacity="${opacity.toFixed(2)}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${MARGIN} ${MARGIN} ${SHOWN} ${SHOWN}">
  <linearGradient id="ground" x2="0" y2="1"><stop stop-color="${TOP}"/><stop offset="1" stop-color="${BOTTOM}"/></linearGradient>
  <rect x="${MARGIN}" y="${MARGIN}" width="${SHOWN}" height="${SHOWN}" rx="${corner}" fill="url(#ground)"/>
  <g stroke="#fff" stroke-linecap="round">
    ${strokes.join('\n    ')}
  </g>
  <path d="${NOTE_HEAD}" fill="#fff"/>
</svg>
`;
}

function androidForeground() {
  const strokes = STROKES.map(
    ({ path, width, opacity }) =>
      `<path android:pathData="${path}" android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="${width}" android:strokeAlpha="${opacity.toFixed(2)}" />`,
  );
  return `<vector ${ANDROID_XMLNS} android:width="${GRID}dp" android:height="${GRID}dp" android:viewportWidth="${GRID}" android:viewportHeight="${GRID}">
    ${strokes.join('\n    ')}
    <path android:pathData="${NOTE_HEAD}" android:fillColor="#FFFFFF" />
</vector>
`;
}

function androidBackground() {
  return `<shape ${ANDROID_XMLNS}>
    <gradient android:angle="270" android:startColor="${TOP}" android:endColor="${BOTTOM}" />
</shape>
`;
}

function write(path, content) {
  const file = fileURLToPath(new URL(`../${path}`, import.meta.url));
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, content);
}

async function png(page, pixels, corner) {
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(`<body style="margin: 0">${svg(corner)}`);
  // The App Store refuses an icon with an alpha channel.
  return page.screenshot({ omitBackground: corner > 0 });
}

write('web/public/icon.svg', svg(CORNER));
write(`${ANDROID}/drawable/ic_launcher_foreground.xml`, androidForeground());
write(`${ANDROID}/drawable/ic_launcher_background.xml`, androidBackground());

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM });
const page = await browser.newPage();
write(
  'ios/IntonationTrainer/Images.xcassets/AppIcon.appiconset/icon.png',
  await png(page, 1024, 0),
);
for (const [density, pixels] of Object.entries(ANDROID_PIXELS)) {
  write(
    `${ANDROID}/mipmap-${density}/ic_launcher.png`,
    await png(page, pixels, CORNER),
  );
}
await browser.close();
