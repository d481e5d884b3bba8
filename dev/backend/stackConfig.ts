import { FUNCTIONS_REGION } from '@farhop/core';
import * as v from 'valibot';

export const DEFAULT_PORTS = {
  control: 4000,
  hub: 4400,
  logging: 4501,
  functions: 5001,
  web: 5002,
  payPal: 5003,
  payPalSdk: 5004,
  carrier: 5005,
  smtp: 5006,
  push: 5007,
  firestore: 8080,
  preview: 8081,
  auth: 9099,
  firestoreWebsocket: 9150,
  eventarc: 9288,
  tasks: 9489,
};
type ServerName = keyof typeof DEFAULT_PORTS;

/** Carries a `StackConfig` as JSON from the runner to the Functions emulator. */
export const STACK_CONFIG_VARIABLE = 'FARHOP_STACK_CONFIG';

export const StackConfigSchema = v.object({
  host: v.string(),
  portOffset: v.number(),
  /** Holds the stack's logs, caches and data. */
  directory: v.string(),
  /** Holds the build of the dev entry and the pages' assets. */
  functionsDirectory: v.string(),
  /** Whether the pages link to a phone's development build instead of the browser preview. */
  servesPhone: v.boolean(),
});

/** Every address of a stack is derived from this. */
export type StackConfig = v.InferOutput<typeof StackConfigSchema>;

/** The Firebase CLI finds a running emulator hub by project id, so each stack needs its own. */
export function getProjectId({ portOffset }: StackConfig): string {
  return portOffset === 0 ? 'demo-farhop' : `demo-farhop-${portOffset}`;
}

export function getAddress(config: StackConfig, name: ServerName): { host: string; port: number } {
  return { host: config.host, port: DEFAULT_PORTS[name] + config.portOffset };
}

export function getHostAndPort(config: StackConfig, name: ServerName): string {
  const { host, port } = getAddress(config, name);
  return `${host}:${port}`;
}

export function getOrigin(config: StackConfig, name: ServerName): string {
  return `http://${getHostAndPort(config, name)}`;
}

export function getFunctionsUrl(config: StackConfig): string {
  return `${getOrigin(config, 'functions')}/${getProjectId(config)}/${FUNCTIONS_REGION}`;
}

/** The variables with which firebase-admin finds the emulators. */
export function getEmulatorVariables(config: StackConfig): Record<string, string> {
  return {
    FIRESTORE_EMULATOR_HOST: getHostAndPort(config, 'firestore'),
    FIREBASE_AUTH_EMULATOR_HOST: getHostAndPort(config, 'auth'),
  };
}
