// Runs the server and Expo's development server for a phone on the same network.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { expo } from './lib/expo';

function networkAddress(): string {
  const found = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (found) return found.address;
  console.error('This computer is on no network. Join the Wi-Fi that the phone uses.');
  process.exit(1);
}

const host = process.env.HOST ?? networkAddress();
const port = process.env.PORT ?? '3000';
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${host}:${port}`;
console.log(`The phone will use the server at ${serverUrl}. Anyone on this network can reach it.`);

const server = spawn(process.execPath, ['dist/cli.js', 'serve'], {
  env: { ...process.env, HOST: host, PORT: port },
  stdio: ['ignore', 'inherit', 'inherit'],
});
server.once('exit', (code) => code && console.error('The server has stopped: see above.'));

try {
  await expo('phones', ['start', '--dev-client', ...process.argv.slice(2)], {
    EXPO_PUBLIC_SERVER_URL: serverUrl,
  });
} finally {
  server.kill();
}
