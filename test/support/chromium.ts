import { chromium } from 'playwright-core';
import which from 'which';

const findOnPath = (name: string) => which.sync(name, { nothrow: true });

export async function launchChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH || findOnPath('chromium') || findOnPath('chromium-browser');
  try {
    return await chromium.launch(executablePath ? { executablePath } : { channel: 'chrome' });
  } catch (cause) {
    const advice = 'Install Chromium or Chrome, or set CHROMIUM_PATH to its program.';
    throw new Error(`Couldn't start a browser. ${advice}`, { cause });
  }
}
