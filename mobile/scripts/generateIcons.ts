import path from 'node:path';

import { LOGO_MARK } from '../src/components/artwork/logoMark';
import { lightColors } from '../src/theme/colors';
import { writePng } from './writePng';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/icons');

const BACKGROUND = `
  <linearGradient id="header" x1="1" y1="0" x2="0" y2="1">
    <stop stop-color="${lightColors.headerStart}"/><stop offset="1" stop-color="${lightColors.headerEnd}"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#header)"/>`;

/** Centres the mark on a canvas of 100 × 100. */
function drawMark(markWidth: number): string {
  const { width, height, arcPath, arcWidth, dotsPath, dotDiameter } = LOGO_MARK;
  const transform = `translate(50 49) scale(${markWidth / width}) translate(${-width / 2} ${-height / 2})`;
  return `
    <g transform="${transform}" fill="none" stroke="${lightColors.onHeader}" stroke-linecap="round">
      <path d="${arcPath}" stroke-width="${arcWidth}"/>
      <path d="${dotsPath}" stroke-width="${dotDiameter}"/>
    </g>`;
}

const ICONS = [
  { name: 'app', width: 1024, content: BACKGROUND + drawMark(66) },
  // Android masks an adaptive icon to as little as its central 61 %.
  { name: 'adaptive-foreground', width: 1024, content: drawMark(46) },
  { name: 'adaptive-background', width: 432, content: BACKGROUND },
  { name: 'notification', width: 96, content: drawMark(92) },
  // Android 12 masks the splash icon to a circle.
  { name: 'splash', width: 1024, content: drawMark(66) },
];

for (const { name, width, content } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${content}</svg>`;
  writePng(path.join(OUTPUT_DIRECTORY, `${name}.png`), svg, width);
}
