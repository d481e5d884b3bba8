import type { Dependencies } from '@farhop/backend/src/dependencies';

import type { StackConfig } from '../stackConfig';
import type { StandIns } from '../startStandIns';

export type ControlContext = {
  config: StackConfig;
  dependencies: Dependencies;
  standIns: StandIns;
};
