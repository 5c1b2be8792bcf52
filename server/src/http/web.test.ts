import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';

import { temporaryFolder } from '../testing/database';
import { outcome, startServer } from '../testing/server';

const script = '_expo/static/js/web/index-1a2b.js';

/** Each file holds its own name. */
async function start() {
  const webRoot = join(temporaryFolder(), 'web');
  const compressed = ['index.html.br', `${script}.br`, `${script}.gz`];
  for (const name of [
    'index.html',
    'sw.js',
    script,
    'assets/a.3c.ttf',
    '../other.txt',
    ...compressed,
  ]) {
    mkdirSync(dirname(join(webRoot, name)), { recursive: true });
    writeFileSync(join(webRoot, name), name);
  }
  const { nobody } = await startServer({ webRoot });
  return (url, encoding = '') =>
    nobody.get(url, undefined, { headers: { 'accept-encoding': encoding } });
}

test('the root redirects, and the home address and deep links get the page', async () => {
  const get = await start();
  expect(await get('/')).toMatchObject({ status: 302, headers: { location: '/app/' } });
  for (const url of ['/app', '/app/', '/app/requests/123?from=a.b']) {
    expect(await get(url)).toMatchObject({
      body: 'index.html',
      headers: { 'cache-control': 'no-cache', 'content-type': 'text/html; charset=utf-8' },
    });
    expect((await get(url, 'br')).body).toBe('index.html.br');
  }
});

test('a missing file is a 404 that is not cached', async () => {
  const get = await start();
  for (const path of ['assets/gone', 'assets/', 'gone.js', `${script}.map`, '..%2Fother.txt']) {
    const missing = get(`/app/${path}`, 'gzip, br');
    expect(await outcome(missing), path).toBe('404 not_found');
    expect((await missing).headers['cache-control']).toBe('no-store');
  }
});

test('hashed files are precompressed and immutable', async () => {
  const get = await start();
  for (const [encoding, suffix] of [
    ['br', '.br'],
    ['gzip', '.gz'],
    [undefined, ''],
  ]) {
    const { body, headers } = await get(`/app/${script}`, encoding);
    expect([body, headers['content-encoding']]).toEqual([script + suffix, encoding]);
    expect(headers['content-type']).toMatch(/javascript/);
    expect(headers['cache-control']).toMatch(/immutable/);
    expect(headers.vary).toMatch(/accept-encoding/i);
  }
  expect((await get('/app/assets/a.3c.ttf', 'br')).headers['cache-control']).toMatch(/immutable/);
});

test('the service worker may control /app, and the page loads over plain HTTP', async () => {
  const get = await start();
  expect((await get('/app/sw.js')).headers).toMatchObject({
    'service-worker-allowed': '/app',
    'cache-control': 'no-cache',
  });
  const policy = (await get('/app/')).headers['content-security-policy'];
  expect(policy).toContain("default-src 'self';");
  expect(policy).not.toMatch(/upgrade-insecure-requests|https:|unsafe-eval/);
});

test("the API's answers carry few headers, and can never run as a page", async () => {
  const get = await start();
  for (const url of ['/health', '/approvals', '/nowhere']) {
    const { headers } = await get(url);
    expect(headers).toMatchObject({
      'content-security-policy': "default-src 'none';frame-ancestors 'none'",
      'x-content-type-options': 'nosniff',
    });
    expect(JSON.stringify(headers).length).toBeLessThan(400);
  }
  expect((await get('/app?a=1')).headers['x-frame-options']).toBe('DENY');
});
