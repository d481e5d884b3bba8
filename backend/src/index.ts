import { join } from 'node:path';

import { initializeApp } from 'firebase-admin/app';
import { onInit } from 'firebase-functions/core';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './createFunctions';
import { createProductionDependencies } from './createProductionDependencies';
import type { Dependencies } from './dependencies';
import { parseEnvironment, SECRET_NAMES, SETTING_NAMES } from './parseEnvironment';

// Declared parameters are checked by `firebase deploy` and arrive as environment variables.
SETTING_NAMES.forEach((name) => defineString(name));
const secrets = SECRET_NAMES.map((name) => defineSecret(name));

let dependencies: Dependencies;

onInit(() => {
  const environment = parseEnvironment(process.env);
  const assetDirectory = join(import.meta.dirname, 'assets');
  dependencies = createProductionDependencies(initializeApp(), environment, assetDirectory);
});

export default createFunctions({ getDependencies: () => dependencies, secrets });
