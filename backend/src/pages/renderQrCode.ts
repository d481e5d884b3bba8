import { toBuffer } from 'qrcode';

/** A black-on-white PNG with the standard quiet zone of 4 modules. */
export function renderQrCode(qrPayload: string): Promise<Buffer> {
  return toBuffer(qrPayload, { type: 'png', margin: 4, scale: 12 });
}
