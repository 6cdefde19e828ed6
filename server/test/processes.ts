import { onTestFinished } from 'vitest';

import { startServer } from '../../e2e/support/server';
import { freshStorage, TestServer } from './harness';

/** The built server as separate processes on one database and one store, each with a client. */
export async function startProcesses(count: number, settings = {}) {
  const { environment, dispose } = await freshStorage();
  onTestFinished(dispose);
  const started = [];
  for (let index = 0; index < count; index++) {
    const running = await startServer({
      ...environment,
      TRUSTED_PROXIES: '127.0.0.1',
      ...settings,
    });
    onTestFinished(() => running.dispose());
    started.push({
      ...running,
      environment,
      client: Object.assign(new TestServer(), { url: running.url }),
    });
  }
  return started;
}
