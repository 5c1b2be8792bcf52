import fc from 'fast-check';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';

import { serve } from './testing/processes';
import { startSite } from './testing/site';
import { startWriters } from './testing/writers';

const rounds = fc.sample(
  fc.record({ writes: fc.integer({ min: 4, max: 16 }), thenMs: fc.nat(15) }),
  { seed: 9, numRuns: 20, unbiased: true },
);

test('20 kills during writes lose nothing that was answered, and leave nothing half done', async () => {
  const site = await startSite();
  const writers = await startWriters(site);

  for (const { writes, thenMs } of rounds) {
    const target = writers.count() + writes;
    const working = writers.work();
    await Promise.race([
      working,
      vi.waitUntil(() => writers.count() >= target, { interval: 1, timeout: 60_000 }),
    ]);
    await sleep(thenMs);
    expect(await site.servers[0].end('SIGKILL')).toMatchObject({ signal: 'SIGKILL', stderr: '' });
    for (const failure of await working) expect(failure).toMatch(/^(fetch failed|terminated)$/);

    site.servers[0] = await serve(site.location);
    await writers.checkpoint()(site.server.client);
  }
}, 300_000);
