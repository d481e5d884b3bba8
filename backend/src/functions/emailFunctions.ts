import { runEmailJob } from '../services/emails/runEmailJob';
import { sendOutboxEmail } from '../services/emails/sendOutboxEmail';
import { defineCreateTrigger, defineScheduledJob } from './defineBackgroundFunction';
import type { FunctionContext } from './functionContext';

export function createEmailFunctions(context: FunctionContext) {
  return {
    sendEmail: defineCreateTrigger(context, { collection: 'emails' }, (dependencies, { id }) =>
      sendOutboxEmail(dependencies, id),
    ),
    emailJob: defineScheduledJob(
      context,
      { schedule: 'every 1 minutes', timeoutSeconds: 120 },
      runEmailJob,
    ),
  };
}
