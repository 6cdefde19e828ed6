import { homedir } from 'node:os';
import { join } from 'node:path';

import { expect, it } from 'vitest';

import { readSettings } from './settings';

it('defaults to loopback, a folder outside the checkout, and no trusted proxy', () => {
  const settings = readSettings({ PORT: '', HOST: ' ' });
  expect(settings).toMatchObject({ PORT: 3000, HOST: '127.0.0.1', TRUSTED_PROXIES: [] });
  expect(settings.DATA_DIR.startsWith(process.cwd())).toBe(false);
});

it('reads settings as people write them', () => {
  const settings = readSettings({
    PORT: '"8080"\r',
    DATA_DIR: "'~/family photos'",
    LOG_LEVEL: 'INFO',
    GOOGLE_CLIENT_IDS: 'Web = a; iOS=b',
    AI_BASE_URL: 'http://127.0.0.1:11434/v1/chat/completions/',
  });
  expect(settings).toMatchObject({
    PORT: 8080,
    DATA_DIR: join(homedir(), 'family photos'),
    LOG_LEVEL: 'info',
    GOOGLE_CLIENT_IDS: [
      { platform: 'web', id: 'a' },
      { platform: 'ios', id: 'b' },
    ],
    AI_BASE_URL: 'http://127.0.0.1:11434/v1',
  });
});

it('refuses a model that has no address', () => {
  expect(() => readSettings({ AI_MODEL: 'gemma3' })).toThrow(/^AI_BASE_URL /);
});

it.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://user:SECRET@localhost/db'],
  ['SMTP_URL', 'user:SECRET@localhost'],
  ['GOOGLE_CLIENT_IDS', 'windows=abc'],
  ['GOOGLE_CLIENT_IDS', 'ios:abc'],
  ['TRUSTED_PROXIES', 'true'],
])('names %s when it is %s, without quoting it', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} (?!.*SECRET).+$`));
});
