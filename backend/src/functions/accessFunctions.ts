import { apiSchemas, HOUR_MS } from '@farhop/core';

import { createCompanionLink } from '../services/access/createCompanionLink';
import { redeemToken } from '../services/access/redeemToken';
import { removeGrant } from '../services/access/removeGrant';
import { requestOrderLinks } from '../services/access/requestOrderLinks';
import { signOutOtherPhones } from '../services/access/signOutOtherPhones';
import { type ApiFunctions, defineCallable } from './defineCallable';
import type { FunctionContext } from './functionContext';
import type { RateLimit } from './rateLimiter';

/** Each of these calls stores a token or sends an e-mail. */
const LINK_RATE_LIMIT: RateLimit = { maxRequestCount: 30, windowMs: HOUR_MS };

type AccessFunctions = ApiFunctions<
  'redeemToken' | 'removeGrant' | 'createCompanionLink' | 'signOutOtherPhones' | 'requestOrderLinks'
>;

export function createAccessFunctions(context: FunctionContext): AccessFunctions {
  return {
    redeemToken: defineCallable(context, apiSchemas.redeemToken, redeemToken),
    removeGrant: defineCallable(
      context,
      apiSchemas.removeGrant,
      async (dependencies, caller, input) => {
        await removeGrant(dependencies, caller, input);
        return {};
      },
    ),
    createCompanionLink: defineCallable(
      context,
      { ...apiSchemas.createCompanionLink, rateLimit: LINK_RATE_LIMIT },
      createCompanionLink,
    ),
    signOutOtherPhones: defineCallable(
      context,
      { ...apiSchemas.signOutOtherPhones, rateLimit: LINK_RATE_LIMIT },
      async (dependencies, caller, input) => {
        await signOutOtherPhones(dependencies, caller, input);
        return {};
      },
    ),
    requestOrderLinks: defineCallable(
      context,
      { ...apiSchemas.requestOrderLinks, rateLimit: LINK_RATE_LIMIT },
      async (dependencies, _caller, input) => {
        await requestOrderLinks(dependencies, input);
        return {};
      },
    ),
  };
}
