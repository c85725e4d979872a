import { prepareDevDatabase } from './database';
import { runUntilStopped } from './run-until-stopped';
import { startDevelopment } from './start-development';

await runUntilStopped(onStop => startDevelopment(prepareDevDatabase, onStop));
