import type { WidgetMeter } from '@farhop/core';

import { LOGO_MARK } from '../../components/artwork/logoMark';
import type { WidgetContext } from './widgetContext';

export const BAR_HEIGHT = 7;
export const ARROW_SIZE = 10;

function wrapSvg(width: number, height: number, isMirrored: boolean, content: string): string {
  const transform = isMirrored ? ` transform="translate(${width} 0) scale(-1 1)"` : '';
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" width="${width}" height="${height}"><g fill="none" stroke-linecap="round"${transform}>${content}</g></svg>`;
}

export function drawBar(
  { entry, palette, contentWidth }: WidgetContext,
  meter: WidgetMeter,
): string {
  const drawLine = (fraction: number, color: string): string =>
    `<path d="M${BAR_HEIGHT / 2} ${BAR_HEIGHT / 2}h${(contentWidth - BAR_HEIGHT) * fraction}" stroke="${color}" stroke-width="${BAR_HEIGHT}"/>`;
  const fill = meter.fraction > 0 ? drawLine(meter.fraction, palette[meter.tone]) : '';
  return wrapSvg(contentWidth, BAR_HEIGHT, entry.isRightToLeft, drawLine(1, palette.track) + fill);
}

/** Rings run clockwise in every language, like a clock. */
export function drawRing({ palette }: WidgetContext, meter: WidgetMeter): string {
  const radius = 45.5;
  const circumference = 2 * Math.PI * radius;
  const drawArc = (fraction: number, color: string): string =>
    `<circle cx="50" cy="50" r="${radius}" stroke="${color}" stroke-width="9" stroke-dasharray="${circumference * fraction} ${circumference}" transform="rotate(-90 50 50)"/>`;
  const fill = meter.fraction > 0 ? drawArc(meter.fraction, palette[meter.tone]) : '';
  return wrapSvg(100, 100, false, drawArc(1, palette.track) + fill);
}

export function drawArrow({ entry, palette }: WidgetContext): string {
  const path = `<path d="M1 5h8M6 2l3 3-3 3" stroke="${palette.muted}" stroke-width="1.2"/>`;
  return wrapSvg(ARROW_SIZE, ARROW_SIZE, entry.isRightToLeft, path);
}

export function drawLogoMark({ palette }: WidgetContext): string {
  const { width, height, arcPath, arcWidth, dotsPath, dotDiameter } = LOGO_MARK;
  const paths = `<g stroke="${palette.accent}"><path d="${arcPath}" stroke-width="${arcWidth}"/><path d="${dotsPath}" stroke-width="${dotDiameter}"/></g>`;
  return wrapSvg(width, height, false, paths);
}
