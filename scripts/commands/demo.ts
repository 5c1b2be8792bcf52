import { mkdirSync, mkdtempSync } from 'node:fs';
import { join } from 'node:path';

import { createSample } from '../demo/sample';
import { remove } from '../lib/files';
import { root } from '../lib/paths';
import { startServer } from '../lib/server';
import { build } from './build';

/** Serves a sample organisation. Each run makes a new one, so that its dates are current. */
export async function demo(): Promise<void> {
  await build();
  const folder = join(root, 'demo-data');
  mkdirSync(folder, { recursive: true });
  const dataDir = mkdtempSync(join(folder, 'run-'));
  process.once('exit', () => remove(dataDir));

  const { HOST, PORT } = process.env;
  const server = await startServer(dataDir, { settings: { HOST, PORT } });
  console.log('Filling the sample organisation');
  const accounts = await createSample(server);

  console.log(`\nOpen ${server.url}/app/ and sign in as:\n`);
  for (const { role, email, password } of accounts) {
    console.log(`  ${role.padEnd(10)}${email.padEnd(28)}${password}`);
  }
  console.log('\nCtrl-C stops the demo and deletes its data.');
}
