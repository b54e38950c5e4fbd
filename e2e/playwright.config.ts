import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  try {
    return execSync('command -v chromium || command -v chromium-browser || command -v google-chrome').toString().trim();
  } catch (error) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.', { cause: error });
  }
}

export default defineConfig({
  globalSetup: './support/build-preview.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'behaviour', testDir: 'behaviour', fullyParallel: true },
    { name: 'screenshots-390x844', testDir: 'screenshots' },
    { name: 'screenshots-360x640', testDir: 'screenshots', use: { viewport: { width: 360, height: 640 } } },
    { name: 'bench', testDir: 'bench', workers: 1 },
  ],
});
