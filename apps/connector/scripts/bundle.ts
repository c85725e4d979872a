import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

// commander is CommonJS and requires Node's own modules, which an ES module can't do unaided.
const REQUIRE_SHIM =
  "import { createRequire } from 'node:module';\nconst require = createRequire(import.meta.url);";

/** The connector as the text of one ES module that needs only Node. */
export async function bundleConnector(): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
    entryPoints: ['src/main.ts'],
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    banner: { js: REQUIRE_SHIM },
    write: false,
  });
  return outputFiles.map(file => file.text).join('');
}
