import { serverBundle } from '../lib/paths';
import { runNode } from '../lib/processes';
import { build } from './build';

export async function start(): Promise<void> {
  await build();
  await runNode([serverBundle, 'serve']);
}
