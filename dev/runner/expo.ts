import { mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import { getAddress, getOrigin, getProjectId, type StackConfig } from '../backend/stackConfig';
import { type ChildProcess, startChildProcess } from './childProcess';
import { REPOSITORY_DIRECTORY } from './paths';

const APP_DIRECTORY = join(REPOSITORY_DIRECTORY, 'dev/mobile');

export const OFFLINE_EXPO_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

function startExpo(config: StackConfig, args: string[], readyPattern: RegExp): ChildProcess {
  const devConfig = {
    projectId: getProjectId(config),
    host: config.host,
    authPort: getAddress(config, 'auth').port,
    firestorePort: getAddress(config, 'firestore').port,
    functionsPort: getAddress(config, 'functions').port,
    webOrigin: getOrigin(config, 'web'),
  };
  // Metro caches modules in TMPDIR with EXPO_PUBLIC_ values inlined, so each value gets its own.
  const cacheDirectory = join(config.directory, `metro-${config.host}`);
  mkdirSync(cacheDirectory, { recursive: true });

  return startChildProcess({
    name: 'expo',
    command: [process.execPath, createRequire(import.meta.url).resolve('expo/bin/cli'), ...args],
    cwd: APP_DIRECTORY,
    env: {
      EXPO_PUBLIC_DEV_CONFIG: JSON.stringify(devConfig),
      ...OFFLINE_EXPO_VARIABLES,
      REACT_NATIVE_PACKAGER_HOSTNAME: config.host,
      TMPDIR: cacheDirectory,
    },
    logPath: join(config.directory, 'expo.log'),
    readyPattern,
    printPattern: /error|warn|unable|failed|Bundled/i,
  });
}

export function startExpoDevServer(config: StackConfig): ChildProcess {
  const args = [
    'start',
    '--dev-client',
    config.servesPhone ? '--lan' : '--localhost',
    `--port=${getAddress(config, 'preview').port}`,
  ];
  return startExpo(config, args, /Waiting on/);
}

/** The process is ready when the export is complete. */
export function startWebExport(config: StackConfig, outputDirectory: string): ChildProcess {
  return startExpo(
    config,
    // Metro's default uses one worker on two cores.
    [
      'export',
      '--platform=web',
      `--output-dir=${outputDirectory}`,
      `--max-workers=${availableParallelism()}`,
    ],
    /^Exported:/,
  );
}
