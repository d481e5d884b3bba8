import { operatorApi } from '@farhop/backend/src/functions/operatorApi';
import { createOperatorFunctions } from '@farhop/backend/src/functions/operatorFunctions';
import { describe, expect, it } from 'vitest';

import { callFunction } from '../../support/callFunction';
import { useTestBackend } from '../../support/useTestBackend';
import { useOperatorCli } from './useOperatorCli';

const backend = await useTestBackend();
const { auth } = backend.dependencies;
const { runCommand, runJsonCommand } = await useOperatorCli(backend);
const callables = createOperatorFunctions(backend.context);

describe.each(Object.entries(callables))('%s', (_name, callable) => {
  it.each([
    ['a caller who is not signed in', null, 'unauthenticated'],
    ['a traveller', { uid: 'traveller', esimIds: ['any'] }, 'permissionDenied'],
  ])('refuses %s', async (_caller, caller, code) => {
    await expect(callFunction<unknown>(callable, {}, caller)).rejects.toMatchObject({
      details: { code },
    });
  });
});

it('deploys exactly the callable functions of operatorApi', () => {
  expect(Object.keys(callables)).toEqual(Object.keys(operatorApi));
});

describe('grant-role', () => {
  it('creates a missing account and prints a link to set its password', async () => {
    const { passwordLink } = await runJsonCommand('grant-role New@farhop.example');
    expect(passwordLink).toContain('mode=resetPassword');
    expect((await auth.getUserByEmail('new@farhop.example')).customClaims).toEqual({
      operator: true,
    });
  });

  it('warns about an existing unverified account, and grants nothing without confirmation', async () => {
    const { uid } = await auth.createUser({ email: 'unverified@farhop.example' });
    const { diagnostics } = await runCommand('grant-role unverified@farhop.example');
    expect(diagnostics).toContain('An unverified account');
    expect((await auth.getUser(uid)).customClaims).toBeUndefined();
  });

  it('is recorded', async () => {
    backend.clock.advance(1);
    await runJsonCommand('grant-role recorded@farhop.example');
    expect((await runJsonCommand('list-audit-records --limit 1')).records).toMatchObject([
      { action: 'grantRole', actorName: 'test credentials', detail: 'recorded@farhop.example' },
    ]);
  });
});

describe('an ID token that still has the operator claim', () => {
  it.each([
    ['revoke-role', (_uid: string, email: string) => runJsonCommand(`revoke-role ${email}`)],
    ['disabling', (uid: string) => auth.updateUser(uid, { disabled: true })],
    ['deletion', (uid: string) => auth.deleteUser(uid)],
  ])('is refused after %s', async (action, removeAccess) => {
    const { uid, email } = await runJsonCommand(`grant-role ${action}@farhop.example`);
    const listVersions = () =>
      callFunction(callables.listCatalogVersions, {}, { uid, isOperator: true });
    expect(await listVersions()).toEqual({ versions: [] });

    await removeAccess(uid, email);
    await expect(listVersions()).rejects.toMatchObject({ details: { code: 'permissionDenied' } });
  });
});
