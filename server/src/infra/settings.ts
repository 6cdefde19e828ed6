/** Settings are environment variables, checked once at start. An empty one counts as unset. */

import { homedir } from 'node:os';
import { resolve } from 'node:path';

import envPaths from 'env-paths';
import { z } from 'zod';

const PORT_RULE = 'must be a whole number from 0 to 65535';

const S3_REQUIRED = [
  'S3_ENDPOINT',
  'S3_BUCKET',
  'S3_ACCESS_KEY_ID',
  'S3_SECRET_ACCESS_KEY',
] as const;

const httpAddress = z.url({
  protocol: /^https?$/,
  error: 'must be an http:// or https:// address',
});

const list = z.string().transform((text) =>
  text
    .replace(/\s*=\s*/g, '=')
    .split(/[\s,;]+/)
    .filter(Boolean),
);

const googleClient = z
  .string()
  .regex(/^((web|ios|android)=)?[^=:]+$/i, 'takes entries such as web=ID,ios=ID,android=ID')
  .transform((entry) => {
    const [id = '', platform = 'web'] = entry.split('=').reverse();
    return { platform: platform.toLowerCase(), id };
  });

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'takes the addresses or CIDR ranges of your proxies',
});

const schema = z.object({
  PORT: z.coerce
    .number(PORT_RULE)
    .int(PORT_RULE)
    .min(0, PORT_RULE)
    .max(65535, PORT_RULE)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    // Only a shell expands ~. A service file or a pair of quotes hands it over as it is.
    .transform((path) => resolve(path.replace(/^~(?=$|[\\/])/, homedir)))
    .default(envPaths('family-memorial-photo', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  S3_ENDPOINT: httpAddress.optional(),
  S3_BUCKET: z
    .string()
    .regex(/^[\w.-]+$/, "must be a bucket's name")
    .optional(),
  S3_PREFIX: z
    .string()
    .regex(/^[\w/-]*$/, 'takes letters, digits, - and /')
    .default(''),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' })
    .optional(),
  MAIL_FROM: z.string().default('Family Memorial Photo <no-reply@localhost>'),
  GOOGLE_CLIENT_IDS: list.pipe(z.array(googleClient)).default([]),
  GOOGLE_ISSUER: z.url('must be an address').default('https://accounts.google.com'),
  GOOGLE_KEYS_URL: z
    .url('must be an address')
    .default('https://www.googleapis.com/oauth2/v3/certs'),
  AI_BASE_URL: httpAddress
    .transform((url) => url.replace(/(\/chat\/completions)?\/*$/, ''))
    .optional(),
  AI_MODEL: z.string().optional(),
  AI_API_KEY: z.string().optional(),
  AI_TIMEOUT_SECONDS: z.coerce
    .number('must be a number')
    .positive('must be above 0')
    .max(110, 'must be at most 110')
    .default(90),
  TRUSTED_PROXIES: list.pipe(z.array(proxy)).default([]),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info'))
    .default('warn'),
});

export type Settings = z.infer<typeof schema>;

/** Half of a group must not quietly put photos on the local disk, or leave the stand-in to answer. */
function withWholeGroups(settings: Settings): Settings {
  if ((settings.AI_MODEL || settings.AI_API_KEY) && !settings.AI_BASE_URL)
    throw new Error('AI_BASE_URL must be set with the other AI settings');
  const missing = S3_REQUIRED.filter((name) => !settings[name]);
  if (missing.length === 0 || missing.length === S3_REQUIRED.length) return settings;
  throw new Error(`${missing.join(', ')} must be set with the other S3 settings`);
}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    // Docker's --env-file and Windows' `set` keep the quotes.
    value?.trim().replace(/^(["'])(.*)\1$/, '$2') || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return withWholeGroups(result.data);
  throw new Error(
    result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('; '),
  );
}
