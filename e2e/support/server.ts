import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export type Settings = Record<string, string>;

export interface TestServer {
  url: string;
  dataDir: string;
  process(): ChildProcess;
  stop(signal?: NodeJS.Signals): Promise<void>;
  /** Starts it again, if it is stopped, on the same port and data. */
  start(): Promise<void>;
  restart(): Promise<void>;
  /** Stops it and removes its data. */
  dispose(): Promise<void>;
}

function printedAddress(child: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    let output = '';
    child.stdout?.on('data', (chunk) => {
      output = (output + chunk).slice(-4000);
      const address = /(http:\/\/127\.0\.0\.1:\d+)\D/.exec(output)?.[1];
      if (address) resolve(address);
    });
    child.once('exit', () => reject(new Error(`The server ended before it listened:\n${output}`)));
  });
}

/** The built server, as its own process, on a free loopback port and an empty data folder. */
export async function startServer(
  settings: Settings = {},
  command = 'dist/cli.js',
): Promise<TestServer> {
  const dataDir = await mkdtemp(join(tmpdir(), 'family-photo-'));
  let child: ChildProcess;

  function launch(port: string): Promise<string> {
    // The caller's environment is left out: it may name a real database, bucket or mail server.
    child = spawn(process.execPath, [command, 'serve'], {
      env: { HOST: '127.0.0.1', PORT: port, DATA_DIR: dataDir, ...settings },
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    });
    return printedAddress(child);
  }

  const url = await launch('0');
  const isRunning = () => child.exitCode === null && child.signalCode === null;

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (!isRunning()) return;
    child.kill(signal);
    await once(child, 'exit');
  }

  async function start(): Promise<void> {
    if (!isRunning()) await launch(new URL(url).port);
  }

  return {
    url,
    dataDir,
    process: () => child,
    stop,
    start,
    restart: () => stop().then(start),
    async dispose() {
      await stop('SIGKILL');
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
