import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Launches the browser named by `CHROMIUM_PATH`, or else the `chromium` on PATH. */
export function getLaunchOptions(): LaunchOptions {
  return { executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium') };
}
