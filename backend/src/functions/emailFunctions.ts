import type { ScheduleFunction } from 'firebase-functions/scheduler';

import { runEmailJob } from '../services/emails/runEmailJob';
import { sendOutboxEmail } from '../services/emails/sendOutboxEmail';
import {
  type CreateTrigger,
  defineCreateTrigger,
  defineScheduledJob,
} from './defineBackgroundFunction';
import type { FunctionContext } from './functionContext';

type EmailFunctions = { sendEmail: CreateTrigger; emailJob: ScheduleFunction };

export function createEmailFunctions(context: FunctionContext): EmailFunctions {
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
