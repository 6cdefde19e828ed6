#!/usr/bin/env node
import { parseArgs } from 'node:util';

import manifest from '../../../package.json' with { type: 'json' };
import { readSettings } from '../infra/settings';
import { runBackup, runRestore } from './backups';
import { serve } from './serve';

const HELP = `Usage: family-memorial-photo COMMAND

  serve               Run the server and the browser app
  backup DIR          Copy the database and the photos into a new folder, even while serving
  restore DIR         Check a backup, and load it into a server that has no accounts

Settings are environment variables:

  PORT, HOST          Where to listen (default 127.0.0.1:3000)
  DATA_DIR            Where photos and the database are kept
  DATABASE_URL        Use PostgreSQL in place of SQLite
  S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY, S3_REGION, S3_PREFIX
                      Keep photos in an S3-compatible store in place of the disk
  AI_BASE_URL, AI_MODEL, AI_API_KEY, AI_TIMEOUT_SECONDS
                      The model that writes reflections
  SMTP_URL, MAIL_FROM How password reset codes are mailed
  GOOGLE_CLIENT_IDS   web=ID,ios=ID,android=ID
  TRUSTED_PROXIES     Proxies whose forwarded addresses are believed
  LOG_LEVEL           silent, error, warn (default) or info`;

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
  });
  const [command, folder, ...extra] = positionals;
  if (values.version) return console.log(manifest.version);
  if (values.help || !command) return console.log(HELP);
  // Whatever is created, SQLite's files included, is readable by this user only.
  process.umask(0o077);
  if (command === 'serve' && !folder) return serve(readSettings(process.env));
  const runOnFolder = new Map([
    ['backup', runBackup],
    ['restore', runRestore],
  ]).get(command);
  if (!runOnFolder) throw new Error(`Unknown command "${positionals.join(' ')}". Try --help.`);
  if (!folder || extra.length > 0) throw new Error(`Name one folder: ${command} DIR`);
  await runOnFolder(readSettings(process.env), folder);
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(`family-memorial-photo: ${error.message || error.code}`);
  process.exitCode = 1;
});
