import { join } from 'node:path';

import { buildBackend } from './buildBackend';
import { BACKEND_DIRECTORY } from './buildOptions';

const outputDirectory = join(BACKEND_DIRECTORY, 'dist');
await buildBackend(outputDirectory);
console.log(`Built ${outputDirectory}`);
