import type { ControlActions } from '../../../dev/backend/control/controlActions';
import type { StackInfo } from '../../../dev/backend/control/startControlServer';

async function requestControlServer(path: string, init?: RequestInit) {
  const response = await fetch(new URL(path, process.env.FARHOP_CONTROL_URL), init);
  if (!response.ok) throw new Error(`${path} failed: ${await response.text()}`);
  return response.json();
}

export function fetchStackInfo(): Promise<StackInfo> {
  return requestControlServer('/api/stack');
}

/** Runs one of the actions of dev/backend/control/controlActions.ts. */
export function runControlAction<Name extends keyof ControlActions>(
  name: Name,
  input: Parameters<ControlActions[Name]>[0],
): Promise<Awaited<ReturnType<ControlActions[Name]>>> {
  return requestControlServer(`/api/${name}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(input),
  });
}
