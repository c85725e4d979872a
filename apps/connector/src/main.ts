import { homedir } from 'node:os';
import { setTimeout } from 'node:timers/promises';
import { runProgram } from './program';

process.exitCode = await runProgram(process.argv.slice(2), {
  env: process.env,
  homeDir: homedir(),
  stdout: process.stdout,
  stderr: process.stderr,
  wait: seconds => setTimeout(seconds * 1000),
});
