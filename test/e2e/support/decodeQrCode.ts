import jsQR from 'jsqr';
import { PNG } from 'pngjs';

export function decodeQrCode(screenshot: Buffer) {
  const { data, width, height } = PNG.sync.read(screenshot);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}
