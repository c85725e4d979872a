import { execFile } from 'node:child_process';
import { mkdir, readFile, rm, stat } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

const PLATFORMS = ['android', 'ios'] as const;
type PhonePlatform = (typeof PLATFORMS)[number];

interface LinkedLibrary {
  name: string;
  platforms: Record<PhonePlatform, object | null>;
}

const APP = path.resolve(import.meta.dirname, '..');
const REPOSITORY = path.resolve(APP, '../..');
const OUTPUT = path.join(APP, 'dist');
const TOOLING = /^(dev|test|bench)[/\\]|^(apps|packages)[/\\].*__tests__/;

const HERMESC_BY_SYSTEM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const require = createRequire(import.meta.url);
const folderOf = (name: string): string => path.dirname(require.resolve(`${name}/package.json`));

async function run(command: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(command, args, { cwd: APP, maxBuffer: Infinity });
  return stdout;
}

function reactNative(command: string, options: Record<string, string> = {}): Promise<string> {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return run(process.execPath, [path.join(folderOf('react-native'), 'cli.js'), command, ...flags]);
}

async function checkAutolinking(): Promise<void> {
  const config = JSON.parse(await reactNative('config'));
  const libraries = Object.values<LinkedLibrary>(config.dependencies);
  for (const { name, platforms } of libraries) {
    const missing = PLATFORMS.find(platform => !platforms[platform]);
    if (missing) throw new Error(`${name} is not linked on ${missing}.`);
  }
  console.log(`autolinking: ${libraries.length} native libraries on both platforms`);
}

async function generateNativeInterfaces(): Promise<void> {
  await reactNative('codegen', { platform: 'all', outputPath: path.join(OUTPUT, 'codegen') });
  console.log('codegen: done');
}

async function checkHoldsNoTooling(sourceMap: string): Promise<void> {
  const { sources }: { sources: string[] } = JSON.parse(await readFile(sourceMap, 'utf8'));
  const tooling = sources.filter(source => TOOLING.test(path.relative(REPOSITORY, source)));
  if (tooling.length > 0) throw new Error(`A release bundle holds ${tooling.join(', ')}.`);
}

/** The same two steps, with the same flags, as Gradle's and Xcode's release builds. */
async function bundle(platform: PhonePlatform): Promise<void> {
  const output = path.join(OUTPUT, platform);
  await reactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': `${output}.js`,
    'sourcemap-output': `${output}.js.map`,
  });
  await checkHoldsNoTooling(`${output}.js.map`);

  const binary = HERMESC_BY_SYSTEM[process.platform] ?? 'linux64-bin/hermesc';
  const hermesc = path.join(folderOf('hermes-compiler'), 'hermesc', binary);
  await run(hermesc, ['-O', '-w', '-emit-binary', '-out', `${output}.hbc`, `${output}.js`]);

  const { size } = await stat(`${output}.hbc`);
  console.log(`${platform}: ${(size / 2 ** 20).toFixed(1)} MB of bytecode, nothing from dev/`);
}

await rm(OUTPUT, { recursive: true, force: true });
await mkdir(OUTPUT);

const steps = [checkAutolinking(), generateNativeInterfaces(), ...PLATFORMS.map(bundle)];
for (const outcome of await Promise.allSettled(steps)) {
  if (outcome.status === 'rejected') {
    console.error(outcome.reason.message);
    process.exitCode = 1;
  }
}
