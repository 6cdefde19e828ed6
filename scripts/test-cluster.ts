// Runs the server's tests on a real PostgreSQL and a real S3 store.
import { startPostgres } from './lib/postgres';
import { run } from './lib/run';
import { startSeaweedFs } from './lib/seaweedfs';

await run(
  process.execPath,
  ['node_modules/vitest/vitest.mjs', 'run', '--project', 'server', ...process.argv.slice(2)],
  {
    env: {
      ...process.env,
      TEST_DATABASE_URL: await startPostgres(),
      TEST_S3_SETTINGS: JSON.stringify(await startSeaweedFs()),
    },
  },
);
