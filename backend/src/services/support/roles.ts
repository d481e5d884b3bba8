import { CodedError } from '@farhop/core';
import { FirebaseAuthError, type UserRecord } from 'firebase-admin/auth';

import type { Actor } from '../../db/auditRecord';
import type { Dependencies } from '../../dependencies';
import { commitAuditRecord } from './writeAuditRecord';

export type RoleDependencies = Pick<Dependencies, 'auth' | 'db' | 'getNow'>;

async function findUser(lookup: Promise<UserRecord>): Promise<UserRecord | null> {
  try {
    return await lookup;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
    throw error;
  }
}

export function findUserByEmail(
  { auth }: RoleDependencies,
  email: string,
): Promise<UserRecord | null> {
  return findUser(auth.getUserByEmail(email));
}

export function hasOperatorRole(user: UserRecord): boolean {
  return user.customClaims?.operator === true;
}

/** An ID token keeps its claims for an hour, so the account decides whether the role still holds. */
export async function requireOperator({ auth }: RoleDependencies, uid: string): Promise<Actor> {
  const user = await findUser(auth.getUser(uid));
  if (!user || user.disabled || !hasOperatorRole(user)) {
    throw new CodedError('permissionDenied', 'The account does not have the operator role');
  }
  return { uid, name: user.email ?? uid };
}

/** No callable function exposes this: it runs only with the project's own credentials. */
export async function setOperatorRole(
  dependencies: RoleDependencies,
  actor: Actor,
  { user, isOperator }: { user: UserRecord; isOperator: boolean },
): Promise<void> {
  const { operator: _previousValue, ...otherClaims } = user.customClaims ?? {};
  const claims = isOperator ? { ...otherClaims, operator: true } : otherClaims;
  await dependencies.auth.setCustomUserClaims(user.uid, claims);
  await commitAuditRecord(dependencies, {
    actor,
    action: isOperator ? 'grantRole' : 'revokeRole',
    detail: user.email ?? user.uid,
  });
}
