// Writes the land mask and the country positions that `RouteMap` draws.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';
import { geoMercator, geoPath } from 'd3-geo';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import countries from 'world-countries';

import {
  projectCoordinates,
  SOUTH_LATITUDE,
  WORLD_WIDTH,
} from '../src/components/artwork/map/projection';

const OUTPUT_PATH = path.join(__dirname, '../src/components/artwork/map/worldData.generated.json');
const CELLS_PER_UNIT = 2.5;
const COLUMN_COUNT = WORLD_WIDTH * CELLS_PER_UNIT;
const ROW_COUNT = Math.floor(projectCoordinates(SOUTH_LATITUDE, 0).y * CELLS_PER_UNIT);
const BYTES_PER_PIXEL = 4;

const parseTopology: (json: string) => Topology<{ land: GeometryCollection }> = JSON.parse;

function renderLandPixels(): Buffer {
  const topology = parseTopology(
    readFileSync(require.resolve('world-atlas/land-50m.json'), 'utf8'),
  );
  const projection = geoMercator()
    .scale(COLUMN_COUNT / (2 * Math.PI))
    .translate([COLUMN_COUNT / 2, projectCoordinates(0, 0).y * CELLS_PER_UNIT]);
  const landPath = geoPath(projection)(feature(topology, topology.objects.land));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${COLUMN_COUNT}" height="${ROW_COUNT}"><path d="${landPath}"/></svg>`;
  return new Resvg(svg).render().pixels;
}

function encodeRow(pixels: Buffer, rowIndex: number): string {
  const runLengths: number[] = [];
  let runLength = 0;
  for (let columnIndex = 0; columnIndex < COLUMN_COUNT; columnIndex += 1) {
    const alpha = pixels.readUInt8(
      (rowIndex * COLUMN_COUNT + columnIndex + 1) * BYTES_PER_PIXEL - 1,
    );
    const isLandRun = runLengths.length % 2 === 1;
    if (alpha >= 128 !== isLandRun) {
      runLengths.push(runLength);
      runLength = 0;
    }
    runLength += 1;
  }
  return [...runLengths, runLength].map((length) => length.toString(36)).join(' ');
}

const landPixels = renderLandPixels();
const worldData = {
  credit:
    'Land: Natural Earth (public domain), through world-atlas. Country positions: github.com/mledoze/countries (ODbL 1.0).',
  columnCount: COLUMN_COUNT,
  landRows: Array.from({ length: ROW_COUNT }, (_, index) => encodeRow(landPixels, index)).join('|'),
  countryPositions: Object.fromEntries(
    countries.map(({ cca2, latlng }) => {
      const { x, y } = projectCoordinates(...latlng);
      return [cca2, [Number(x.toFixed(1)), Number(y.toFixed(1))]];
    }),
  ),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(worldData)}\n`);
