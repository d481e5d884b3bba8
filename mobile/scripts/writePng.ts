import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

export function writePng(outputPath: string, svg: string, width: number): void {
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: width },
    font: { loadSystemFonts: false },
  });
  writeFileSync(outputPath, renderer.render().asPng());
}
