import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { filesIn } from '../lib/files';

const compressible = /\.(css|html|ico|js|json|svg|ttf|webmanifest)$/;

/** Writes `.br` and `.gz` beside each file, so that the server compresses nothing at run time. */
export async function compressFolder(folder: string): Promise<void> {
  const files = filesIn(folder).filter((file) => compressible.test(file));
  await Promise.all(
    files.map(async (file) => {
      const content = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
      await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
    }),
  );
}
