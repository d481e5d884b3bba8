import type { Actor } from '../src/db/auditRecord';
import type {
  OperatorFunctionName,
  OperatorRequest,
  OperatorResponse,
} from '../src/functions/operatorApi';
import type { RoleDependencies } from '../src/services/support/roles';

/** Sends a request to a callable function as a signed-in operator. */
export type OperatorTransport = (name: OperatorFunctionName, request: unknown) => Promise<unknown>;

/** Access with the project's own credentials, which only the role commands need. */
export type AdminConnection = RoleDependencies & { actor: Actor; close: () => Promise<void> };

/** Commands connect on first use, so that `validate-prices` loads no Firebase code. */
export type Connector = {
  connectAsOperator: () => Promise<OperatorTransport>;
  connectAsAdmin: () => Promise<AdminConnection>;
};

export type Terminal = {
  workingDirectory: string;
  writeOutput: (text: string) => void;
  /** For everything except the result, so that standard output can be piped. */
  writeDiagnostic: (text: string) => void;
  /** Null if standard input is not a terminal. */
  askYesOrNo: ((question: string) => Promise<boolean>) | null;
};

export type CommandContext = {
  callFunction: <Name extends OperatorFunctionName>(
    name: Name,
    request: OperatorRequest<Name>,
  ) => Promise<OperatorResponse<Name>>;
  connectAsAdmin: Connector['connectAsAdmin'];
  resolvePath: (path: string) => string;
  printNote: (text: string) => void;
  /** Prints `data` under `--json`, and otherwise the text. */
  printResult: (data: unknown, formatText: () => string) => void;
  /** Throws unless the user agrees or passed `--yes`. */
  requireConfirmation: (question: string) => Promise<void>;
};
