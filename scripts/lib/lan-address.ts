import type { NetworkInterfaceInfo } from 'node:os';

type Interfaces = NodeJS.Dict<Pick<NetworkInterfaceInfo, 'address' | 'family'>[]>;

// Containers, virtual machines and VPNs have private addresses that no phone can reach.
const virtual = /^(docker|br-|bridge|veth|virbr|vmnet|vmware|vbox|virtualbox|utun|tun|tap|wg|zt)/i;

// Home and office networks mostly use the first range, and virtual ones the last.
const privateRanges = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

/** The address at which a phone on the same network most likely reaches this machine. */
export function lanAddress(interfaces: Interfaces): string | undefined {
  const addresses = Object.entries(interfaces)
    .flatMap(([name, entries = []]) => (virtual.test(name) ? [] : entries))
    .flatMap(({ family, address }) => (family === 'IPv4' ? [address] : []));
  return privateRanges.flatMap((range) => addresses.filter((address) => range.test(address)))[0];
}
