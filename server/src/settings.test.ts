import { resolve } from 'node:path';
import { expect, test } from 'vitest';

import { readSettings } from './settings';

test('unset and empty settings take their defaults', () => {
  const defaults = { host: '127.0.0.1', port: 8080, dataDir: resolve('data'), trustProxy: false };
  expect(readSettings({})).toEqual(defaults);
  expect(readSettings({ HOST: '', PORT: ' ', DATABASE_URL: '', TRUST_PROXY: 'Off' })).toEqual(
    defaults,
  );
});

test('localhost is one address, so that a shutdown sees every call', () => {
  expect(readSettings({ HOST: 'localhost' }).host).toBe('127.0.0.1');
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['HOST', 'http://example.org'],
  ['DATA_DIR', '~/leave'],
  ['DATA_DIR', '$HOME/leave'],
  ['DATA_DIR', '"/var/lib/leave"'],
  ['DATABASE_URL', 'mysql://app:secret@db/leave'],
  ['TRUST_PROXY', 'maybe'],
  ['TRUST_PROXY', '10.0.0.1,nonsense'],
])('%s=%s is refused by name, without its value', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must`));
  expect(() => readSettings({ [name]: value })).not.toThrow(value);
});

test('TRUST_PROXY names proxies or counts them, and "on" means one', () => {
  const trust = (value) => readSettings({ TRUST_PROXY: value }).trustProxy;
  const trustedHops = (value) => [0, 1, 2].filter((hop) => trust(value)('', hop));
  expect([trustedHops('on'), trustedHops('2')]).toEqual([[0], [0, 1]]);
  expect(trust('10.0.0.0/8, ::1')).toEqual(['10.0.0.0/8', '::1']);
});
