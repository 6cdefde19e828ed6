import { randomUUID } from 'node:crypto';

import { OAuth2Server } from 'oauth2-mock-server';

import { expect, test } from './support';
import { startServer } from './support/server';

test('Google sign-in opens an account, with a local OIDC server in its place', async ({
  openBrowser,
}) => {
  const oidc = new OAuth2Server();
  await oidc.issuer.keys.generate('RS256');
  await oidc.start(0, '127.0.0.1');
  oidc.issuer.url = `http://127.0.0.1:${oidc.address().port}`;
  const server = await startServer({
    GOOGLE_CLIENT_IDS: 'web=for-web',
    GOOGLE_ISSUER: oidc.issuer.url,
    GOOGLE_KEYS_URL: `${oidc.issuer.url}/jwks`,
  });
  try {
    const page = await openBrowser({ baseURL: server.url });
    // Every page outside the server is answered here, so nothing leaves the machine.
    await page.context().route(
      ({ origin }) => origin !== server.url,
      async (route) => {
        const asked = new URL(route.request().url()).searchParams;
        const claims = {
          sub: randomUUID(),
          aud: asked.get('client_id'),
          email: 'google@example.com',
          email_verified: true,
          name: 'From Google',
        };
        const idToken = await oidc.issuer.buildToken({
          scopesOrTransform: (_, payload) => Object.assign(payload, claims),
        });
        const back = `${asked.get('redirect_uri')}#state=${asked.get('state')}&id_token=${idToken}`;
        await route.fulfill({ contentType: 'text/html', body: `<a href="${back}">Continue</a>` });
      },
    );
    await page.goto('/app/');
    const [popup] = await Promise.all([
      page.waitForEvent('popup'),
      page.getByTestId('google-sign-in').click(),
    ]);
    await popup.getByRole('link').click({ noWaitAfter: true });
    await page.getByTestId('consent-not-now').click();
    await page.getByTestId('tab-settings').click();
    await expect(page.getByText('From Google')).toBeVisible();
  } finally {
    await Promise.all([server.dispose(), oidc.stop()]);
  }
});
