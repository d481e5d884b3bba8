import { createFunctions } from '@farhop/backend/src/createFunctions';
import type { Dependencies } from '@farhop/backend/src/dependencies';
import { defineHttpFunction } from '@farhop/backend/src/functions/defineHttpFunction';
import type { FunctionContext } from '@farhop/backend/src/functions/functionContext';
import { runEmailJob } from '@farhop/backend/src/services/emails/runEmailJob';
import { runUsageJob } from '@farhop/backend/src/services/esims/runUsageJob';
import { runPaymentJob } from '@farhop/backend/src/services/payments/runPaymentJob';
import { runRetentionJob } from '@farhop/backend/src/services/retention/runRetentionJob';
import { onInit } from 'firebase-functions/core';
import * as v from 'valibot';

import { connectToEmulators } from './connectToEmulators';
import { createDevDependencies } from './createDevDependencies';
import { getProjectId, STACK_CONFIG_VARIABLE, StackConfigSchema } from './stackConfig';

// The emulator sets K_SERVICE, which makes google-auth-library call the cloud metadata server.
delete process.env.K_SERVICE;

let dependencies: Dependencies;

onInit(() => {
  const config = v.parse(
    v.pipe(v.string(), v.parseJson(), StackConfigSchema),
    process.env[STACK_CONFIG_VARIABLE],
  );
  dependencies = createDevDependencies(config, connectToEmulators(getProjectId(config)));
});

const context: FunctionContext = { getDependencies: () => dependencies, secrets: [] };

export default {
  ...createFunctions(context),

  // The emulator never fires scheduled functions, so the runner calls this on an interval.
  runJobs: defineHttpFunction(context, { timeoutSeconds: 300 }, async (_, _request, response) => {
    for (const runJob of [runPaymentJob, runUsageJob, runEmailJob, runRetentionJob]) {
      await runJob(dependencies);
    }
    response.sendStatus(204);
  }),
};
