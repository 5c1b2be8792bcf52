import { buildIfStale } from '../build/freshness';
import { server } from '../build/server';
import { web } from '../build/web';
import { Failure } from '../lib/failure';
import { root } from '../lib/paths';

const parts = new Map(Object.entries({ server, web }));

/** Builds the named parts, or all. It reports on stderr, since stdout belongs to `npm pack`. */
export async function build(names: string[] = []): Promise<void> {
  for (const name of names.length > 0 ? names : parts.keys()) {
    const part = parts.get(name);
    if (!part) throw new Failure(`There is no part "${name}". Choose server or web.`);
    await buildIfStale(root, part);
  }
}
