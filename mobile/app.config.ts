// Lets this file import TypeScript.
import 'tsx/cjs';

import { createAppConfig } from './config/createAppConfig';
import { readBuildSettings } from './config/readBuildSettings';

export default createAppConfig(readBuildSettings(process.env));
