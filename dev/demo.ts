import path from 'node:path';
import { runUntilStopped } from './run-until-stopped';
import { startWebServer } from './web-server';

await runUntilStopped(async onStop => {
  const webServer = await startWebServer(onStop);
  await webServer.serveApp({ root: path.join(import.meta.dirname, 'demo-page') });
  console.log(`
  The demo is running at ${webServer.url}/app/

  Any address and any six digits sign in. The archive lives in the page, so a reload resets it.
  Ctrl-C stops it.
`);
});
