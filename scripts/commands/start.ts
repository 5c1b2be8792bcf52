import { serve } from '../lib/server';
import { build } from './build';

export async function start(): Promise<void> {
  await build();
  const server = await serve();
  await server.ended;
}
