import { randomBytes } from 'node:crypto';

import type { AdminConnection, CommandContext } from '../commandContext';

type Roles = typeof import('../../src/services/support/roles');

/** The role service imports firebase-admin, which no other command loads. */
async function runAsAdmin(
  context: CommandContext,
  task: (admin: AdminConnection, roles: Roles) => Promise<void>,
): Promise<void> {
  const roles = await import('../../src/services/support/roles');
  const admin = await context.connectAsAdmin();
  try {
    await task(admin, roles);
  } finally {
    await admin.close();
  }
}

export function grantRole(context: CommandContext, email: string): Promise<void> {
  return runAsAdmin(context, async (admin, { findUserByEmail, setOperatorRole }) => {
    const existingUser = await findUserByEmail(admin, email);
    if (existingUser && !existingUser.emailVerified) {
      context.printNote(
        `An unverified account for ${email} was created on ${existingUser.metadata.creationTime}. ` +
          'Anyone can register an address: unless its owner did, delete the account first.',
      );
    }
    await context.requireConfirmation(`Let ${email} change prices, see orders and refund them?`);

    // Nobody learns this password: the new operator chooses one through the link.
    const password = randomBytes(32).toString('base64url');
    const user = existingUser ?? (await admin.auth.createUser({ email, password }));
    await setOperatorRole(admin, admin.actor, { user, isOperator: true });
    const passwordLink = existingUser ? null : await admin.auth.generatePasswordResetLink(email);
    context.printResult({ email, uid: user.uid, passwordLink }, () =>
      passwordLink === null
        ? `${email} is an operator.`
        : `${email} is an operator, and sets a password at:\n${passwordLink}`,
    );
  });
}

export function revokeRole(context: CommandContext, email: string): Promise<void> {
  return runAsAdmin(
    context,
    async (admin, { findUserByEmail, hasOperatorRole, setOperatorRole }) => {
      const user = await findUserByEmail(admin, email);
      if (!user || !hasOperatorRole(user)) throw new Error(`${email} is not an operator.`);
      await setOperatorRole(admin, admin.actor, { user, isOperator: false });
      context.printResult({ email, uid: user.uid }, () => `${email} is no longer an operator.`);
    },
  );
}
