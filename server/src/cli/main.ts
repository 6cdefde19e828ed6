#!/usr/bin/env node
import { parseArgs } from 'node:util';

import manifest from '../../../package.json' with { type: 'json' };
import { readSettings } from '../infra/settings';
import { serve } from './serve';

const HELP = `Usage: family-memorial-photo serve

Runs the server and the browser app. Settings are environment variables:

  PORT, HOST          Where to listen (default 127.0.0.1:3000)
  DATA_DIR            Where photos and the database are kept
  DATABASE_URL        Use PostgreSQL in place of SQLite
  SMTP_URL, MAIL_FROM How password reset codes are mailed
  GOOGLE_CLIENT_IDS   web=ID,ios=ID,android=ID
  TRUSTED_PROXIES     Proxies whose forwarded addresses are believed
  LOG_LEVEL           silent, error, warn (default) or info`;

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
  });
  const command = positionals.join(' ');
  if (values.version) return console.log(manifest.version);
  if (values.help || !command) return console.log(HELP);
  if (command !== 'serve') throw new Error(`Unknown command "${command}". Try --help.`);
  await serve(readSettings(process.env));
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(`family-memorial-photo: ${error.message || error.code}`);
  process.exitCode = 1;
});
