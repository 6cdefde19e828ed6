import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';

import type { Settings } from '../infra/settings';
import { openServer } from '../server';

/** Built, this file lies beside the browser build. As source, it lies three folders deep. */
const WEB_ROOT = import.meta.url.endsWith('.ts') ? '../../../dist/web' : './web';

export async function serve(settings: Settings): Promise<void> {
  const webRoot = fileURLToPath(new URL(WEB_ROOT, import.meta.url));
  const { api } = await openServer({ settings, webRoot });
  try {
    await api.listen({ host: settings.HOST, port: settings.PORT });
  } catch (error) {
    await api.close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${settings.PORT} is taken. Set PORT to another one.`, { cause: error });
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void api.close());

  const { port } = api.server.address() as AddressInfo;
  const host = settings.HOST.includes(':') ? `[${settings.HOST}]` : settings.HOST;
  console.log(`Data is kept in ${settings.DATA_DIR}`);
  console.log(`Family Memorial Photo is at http://${host}:${port}`);
}
