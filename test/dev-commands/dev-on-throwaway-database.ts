import { createThrowawayDatabase } from '../../dev/database';
import { runUntilStopped } from '../../dev/run-until-stopped';
import { startDevelopment } from '../../dev/start-development';

// The same as dev/dev.ts, except that it never opens the developer's aforesaid_dev database.
await runUntilStopped(async onStop => {
  const database = await createThrowawayDatabase();
  onStop(database.drop);
  await startDevelopment(async () => database.url, onStop);
});
