import { existsSync } from 'node:fs';
import { hostname, userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';

import { FUNCTIONS_REGION } from '@farhop/core';

import type { AdminConnection, Connector, OperatorTransport } from './commandContext';

const SETTINGS_PATH = fileURLToPath(new URL('.env', import.meta.url));

function requireSetting(name: string): string {
  // Variables that the shell has already set take precedence over the file.
  if (existsSync(SETTINGS_PATH)) process.loadEnvFile(SETTINGS_PATH);
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set: add it to ${SETTINGS_PATH} (see .env.example).`);
  return value;
}

async function readPassword(email: string, projectId: string): Promise<string> {
  if (process.env.OPERATOR_PASSWORD) return process.env.OPERATOR_PASSWORD;
  if (!process.stdin.isTTY) throw new Error('OPERATOR_PASSWORD must be set without a terminal.');
  const { default: askPassword } = await import('@inquirer/password');
  const message = `Password of ${email} in ${projectId}:`;
  return askPassword({ message }, { output: process.stderr });
}

async function connectAsOperator(): Promise<OperatorTransport> {
  const projectId = requireSetting('FIREBASE_PROJECT_ID');
  const apiKey = requireSetting('FIREBASE_API_KEY');
  const email = requireSetting('OPERATOR_EMAIL');
  const password = await readPassword(email, projectId);

  const { initializeApp } = await import('firebase/app');
  const { getAuth } = await import('firebase/auth');
  const { getFunctions } = await import('firebase/functions');
  const { signInOperator } = await import('./signInOperator');
  const app = initializeApp({ projectId, apiKey });
  const services = { auth: getAuth(app), functions: getFunctions(app, FUNCTIONS_REGION) };
  return signInOperator(services, { email, password });
}

async function connectAsAdmin(): Promise<AdminConnection> {
  const projectId = requireSetting('FIREBASE_PROJECT_ID');
  // Without it, Google's library would look for credentials on a cloud metadata server.
  requireSetting('GOOGLE_APPLICATION_CREDENTIALS');

  const { applicationDefault, deleteApp, initializeApp } = await import('firebase-admin/app');
  const { getAuth } = await import('firebase-admin/auth');
  const { getFirestore } = await import('firebase-admin/firestore');
  const { createDatabase } = await import('../src/db/database');
  const app = initializeApp({ projectId, credential: applicationDefault() });
  return {
    auth: getAuth(app),
    db: createDatabase(getFirestore(app)),
    getNow: Date.now,
    actor: { uid: null, name: `project credentials (${userInfo().username}@${hostname()})` },
    close: () => deleteApp(app),
  };
}

export const productionConnector: Connector = { connectAsOperator, connectAsAdmin };
