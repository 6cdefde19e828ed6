import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { AwsClient } from 'aws4fetch';

import { freePorts } from './ports';
import { findProgram } from './programs';

const START_TRIES = 240;

/** Starts a throwaway S3 store on loopback, removed when this process exits. Gives its settings. */
export async function startSeaweedFs(): Promise<Record<string, string>> {
  const weed = findProgram(['weed']);
  if (!weed) throw new Error("SeaweedFS's weed is not on PATH. Install SeaweedFS first.");
  const folder = mkdtempSync(join(tmpdir(), 'family-photo-s3-'));
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = {
    name: 'test',
    credentials: [{ accessKey, secretKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  writeFileSync(join(folder, 'identities.json'), JSON.stringify({ identities: [identity] }));

  const listeners = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [
    `-${part}.port`,
    `-${part}.port.grpc`,
  ]);
  const ports = await freePorts(listeners.length);
  const child = spawn(
    weed,
    [
      'server',
      '-s3',
      '-dir=.',
      '-s3.config=identities.json',
      '-s3.port.iceberg=0',
      // By default it listens on every address, and reports home.
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=256',
      '-volume.max=64',
      ...listeners.map((option, index) => `${option}=${ports[index]}`),
    ],
    { cwd: folder, stdio: 'ignore' },
  );
  child.unref();
  process.once('exit', () => {
    // It can ignore SIGTERM for half a minute.
    child.kill('SIGKILL');
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  });

  const endpoint = `http://127.0.0.1:${ports[0]}`;
  const client = new AwsClient({
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    service: 's3',
    region: 'us-east-1',
    retries: 0,
  });
  const put = (path: string, body?: string) =>
    client.fetch(endpoint + path, { method: 'PUT', body }).catch(() => undefined);
  for (let tries = 0; tries < START_TRIES && child.exitCode === null; tries++) {
    await put('/photos');
    if ((await put('/photos/ready', 'ready'))?.ok) {
      return {
        S3_ENDPOINT: endpoint,
        S3_BUCKET: 'photos',
        S3_ACCESS_KEY_ID: accessKey,
        S3_SECRET_ACCESS_KEY: secretKey,
      };
    }
    await sleep(250);
  }
  throw new Error('SeaweedFS did not start.');
}
