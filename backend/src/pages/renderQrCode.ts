import { correction, generate } from 'lean-qr';
import { toPngBuffer } from 'lean-qr/extras/node_export';

/** A black-on-white PNG with the standard quiet zone of 4 modules. */
export function renderQrCode(qrPayload: string): Buffer {
  const code = generate(qrPayload, { minCorrectionLevel: correction.M });
  return Buffer.from(toPngBuffer(code, { on: [0, 0, 0], off: [255, 255, 255], pad: 4, scale: 12 }));
}
