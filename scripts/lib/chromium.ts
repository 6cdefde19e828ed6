import { existsSync } from 'node:fs';

import { chromium, type LaunchOptions } from '@playwright/test';

import { findProgram } from './programs';

export function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ||
    findProgram(['chromium', 'chromium-browser', 'google-chrome']) ||
    [chromium.executablePath()].find(existsSync)
  );
}

export function launchOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] };
}
