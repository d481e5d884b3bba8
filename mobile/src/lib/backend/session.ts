import { type Auth, signInAnonymously, signInWithCustomToken } from 'firebase/auth';

import type { Unsubscribe } from './backend';

export type Session = {
  /** Resolves with the uid, after signing in anonymously if no user is stored. */
  getUid: () => Promise<string>;
  /** Calls `attach` now, and again after each change of claims. */
  addListener: (attach: () => Unsubscribe) => Unsubscribe;
  applyCustomToken: (customToken: string) => Promise<void>;
};

export function createSession(auth: Auth): Session {
  const detachByListener = new Map<() => Unsubscribe, Unsubscribe | null>();
  let pendingSignUp: Promise<string> | null = null;
  let isChangingClaims = false;

  async function signUp(): Promise<string> {
    try {
      return (await signInAnonymously(auth)).user.uid;
    } finally {
      pendingSignUp = null;
    }
  }

  async function getUid(): Promise<string> {
    await auth.authStateReady();
    return auth.currentUser?.uid ?? (pendingSignUp ??= signUp());
  }

  function addListener(attach: () => Unsubscribe): Unsubscribe {
    detachByListener.set(attach, isChangingClaims ? null : attach());
    return () => {
      detachByListener.get(attach)?.();
      detachByListener.delete(attach);
    };
  }

  // Listeners are detached meanwhile, so that none is evaluated against the outgoing claims.
  async function applyCustomToken(customToken: string): Promise<void> {
    isChangingClaims = true;
    for (const [attach, detach] of detachByListener) {
      detach?.();
      detachByListener.set(attach, null);
    }
    try {
      await signInWithCustomToken(auth, customToken);
    } finally {
      isChangingClaims = false;
      for (const attach of detachByListener.keys()) detachByListener.set(attach, attach());
    }
  }

  return { getUid, addListener, applyCustomToken };
}
