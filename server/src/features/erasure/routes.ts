import type { Api } from '../../http/api';
import type { Services } from '../../infra/services';
import { shutAccount } from './erase';

export function erasureRoutes(api: Api, services: Services): void {
  api.delete('/me', async ({ caller }, reply) => {
    await shutAccount(services, caller.userId);
    return reply.code(204).send();
  });
}
