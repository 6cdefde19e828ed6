// Compiles the iOS and Android bundles, which catches imports that only a browser accepts.
import { resolve } from 'node:path';

import { expo } from './lib/expo';

const platforms = ['--platform', 'ios', '--platform', 'android'];
// Hermes's compiler is not published for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const output = ['--output-dir', resolve('.cache/phone-bundles')];

await expo('phones', ['export', ...platforms, ...bytecode, ...output]);
