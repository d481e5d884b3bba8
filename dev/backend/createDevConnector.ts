import type {
  AdminConnection,
  Connector,
  OperatorTransport,
} from '@farhop/backend/cli/commandContext';
import { FUNCTIONS_REGION } from '@farhop/core';

import { DEV_OPERATOR } from './devOperator';
import {
  getAddress,
  getEmulatorVariables,
  getOrigin,
  getProjectId,
  type StackConfig,
} from './stackConfig';

/** Connects the operator's commands to the stack of `npm run dev`, with the test login. */
export function createDevConnector(config: StackConfig): Connector {
  const projectId = getProjectId(config);

  async function connectAsOperator(): Promise<OperatorTransport> {
    const { initializeApp } = await import('firebase/app');
    const { connectAuthEmulator, getAuth } = await import('firebase/auth');
    const { connectFunctionsEmulator, getFunctions } = await import('firebase/functions');
    const { signInOperator } = await import('@farhop/backend/cli/signInOperator');

    const app = initializeApp({ projectId, apiKey: 'fake-api-key' });
    const auth = getAuth(app);
    connectAuthEmulator(auth, getOrigin(config, 'auth'), { disableWarnings: true });
    const functions = getFunctions(app, FUNCTIONS_REGION);
    const { host, port } = getAddress(config, 'functions');
    connectFunctionsEmulator(functions, host, port);
    return signInOperator({ auth, functions }, DEV_OPERATOR);
  }

  async function connectAsAdmin(): Promise<AdminConnection> {
    Object.assign(process.env, getEmulatorVariables(config));
    const { connectToEmulators } = await import('./connectToEmulators');
    const actor = { uid: null, name: 'dev credentials' };
    return { ...connectToEmulators(projectId), getNow: Date.now, actor };
  }

  return { connectAsOperator, connectAsAdmin };
}
