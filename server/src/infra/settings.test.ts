import { expect, it } from 'vitest';

import { readSettings } from './settings';

it('defaults to loopback, a folder outside the checkout, and no trusted proxy', () => {
  const settings = readSettings({ PORT: '', HOST: ' ' });
  expect(settings).toMatchObject({ PORT: 3000, HOST: '127.0.0.1', TRUSTED_PROXIES: [] });
  expect(settings.DATA_DIR.startsWith(process.cwd())).toBe(false);
});

it.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://user:SECRET@localhost/db'],
  ['SMTP_URL', 'user:SECRET@localhost'],
  ['GOOGLE_CLIENT_IDS', 'windows=abc'],
  ['TRUSTED_PROXIES', 'true'],
])('names %s when it is %s, without quoting it', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} (?!.*SECRET).+$`));
});
