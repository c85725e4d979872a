import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

/** Compiles the server and the workspace packages it uses. Libraries stay in node_modules. */
export async function bundleServer(outdir: string): Promise<void> {
  await build({
    absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
    entryPoints: {
      main: 'src/main.ts',
      'index-worker': 'src/search/indexing/index-conversations.ts',
    },
    external: Object.keys(manifest.dependencies).filter(name => !name.startsWith('@aforesaid/')),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
    outdir,
  });
}
