import { mkdir, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';

import {
  getAddress,
  getProjectId,
  STACK_CONFIG_VARIABLE,
  type StackConfig,
} from '../backend/stackConfig';
import { type ChildProcess, startChildProcess } from './childProcess';
import { REPOSITORY_DIRECTORY } from './paths';

type EmulatorOptions = {
  /** Whether to serve the build in `config.functionsDirectory`. */
  includesFunctions: boolean;
  /** Imported at the start and exported on close. Null keeps no data. */
  dataDirectory: string | null;
  printPattern?: RegExp;
};

/** What the functions log above debug level, and the emulator's errors. */
const PRINT_PATTERN = /^>(?!.*"severity":"DEBUG")|⬢ {2}functions|Error/;

export async function startEmulators(
  config: StackConfig,
  { includesFunctions, dataDirectory, printPattern = PRINT_PATTERN }: EmulatorOptions,
): Promise<ChildProcess> {
  const cliConfigDirectory = join(config.directory, 'cli-config');
  await writeCliConfig(cliConfigDirectory);
  await writeFirebaseConfig(config);
  if (dataDirectory) await mkdir(dataDirectory, { recursive: true });

  return startChildProcess({
    name: 'emulators',
    command: [
      'firebase',
      'emulators:start',
      `--project=${getProjectId(config)}`,
      `--only=auth,firestore${includesFunctions ? ',functions' : ''}`,
      ...(dataDirectory ? [`--import=${dataDirectory}`, `--export-on-exit=${dataDirectory}`] : []),
    ],
    cwd: config.directory,
    env: {
      [STACK_CONFIG_VARIABLE]: JSON.stringify(config),
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // These keep the CLI from contacting any host but the stack's own.
      CI: 'true',
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      METADATA_SERVER_DETECTION: 'none',
      XDG_CONFIG_HOME: cliConfigDirectory,
    },
    logPath: join(config.directory, 'emulators.log'),
    readyPattern: /All emulators ready/,
    printPattern,
  });
}

/** No login, no usage statistics, and a message of the day that counts as already fetched. */
async function writeCliConfig(cliConfigDirectory: string): Promise<void> {
  await mkdir(join(cliConfigDirectory, 'configstore'), { recursive: true });
  await writeFile(
    join(cliConfigDirectory, 'configstore/firebase-tools.json'),
    JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
  );
}

async function writeFirebaseConfig(config: StackConfig): Promise<void> {
  const firebaseConfig = {
    firestore: { rules: join(REPOSITORY_DIRECTORY, 'firestore.rules') },
    functions: { source: relative(config.directory, config.functionsDirectory) },
    emulators: {
      // Each integration test has its own project.
      singleProjectMode: false,
      ui: { enabled: false },
      auth: getAddress(config, 'auth'),
      firestore: {
        ...getAddress(config, 'firestore'),
        websocketPort: getAddress(config, 'firestoreWebsocket').port,
      },
      functions: getAddress(config, 'functions'),
      eventarc: getAddress(config, 'eventarc'),
      tasks: getAddress(config, 'tasks'),
      hub: getAddress(config, 'hub'),
      logging: getAddress(config, 'logging'),
    },
  };
  await writeFile(join(config.directory, 'firebase.json'), JSON.stringify(firebaseConfig, null, 2));
}
