// Runs the server's tests on a real PostgreSQL.
import { startPostgres } from './lib/postgres';
import { run } from './lib/run';

await run(
  process.execPath,
  ['node_modules/vitest/vitest.mjs', 'run', '--project', 'server', ...process.argv.slice(2)],
  { env: { ...process.env, TEST_DATABASE_URL: await startPostgres() } },
);
