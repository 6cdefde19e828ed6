import type { Api } from '../../http/api';
import type { Services } from '../../infra/services';
import { answerSignedOut } from '../accounts/routes';
import { shutAccount } from './erase';

export function erasureRoutes(api: Api, services: Services): void {
  api.delete('/me', async ({ caller }, reply) => {
    await shutAccount(services, caller.userId);
    return answerSignedOut(reply);
  });
}
