import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  realpathSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { freePorts } from './ports';
import { findProgram, isRoot } from './programs';

/** Debian keeps the server's programs off PATH, in a folder for each version. */
const debianFolder = '/usr/lib/postgresql';

function programsFolder(): string {
  const versions = existsSync(debianFolder) ? readdirSync(debianFolder).reverse() : [];
  const initdb = findProgram(
    ['initdb'],
    versions.map((version) => join(debianFolder, version, 'bin')),
  );
  if (!initdb) throw new Error("PostgreSQL's initdb is not on PATH. Install PostgreSQL first.");
  return dirname(realpathSync(initdb));
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } {
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** Starts a throwaway PostgreSQL on loopback, removed when this process exits. Gives its address. */
export async function startPostgres(): Promise<string> {
  const programs = programsFolder();
  const folder = mkdtempSync(join(tmpdir(), 'family-photo-postgres-'));
  const user = isRoot ? unprivilegedUser() : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const call = (program: string, args: string[]) =>
    execFileSync(join(programs, program), ['-D', 'data', ...args], { cwd: folder, ...user });

  const password = randomUUID();
  writeFileSync(join(folder, 'password'), password);
  call('initdb', [
    '-U',
    'test',
    '--pwfile=password',
    '-A',
    'scram-sha-256',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  ]);

  const [port] = await freePorts(1);
  const options = `-h 127.0.0.1 -p ${port} -c unix_socket_directories= -c max_connections=300`;
  call('pg_ctl', ['-l', 'log', '-o', options, '-w', 'start']);
  process.once('exit', () => {
    call('pg_ctl', ['-m', 'immediate', 'stop']);
    rmSync(folder, { recursive: true });
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));

  return `postgres://test:${password}@127.0.0.1:${port}/postgres`;
}
