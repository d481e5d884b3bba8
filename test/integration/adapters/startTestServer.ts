import {
  type FakeRequest,
  type FakeResponse,
  startHttpServer,
} from '@farhop/dev-backend/startHttpServer';
import { onTestFinished } from 'vitest';

/** For responses that no stand-in produces. The server closes with the current test. */
export async function startTestServer(
  handleRequest: (request: FakeRequest) => FakeResponse | Promise<FakeResponse>,
) {
  const server = await startHttpServer({}, handleRequest);
  onTestFinished(() => server.close());
  return server.url;
}
