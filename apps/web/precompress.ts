import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const DIST = path.join(import.meta.dirname, 'dist');
const COMPRESSIBLE = /\.(html|css|js|svg|ttf|webmanifest)$/;

const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

/** The server sends these copies as they are, so it never compresses the app itself. */
async function writeCompressedCopies(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await brotli(content));
  await writeFile(`${file}.gz`, await gzip(content, { level: zlib.constants.Z_BEST_COMPRESSION }));
}

const files = (await readdir(DIST, { recursive: true })).filter(file => COMPRESSIBLE.test(file));
await Promise.all(files.map(file => writeCompressedCopies(path.join(DIST, file))));
