import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

// ES modules lack the CommonJS variables that commander and write-file-atomic use.
const COMMONJS_SHIM = [
  "import { createRequire } from 'node:module';",
  "import { fileURLToPath } from 'node:url';",
  'const require = createRequire(import.meta.url);',
  'const __filename = fileURLToPath(import.meta.url);',
].join('\n');

/** The connector as the text of one ES module that needs only Node. */
export async function bundleConnector(): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
    entryPoints: ['src/main.ts'],
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    banner: { js: COMMONJS_SHIM },
    write: false,
  });
  return outputFiles.map(file => file.text).join('');
}
