import { expect, test } from 'vitest';

import { lanAddress } from './lan-address';

const v4 = (address) => [{ family: 'IPv4', address }];
const unreachable = {
  lo: v4('127.0.0.1'),
  docker0: v4('172.17.0.1'),
  'vEthernet (WSL)': v4('192.168.80.1'),
  utun3: v4('10.8.0.2'),
};

test('the real network is chosen over containers and tunnels', () => {
  const en0 = [{ family: 'IPv6', address: 'fe80::1' }, ...v4('10.0.4.20')];
  expect(lanAddress({ ...unreachable, en0 })).toBe('10.0.4.20');
});

test('a public address is never chosen', () => {
  expect(lanAddress({ ...unreachable, eth0: v4('203.0.113.7') })).toBeUndefined();
});
