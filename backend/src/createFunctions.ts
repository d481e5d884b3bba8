import { createAccessFunctions } from './functions/accessFunctions';
import { createCrashFunctions } from './functions/crashFunctions';
import { createEmailFunctions } from './functions/emailFunctions';
import { createEsimFunctions } from './functions/esimFunctions';
import type { FunctionContext } from './functions/functionContext';
import { createOperatorFunctions } from './functions/operatorFunctions';
import { createPaymentFunctions } from './functions/paymentFunctions';
import { createRetentionFunctions } from './functions/retentionFunctions';
import { createWebFunctions } from './functions/webFunctions';

/** Every Cloud Function, by its deployed name. */
export function createFunctions(context: FunctionContext): Record<string, unknown> {
  return {
    ...createAccessFunctions(context),
    ...createCrashFunctions(context),
    ...createEmailFunctions(context),
    ...createEsimFunctions(context),
    ...createOperatorFunctions(context),
    ...createPaymentFunctions(context),
    ...createRetentionFunctions(context),
    ...createWebFunctions(context),
  };
}
