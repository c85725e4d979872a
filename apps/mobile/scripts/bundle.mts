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

const HOST = `${process.platform}-${process.arch}`;
const HERMESC_BY_HOST: Partial<Record<string, string>> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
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

/** Compiles `bundleFile` to Hermes bytecode and returns a summary to print. */
async function compileBytecode(bundleFile: string): Promise<string> {
  const binary = HERMESC_BY_HOST[HOST];
  if (!binary) return `hermesc skipped (hermes-compiler has no binary for ${HOST})`;

  const hermesc = path.join(folderOf('hermes-compiler'), 'hermesc', binary);
  const bytecodeFile = `${bundleFile}.hbc`;
  await run(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecodeFile, bundleFile]);
  const { size } = await stat(bytecodeFile);
  return `${(size / 2 ** 20).toFixed(1)} MB of bytecode`;
}

/** Runs Metro and hermesc with the flags of Gradle's and Xcode's release builds. */
async function buildBundle(platform: PhonePlatform): Promise<void> {
  const bundleFile = path.join(OUTPUT, `${platform}.js`);
  await reactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundleFile,
    'sourcemap-output': `${bundleFile}.map`,
  });
  await checkHoldsNoTooling(`${bundleFile}.map`);
  console.log(`${platform}: nothing from dev/, ${await compileBytecode(bundleFile)}`);
}

await rm(OUTPUT, { recursive: true, force: true });
await mkdir(OUTPUT);

const steps = [checkAutolinking(), generateNativeInterfaces(), ...PLATFORMS.map(buildBundle)];
for (const outcome of await Promise.allSettled(steps)) {
  if (outcome.status === 'rejected') {
    console.error(outcome.reason.message);
    process.exitCode = 1;
  }
}
