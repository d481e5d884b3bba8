import path from 'node:path';

import { LOGO_MARK } from '../src/components/artwork/logoMark';
import { darkColors, lightColors } from '../src/theme/colors';
import { writePng } from './writePng';

const ICON_DIRECTORY = path.join(__dirname, '../assets/icons');
const WEAR_DIRECTORY = path.join(__dirname, '../wear/src/main/res/drawable-nodpi');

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

function writeIcon(directory: string, name: string, width: number, content: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${content}</svg>`;
  writePng(path.join(directory, `${name}.png`), svg, width);
}

function clipToCircle(content: string): string {
  return `<clipPath id="circle"><circle cx="50" cy="50" r="50"/></clipPath><g clip-path="url(#circle)">${content}</g>`;
}

/** The picture in the watch's tile picker has no text, so that it suits every language. */
const TILE_PREVIEW = `
  <circle cx="50" cy="50" r="50"/>
  <g fill="none" stroke-width="4.5" stroke-linecap="round" transform="rotate(-90 50 50)">
    <circle cx="50" cy="50" r="43" stroke="${darkColors.fill}"/>
    <circle cx="50" cy="50" r="43" stroke="${darkColors.success}" stroke-dasharray="173 270"/>
  </g>`;

writeIcon(ICON_DIRECTORY, 'app', 1024, BACKGROUND + drawMark(66));
// Android masks an adaptive icon to as little as its central 61 %.
writeIcon(ICON_DIRECTORY, 'adaptive-foreground', 1024, drawMark(46));
writeIcon(ICON_DIRECTORY, 'adaptive-background', 432, BACKGROUND);
writeIcon(ICON_DIRECTORY, 'notification', 96, drawMark(92));
writeIcon(ICON_DIRECTORY, 'splash', 1024, drawMark(66));
writeIcon(WEAR_DIRECTORY, 'app_icon', 192, clipToCircle(BACKGROUND + drawMark(62)));
writeIcon(WEAR_DIRECTORY, 'tile_preview', 400, TILE_PREVIEW + drawMark(44));
