import type { RulesTestEnvironment } from '@firebase/rules-unit-testing';

export const ESIM_ID = 'esim-1';
export const OTHER_ESIM_ID = 'esim-2';

/** The caller's `esimIds` claim, and the `esimIds` and `buyerEsimIds` of the caller's grant. */
const IDENTITIES = {
  stranger: { claims: {}, grant: null },
  buyer: { claims: { esimIds: [ESIM_ID] }, grant: { esimIds: [ESIM_ID], buyerEsimIds: [ESIM_ID] } },
  companion: { claims: { esimIds: [ESIM_ID] }, grant: { esimIds: [ESIM_ID], buyerEsimIds: [] } },
  revokedHolder: { claims: { esimIds: [ESIM_ID] }, grant: null },
  revokedHolderOfTwo: {
    claims: { esimIds: [ESIM_ID, OTHER_ESIM_ID] },
    grant: { esimIds: [OTHER_ESIM_ID], buyerEsimIds: [] },
  },
  holderWithoutClaim: { claims: {}, grant: { esimIds: [ESIM_ID], buyerEsimIds: [ESIM_ID] } },
  operator: { claims: { operator: true }, grant: null },
};

/** Stores `documents` and the identities' grants, and returns a client for each identity. */
export async function createClients(
  environment: RulesTestEnvironment,
  documents: Record<string, object>,
) {
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    const batch = firestore.batch();
    for (const [path, data] of Object.entries(documents)) batch.set(firestore.doc(path), data);
    for (const [uid, { grant }] of Object.entries(IDENTITIES)) {
      if (grant) batch.set(firestore.doc(`grants/${uid}`), grant);
    }
    await batch.commit();
  });

  return [
    { name: 'signedOut', firestore: environment.unauthenticatedContext().firestore() },
    ...Object.entries(IDENTITIES).map(([name, { claims }]) => ({
      name,
      firestore: environment.authenticatedContext(name, claims).firestore(),
    })),
  ];
}

export type Client = Awaited<ReturnType<typeof createClients>>[number];

/** Runs `operation` as each client and returns the names of those that the rules allow. */
export async function findAllowedNames(
  clients: Client[],
  operation: (client: Client) => Promise<unknown>,
) {
  const allowedNames = await Promise.all(
    clients.map((client) =>
      operation(client).then(
        () => [client.name],
        (error) => {
          if (error.code !== 'permission-denied') throw error;
          return [];
        },
      ),
    ),
  );
  return allowedNames.flat();
}
