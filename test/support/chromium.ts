import { chromium } from 'playwright-core';
import which from 'which';

// The headless shell comes first because it opens a browser context in about half the time.
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

const findOnPath = (name: string) => which.sync(name, { nothrow: true });

export async function launchChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH || EXECUTABLE_NAMES.map(findOnPath).find(Boolean);
  try {
    return await chromium.launch(executablePath ? { executablePath } : { channel: 'chrome' });
  } catch (cause) {
    const advice = 'Install Chromium or Chrome, or set CHROMIUM_PATH to its program.';
    throw new Error(`Couldn't start a browser. ${advice}`, { cause });
  }
}
